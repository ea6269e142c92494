import { eq } from "drizzle-orm";
import type { EngineContext } from "../../engine-context";
import { Failure, toFailure } from "../../failure";
import { inTransaction } from "../../storage/database";
import { rootNamesOf } from "../../storage/transfer-items";
import { InboxSink } from "../../transfer/inbox-sink";
import { totalSize } from "../../transfer/item";
import { isOver } from "../../transfer/ledger";
import type { TransferRecord, TransferRow } from "../../transfer/transfer-record";
import { newId } from "../../util/ids";
import type { Drop, FeedItem } from "../feed";
import { pickItems, withLivePairs } from "../feed-items";
import { fromRuns, toRuns } from "../runs";
import { roomSaves } from "../schema";
import type { MemberTransfers } from "./member-transfers";

type SaveRow = typeof roomSaves.$inferSelect;

/** One incoming transfer, of some items of one drop. */
export interface Save {
  row: SaveRow;
  indexes: number[];
  /** The record's own row while it runs, and its last state after. */
  transfer: TransferRow | undefined;
  /** Set while it runs. */
  record: TransferRecord | undefined;
}

/** What a member has saved of a room, and is saving. No item is fetched twice. */
export class Saves {
  private readonly byDrop = new Map<string, Save[]>();
  /** Decisions about one drop are made one at a time, so that two taps start one save. */
  private readonly turns = new Map<string, Promise<void>>();

  constructor(
    private readonly context: EngineContext,
    private readonly transfers: MemberTransfers,
  ) {
    const query = context.platform.database.select().from(roomSaves);
    for (const row of query.where(eq(roomSaves.roomId, transfers.roomId)).all()) {
      this.adopt(row, context.ledger.get(row.transferId));
    }
  }

  of(dropId: string): Save[] {
    return this.byDrop.get(dropId) ?? [];
  }

  /** Saves those of `chosen`, or of all, that are not saved or being saved. */
  save(drop: Drop, chosen?: number[]): Promise<void> {
    return this.inTurn(drop.id, async () => {
      const items = await this.transfers.client.items(drop.id);
      const wanted = availableOf(drop, chosen ? withLivePairs(items, chosen) : [...items.keys()]);
      for (const save of this.of(drop.id)) for (const index of savedIn(save)) wanted.delete(index);
      for (const save of this.of(drop.id)) {
        const covered = save.indexes.filter((index) => wanted.has(index));
        if (covered.length === 0 || !(await this.resume(save))) continue;
        for (const index of covered) wanted.delete(index);
      }
      await this.begin(drop, items, wanted);
    });
  }

  /** Saves what no save has ever covered, so that one that the user cancelled stays cancelled. */
  saveNew(drop: Drop): Promise<void> {
    return this.inTurn(drop.id, async () => {
      const saves = this.of(drop.id);
      if (saves.reduce((sum, save) => sum + save.indexes.length, 0) >= drop.itemCount) return;
      const wanted = availableOf(drop, [...Array(drop.itemCount).keys()]);
      for (const save of saves) for (const index of save.indexes) wanted.delete(index);
      if (wanted.size > 0)
        await this.begin(drop, await this.transfers.client.items(drop.id), wanted);
    });
  }

  /** Takes up again the saves of a drop that are cut short and that `isDue` picks. */
  resumeWhere(dropId: string, isDue: (row: TransferRow) => boolean): Promise<void> {
    return this.inTurn(dropId, async () => {
      for (const save of this.of(dropId)) {
        if (!save.record && save.transfer && isDue(save.transfer)) await this.resume(save);
      }
    });
  }

  dropIds(): string[] {
    return [...this.byDrop.keys()];
  }

  /** Resolves once no decision is under way. */
  async idle(): Promise<void> {
    await Promise.all(this.turns.values());
  }

  private inTurn(dropId: string, decide: () => Promise<void>): Promise<void> {
    const decided = Promise.resolve(this.turns.get(dropId)).then(decide);
    const turn = decided.catch(toFailure).then(() => {
      if (this.turns.get(dropId) === turn) this.turns.delete(dropId);
    });
    this.turns.set(dropId, turn);
    return decided;
  }

  private adopt(row: SaveRow, transfer: TransferRow | undefined): Save {
    const indexes = fromRuns(row.indexes, Number.POSITIVE_INFINITY);
    const save = { row, indexes, transfer, record: undefined };
    this.byDrop.set(row.dropId, [...this.of(row.dropId), save]);
    return save;
  }

  private async begin(drop: Drop, items: FeedItem[], wanted: Set<number>): Promise<void> {
    if (wanted.size === 0) return;
    const { platform, crypto } = this.context;
    const { database } = platform;
    const indexes = [...wanted].sort((a, b) => a - b);
    const record = this.transfers.create("in", drop, newId(crypto));
    const { roomId } = this.transfers;
    const row = { transferId: record.id, roomId, dropId: drop.id, saved: [], savedBytes: 0 };
    await this.transfers.prepare(record, async () => {
      await record.setItems(pickItems(items, indexes));
      record.save();
      inTransaction(database, () => {
        database
          .insert(roomSaves)
          .values({ ...row, indexes: toRuns(indexes) })
          .run();
        this.keepFolders(drop.id, record);
      });
    });
    this.run(this.adopt({ ...row, indexes: toRuns(indexes) }, record.row), record);
  }

  /** Items of one folder land in one folder, however many saves it takes. */
  private keepFolders(dropId: string, record: TransferRecord): void {
    const { database } = this.context.platform;
    for (const { row, transfer } of this.of(dropId)) {
      if (transfer?.inbox !== record.row.inbox) continue;
      for (const name of new Set(record.items.map(({ path }) => path.split("/", 1)[0] ?? ""))) {
        const savedAs = rootNamesOf(database, row.transferId).get(name);
        if (savedAs) rootNamesOf(database, record.id).set(name, savedAs);
      }
    }
  }

  /** False if it is over for good. */
  private async resume(save: Save): Promise<boolean> {
    if (save.record) return true;
    save.transfer = this.context.ledger.get(save.row.transferId);
    if (!save.transfer || isOver(save.transfer)) return false;
    this.run(save, await this.transfers.reopen(save.transfer));
    return true;
  }

  private run(save: Save, record: TransferRecord): void {
    const { context, transfers } = this;
    const { dropId } = save.row;
    save.record = record;
    save.transfer = record.row;
    transfers.run(record, dropId, {
      start: async () => {
        const missing = record.row.totalBytes - record.row.sentBytes;
        if (!(await context.ledger.hasRoomFor(record, missing))) throw new Failure("no-space");
        transfers.markStarted(record);
        return transfers.client.download({
          id: record.id,
          dropId,
          indexes: save.indexes,
          items: record.items,
          sink: new InboxSink(context, record),
          onItem: (item) => transfers.itemChanged(record, dropId, item),
        });
      },
      onEnd: () => {
        const saved = toRuns(savedIn(save));
        const savedBytes = totalSize(record.items.filter((item) => item.status === "done"));
        Object.assign(save.row, { saved, savedBytes });
        const { database } = context.platform;
        const isIt = eq(roomSaves.transferId, record.id);
        inTransaction(database, () =>
          database.update(roomSaves).set({ saved, savedBytes }).where(isIt).run(),
        );
      },
      onReleased: () => {
        save.record = undefined;
      },
    });
  }
}

/** The drop's indexes that this save has put in Files. */
export function savedIn({ record, indexes, row }: Save): number[] {
  if (!record) return fromRuns(row.saved, Number.POSITIVE_INFINITY);
  return indexes.filter((_, at) => record.items[at]?.status === "done");
}

function availableOf(drop: Drop, indexes: number[]): Set<number> {
  const available = new Set(indexes.filter((index) => index >= 0 && index < drop.itemCount));
  for (const index of drop.unavailable) available.delete(index);
  return available;
}
