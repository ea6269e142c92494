import { and, desc, eq, isNotNull, notInArray, or, type SQL, sql } from "drizzle-orm";
import type { DeviceLabel } from "../api/devices";
import type { EngineEvent } from "../api/events";
import type { Page, TransferMode } from "../api/transfers";
import { Failure } from "../failure";
import type { Platform } from "../ports/platform";
import { inTransaction } from "../storage/database";
import { prepared } from "../storage/prepared";
import { transfers } from "../storage/schema";
import type { Temporaries } from "../storage/temporaries";
import { deleteItems } from "../storage/transfer-items";
import type { Emitter } from "../util/emitter";
import { newId } from "../util/ids";
import { ignore } from "../util/ignore";
import { stagingFolderOf } from "./inbox-sink";
import { canRetry, ENDINGS, hasEnded } from "./status";
import { TransferRecord, type TransferRow } from "./transfer-record";

const matching = (...fields: ("id" | "direction" | "peerId" | "offerId")[]) =>
  prepared((database) => {
    const conditions = fields.map((field) => eq(transfers[field], sql.placeholder(field)));
    return database
      .select()
      .from(transfers)
      .where(and(...conditions))
      .prepare();
  });
const byId = matching("id");
const byOffer = matching("direction", "peerId", "offerId");

export interface NewTransfer {
  direction: "in" | "out";
  mode: TransferMode;
  peer: DeviceLabel;
  /** Unique for this peer and direction. The record's own id by default. */
  offerId?: string;
}

/** Ended, and with no Retry that would need its files. */
export const isOver = (row: TransferRow) => hasEnded(row.status) && (!canRetry(row) || row.cleared);

/** All transfers in the database, and the ones among them that this process runs. */
export class Ledger {
  /** Gives controls to a transfer that nobody runs, when the user acts on it. */
  readonly revivers: Partial<Record<TransferMode, (record: TransferRecord) => void>> = {};
  private readonly running = new Map<string, TransferRecord>();

  constructor(
    private readonly platform: Platform,
    private readonly events: Emitter<EngineEvent>,
    private readonly temporaries: Temporaries,
  ) {}

  /** It shows in History from its first `save` or `apply`. */
  create({ direction, mode, peer, offerId }: NewTransfer): TransferRecord {
    const { crypto, clock, folders, processes } = this.platform;
    const id = newId(crypto);
    const row: TransferRow = {
      id,
      offerId: offerId ?? id,
      direction,
      mode,
      peerId: peer.id,
      peerName: peer.name,
      peerPlatform: peer.platform,
      status: "pending",
      title: "",
      itemCount: 0,
      doneCount: 0,
      failedCount: 0,
      totalBytes: 0,
      sentBytes: 0,
      startedAt: clock.now(),
      acceptedAt: null,
      endedAt: null,
      errorCode: null,
      errorDetail: null,
      digest: null,
      selection: null,
      inbox: direction === "in" ? folders.inbox : null,
      attempt: 0,
      pauseTurn: 0,
      owesEnding: false,
      owner: processes.self,
      cleared: false,
    };
    return this.track(row, false);
  }

  runningRecord(id: string): TransferRecord | undefined {
    return this.running.get(id);
  }

  /** Takes over a stored transfer, without its items. Fails with `busy` if another process has it. */
  claim(id: string): TransferRecord {
    const { database, processes } = this.platform;
    return (
      this.running.get(id) ??
      inTransaction(database, () => {
        const row = this.get(id);
        if (!row) throw new Failure("not-found");
        if (!this.isUnowned(row)) throw new Failure("busy");
        database.update(transfers).set({ owner: processes.self }).where(eq(transfers.id, id)).run();
        return this.track({ ...row, owner: processes.self }, true);
      })
    );
  }

  /** Stops running it. If it is over, its staged files and its copies are deleted. */
  async release(record: TransferRecord): Promise<void> {
    record.flush();
    if (record.isStored && isOver(record.row)) await this.sweep(record.row).catch(ignore);
    record.row.owner = null;
    if (record.isStored) record.flush(true);
    this.running.delete(record.id);
  }

  isUnowned({ owner, id }: TransferRow): boolean {
    const { processes } = this.platform;
    if (owner === null) return true;
    return owner === processes.self ? !this.running.has(id) : !processes.isAlive(owner);
  }

  get(id: string): TransferRow | undefined {
    return this.running.get(id)?.row ?? byId(this.platform.database).all({ id })[0];
  }

  findByOffer(direction: "in" | "out", peerId: string, offerId: string): TransferRow | undefined {
    const [row] = byOffer(this.platform.database).all({ direction, peerId, offerId });
    return row && this.freshest(row);
  }

  /** Newest first. A running transfer's row is the one in memory. */
  select(where: SQL | undefined, page: Page = { offset: 0, limit: -1 }): TransferRow[] {
    const query = this.platform.database.select().from(transfers).where(where);
    const ordered = query.orderBy(desc(transfers.startedAt), desc(sql`rowid`));
    const rows =
      page.limit < 0 ? ordered.all() : ordered.limit(page.limit).offset(page.offset).all();
    return rows.map((row) => this.freshest(row));
  }

  /** Unfinished transfers whose process has gone. */
  orphans(): TransferRow[] {
    const isUnfinished = or(notInArray(transfers.status, [...ENDINGS]), transfers.owesEnding);
    return this.select(isUnfinished).filter((row) => this.isUnowned(row));
  }

  /** Whether `bytes` fit into an inbox beside what other running transfers still bring. */
  async hasRoomFor(record: TransferRecord, bytes: number): Promise<boolean> {
    const { files, folders } = this.platform;
    const inbox = record.row.inbox ?? folders.inbox;
    await files.ensureFolder(inbox);
    let free = await files.freeBytes(inbox);
    for (const { row } of this.running.values()) {
      const isComing = row.inbox === inbox && row.acceptedAt !== null && !hasEnded(row.status);
      if (isComing && row !== record.row) free -= row.totalBytes - row.sentBytes;
    }
    return bytes <= Math.max(free, 0);
  }

  async removeStaging({ id, inbox }: TransferRow): Promise<void> {
    const { files } = this.platform;
    if (inbox === null) return;
    await files.remove(stagingFolderOf(files, inbox, id));
    await files.removeIfEmpty(files.stagingRoot(inbox));
  }

  /** Deletes what processes that died left behind, and what no Retry needs. */
  async sweepLeftovers(): Promise<void> {
    const { database, processes } = this.platform;
    for (const row of this.select(isNotNull(transfers.owner))) {
      if (!isOver(row) || !this.isUnowned(row)) continue;
      await this.sweep(row).catch(ignore);
      const isUnclaimed = and(eq(transfers.id, row.id), eq(transfers.owner, row.owner ?? ""));
      database.update(transfers).set({ owner: null }).where(isUnclaimed).run();
    }
    for (const holder of this.temporaries.holders()) {
      // A room lets go of its own copies when it ends.
      if (holder.startsWith("room/")) continue;
      const row = this.get(holder);
      const isGone = row ? isOver(row) : holder !== processes.self && !processes.isAlive(holder);
      if (isGone && !this.running.has(holder)) await this.temporaries.release(holder);
    }
  }

  /** Forgets the names in ended transfers. The bare rows stay as receipts. */
  async clearHistory(): Promise<void> {
    const { database } = this.platform;
    const blank = { cleared: true, title: "", peerName: "", errorDetail: null, selection: null };
    const withFiles: TransferRow[] = [];
    inTransaction(database, () => {
      for (const row of this.select(eq(transfers.cleared, false))) {
        // One that is still winding up is swept by `release`.
        const isWindingUp = this.running.has(row.id);
        if (!hasEnded(row.status) || !(isWindingUp || this.isUnowned(row))) continue;
        if (canRetry(row) && !isWindingUp) withFiles.push(row);
        deleteItems(database, row.id);
        database.update(transfers).set(blank).where(eq(transfers.id, row.id)).run();
        Object.assign(row, blank);
      }
    });
    for (const row of withFiles) await this.sweep(row).catch(ignore);
    this.events.emit({ type: "history-cleared" });
  }

  private freshest(row: TransferRow): TransferRow {
    return this.running.get(row.id)?.row ?? row;
  }

  private track(row: TransferRow, isStored: boolean): TransferRecord {
    const record = new TransferRecord(this.platform, this.events, row, isStored);
    this.running.set(row.id, record);
    return record;
  }

  private async sweep(row: TransferRow): Promise<void> {
    if (row.cleared) deleteItems(this.platform.database, row.id);
    await this.temporaries.release(row.id);
    await this.removeStaging(row);
  }
}
