import { base64 } from "@scure/base";
import { eq, sql } from "drizzle-orm";
import type { Peer } from "../channel/identity";
import type { Platform } from "../ports/platform";
import type { Address } from "../ports/sockets";
import { inTransaction } from "../storage/database";
import { prepared, preparedUpsert } from "../storage/prepared";
import { devices } from "../storage/schema";
import { Emitter } from "../util/emitter";

export type DeviceRow = typeof devices.$inferSelect;

const storeRow = preparedUpsert(devices, devices.id);
const byId = prepared((database) =>
  database
    .select()
    .from(devices)
    .where(eq(devices.id, sql.placeholder("id")))
    .prepare(),
);
const allTrusted = prepared((database) =>
  database.select().from(devices).where(eq(devices.trusted, true)).prepare(),
);

/** The stored devices: those that are trusted, and those that a transfer went to or came from. */
export class KnownDevices {
  readonly changed = new Emitter();

  constructor(private readonly platform: Pick<Platform, "database" | "clock">) {}

  get(id: string): DeviceRow | undefined {
    return byId(this.platform.database).all({ id })[0];
  }

  trusted(): DeviceRow[] {
    return allTrusted(this.platform.database).all();
  }

  /** Only for the very key that is stored. */
  of(peer: Peer): DeviceRow | undefined {
    const row = this.get(peer.id);
    return row?.publicKey === base64.encode(peer.publicKey) ? row : undefined;
  }

  trusts(peer: Peer): boolean {
    return this.of(peer)?.trusted ?? false;
  }

  /** The peer, under the name that this user gave it. */
  named(peer: Peer): Peer {
    return { ...peer, name: this.of(peer)?.alias ?? peer.name };
  }

  /** A row for a peer, which is not stored. */
  describe(peer: Peer, address: Address | undefined): DeviceRow {
    const stored = this.of(peer);
    return {
      ...{ alias: null, trusted: false, paired: false, oneTap: false, host: null, port: null },
      ...stored,
      ...address,
      id: peer.id,
      name: peer.name,
      platform: peer.platform,
      publicKey: base64.encode(peer.publicKey),
      lastSeenAt: this.platform.clock.now(),
    };
  }

  /** Stores what a proven key says about itself. */
  remember(peer: Peer, address?: Address, changes: Partial<DeviceRow> = {}): void {
    const { database } = this.platform;
    inTransaction(database, () =>
      storeRow(database, { ...this.describe(peer, address), ...changes }),
    );
    this.changed.emit();
  }

  update(id: string, changes: Partial<DeviceRow>): void {
    this.platform.database.update(devices).set(changes).where(eq(devices.id, id)).run();
    this.changed.emit();
  }
}
