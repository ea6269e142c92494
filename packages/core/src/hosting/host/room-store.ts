import { and, asc, count, eq, max, type Placeholder, sql } from "drizzle-orm";
import type { Database } from "../../ports/platform";
import { inTransaction } from "../../storage/database";
import { prepared } from "../../storage/prepared";
import { hostedRooms, roomDrops, roomMembers, roomThumbnails } from "../schema";

export type HostedRow = typeof hostedRooms.$inferSelect;
export type MemberRow = typeof roomMembers.$inferSelect;
export type DropRow = typeof roomDrops.$inferSelect;

const ofDrop = (roomId: string | Placeholder, dropId: string | Placeholder) =>
  and(eq(roomThumbnails.roomId, roomId), eq(roomThumbnails.dropId, dropId));

const thumbnailAt = prepared((database) => {
  const isInDrop = ofDrop(sql.placeholder("roomId"), sql.placeholder("dropId"));
  return database
    .select({ jpeg: roomThumbnails.jpeg })
    .from(roomThumbnails)
    .where(and(isInDrop, eq(roomThumbnails.position, sql.placeholder("position"))))
    .prepare();
});

/** All that a host keeps of one room. A write that fails throws a `Failure`. */
export class RoomStore {
  constructor(
    private readonly database: Database,
    readonly row: HostedRow,
  ) {}

  save(changes: Partial<HostedRow> = {}): void {
    const row = { ...this.row, ...changes };
    const update = { target: hostedRooms.id, set: row };
    this.write(() =>
      this.database.insert(hostedRooms).values(row).onConflictDoUpdate(update).run(),
    );
    Object.assign(this.row, changes);
  }

  private write(work: () => void): void {
    inTransaction(this.database, work);
  }

  erase(): void {
    const { database, row } = this;
    this.write(() => {
      database.delete(hostedRooms).where(eq(hostedRooms.id, row.id)).run();
      for (const table of [roomMembers, roomDrops, roomThumbnails]) {
        database.delete(table).where(eq(table.roomId, row.id)).run();
      }
    });
  }

  members(): MemberRow[] {
    const query = this.database.select().from(roomMembers);
    return query
      .where(eq(roomMembers.roomId, this.row.id))
      .orderBy(asc(roomMembers.joinedAt))
      .all();
  }

  saveMember(member: MemberRow): void {
    const update = { target: [roomMembers.roomId, roomMembers.id], set: member };
    this.write(() =>
      this.database.insert(roomMembers).values(member).onConflictDoUpdate(update).run(),
    );
  }

  deleteMember(id: string): void {
    const isIt = and(eq(roomMembers.roomId, this.row.id), eq(roomMembers.id, id));
    this.write(() => this.database.delete(roomMembers).where(isIt).run());
  }

  drops(): DropRow[] {
    const query = this.database.select().from(roomDrops);
    return query.where(eq(roomDrops.roomId, this.row.id)).orderBy(asc(roomDrops.number)).all();
  }

  addDrop(drop: DropRow): void {
    this.write(() => this.database.insert(roomDrops).values(drop).run());
  }

  changeDrop(id: string, changes: Partial<DropRow>): void {
    const isIt = and(eq(roomDrops.roomId, this.row.id), eq(roomDrops.id, id));
    this.write(() => {
      this.database.update(roomDrops).set(changes).where(isIt).run();
      if (changes.withdrawn)
        this.database.delete(roomThumbnails).where(ofDrop(this.row.id, id)).run();
    });
  }

  thumbnail(dropId: string, position: number): string | null {
    const [row] = thumbnailAt(this.database).all({ roomId: this.row.id, dropId, position });
    return row?.jpeg ?? null;
  }

  addThumbnail(dropId: string, position: number, jpeg: string | null): void {
    const row = { roomId: this.row.id, dropId, position, jpeg };
    this.write(() => this.database.insert(roomThumbnails).values(row).onConflictDoNothing().run());
  }

  /** For each drop that has thumbnails, how many and the position of the last. */
  thumbnailTotals(): Map<string, { count: number; last: number }> {
    const { roomId, dropId, position, jpeg } = roomThumbnails;
    const rows = this.database
      .select({ dropId, last: max(position), count: count(jpeg) })
      .from(roomThumbnails)
      .where(eq(roomId, this.row.id))
      .groupBy(dropId)
      .all();
    return new Map(rows.map((row) => [row.dropId, { count: row.count, last: row.last ?? 0 }]));
  }
}
