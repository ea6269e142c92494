import { hex } from "@scure/base";
import { eq } from "drizzle-orm";
import type { FailureCode } from "../../failure";
import type { Platform } from "../../ports/platform";
import { inTransaction } from "../../storage/database";
import { joinedRooms, roomSaves } from "../schema";

export type JoinedRow = typeof joinedRooms.$inferSelect;

export function newKeySalt({ crypto }: Platform): string {
  return hex.encode(crypto.randomBytes(16));
}

/** What an app keeps of a room that it has joined. */
export class JoinedStore {
  constructor(
    private readonly platform: Platform,
    readonly row: JoinedRow,
  ) {}

  save(changes: Partial<JoinedRow> = {}): void {
    const { database } = this.platform;
    const row = { ...this.row, ...changes };
    const update = { target: joinedRooms.id, set: row };
    inTransaction(database, () =>
      database.insert(joinedRooms).values(row).onConflictDoUpdate(update).run(),
    );
    Object.assign(this.row, changes);
  }

  /** Without a reason it stays a member, for the next run. */
  putAway(reason: FailureCode | null): void {
    if (reason === "room-closed") {
      this.erase();
      return;
    }
    // A revoked key is refused for good, so a new invitation needs a new one.
    const keySalt = reason === "removed" ? newKeySalt(this.platform) : this.row.keySalt;
    this.save({ owner: null, isMember: this.row.isMember && reason === null, keySalt });
  }

  erase(): void {
    const { database } = this.platform;
    inTransaction(database, () => {
      database.delete(joinedRooms).where(eq(joinedRooms.id, this.row.id)).run();
      database.delete(roomSaves).where(eq(roomSaves.roomId, this.row.id)).run();
    });
  }
}
