import { eq } from "drizzle-orm";
import pLimit from "p-limit";
import type { EngineContext } from "../../engine-context";
import { Failure, toFailure } from "../../failure";
import { inTransaction } from "../../storage/database";
import { rootNamesOf } from "../../storage/transfer-items";
import { isOver } from "../../transfer/ledger";
import type { TransferRecord, TransferRow } from "../../transfer/transfer-record";
import { itemId, itemIndex, newId } from "../../util/ids";
import type { Drop, FeedItem } from "../feed";
import { pickItems, withLivePairs } from "../feed-items";
import { toRuns } from "../runs";
import { roomSaves } from "../schema";
import type { MemberTransfers } from "./member-transfers";
import { Save } from "./save";
import { SaveSink, topFolderOf, topFoldersOf } from "./save-sink";

/** Few enough for one step not to freeze a phone's screen. */
const STARTS_PER_STEP = 20;

/** What a member has saved of a room, and is saving. No item is fetched twice. */
export class Saves {
  private readonly byDrop = new Map<string, Save[]>();
  private readonly byTransfer = new Map<string, Save>();
  /** Decisions about one drop are made one at a time, so that two taps start one save. */
  private readonly turns = new Map<string, Promise<void>>();
  private readonly makingFolders = pLimit(1);
  private readonly starting = pLimit(1);
  private startCount = 0;

  constructor(
    private readonly context: EngineContext,
    private readonly transfers: MemberTransfers,
  ) {
    const { database } = context.platform;
    const query = database.select().from(roomSaves);
    for (const row of query.where(eq(roomSaves.roomId, transfers.roomId)).all()) {
      this.adopt(new Save(database, row, context.ledger.get(row.transferId)));
    }
  }

  of(dropId: string): Save[] {
    return this.byDrop.get(dropId) ?? [];
  }

  /** Saves those of `chosen`, or of all, that are not saved or being saved. */
  save(drop: Drop, chosen?: number[]): Promise<void> {
    return this.fetch(drop, chosen, (save) => save.kept);
  }

  /** The same for all of a drop, but for what the user has deleted. */
  saveRest(drop: Drop): Promise<void> {
    return this.fetch(drop, undefined, (save) => save.delivered);
  }

  /** Saves what no save has ever covered, so that nothing cancelled or deleted comes back. */
  saveNew(drop: Drop): Promise<void> {
    return this.inTurn(drop.id, async () => {
      const saves = this.of(drop.id);
      if (saves.some((save) => save.indexes.length === drop.itemCount)) return;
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
        if (save.transfer && isDue(save.transfer)) await this.resume(save);
      }
    });
  }

  /** Goes on with the saves of a drop that failed for want of items which have come since. */
  async heal(dropId: string, current: () => Drop | undefined): Promise<void> {
    const isDue = (save: Save) => {
      const code = !save.record && save.transfer?.status === "failed" && save.transfer.errorCode;
      const drop = current();
      if (!drop || (code !== "abandoned" && code !== "items-failed")) return false;
      // The host's answer can overtake its feed, since each has a connection of its own.
      if (code === "abandoned" && drop.status !== "abandoned") return save.healedFor !== drop;
      save.mayHeal &&= [...availableOf(drop, save.indexes)].some((at) => !save.delivered.has(at));
      return save.mayHeal;
    };
    if (!this.of(dropId).some(isDue)) return;
    await this.inTurn(dropId, async () => {
      for (const save of this.of(dropId)) {
        if (!isDue(save)) continue;
        save.healedFor = current();
        await this.resume(save);
      }
    });
  }

  dropIds(): string[] {
    return [...this.byDrop.keys()];
  }

  /** Follows a file that was deleted or made private. Returns its drop's id. */
  fileLeft(fileId: string): string | undefined {
    const position = itemIndex(fileId);
    const saves = [...this.byTransfer.values()];
    const save = saves.find(({ row }) => itemId(row.transferId, position) === fileId);
    save?.recheck();
    return save?.row.dropId;
  }

  /** Follows what the user did in History to a save that does not run. Returns its drop's id. */
  transferChanged(transferId: string): string | undefined {
    const save = this.byTransfer.get(transferId);
    if (!save || save.record) return undefined;
    save.transfer = this.context.ledger.get(transferId);
    try {
      if (save.transfer && isOver(save.transfer)) save.storeDelivered();
    } catch {
      // On a full disk, Files still says what is saved.
    }
    return save.row.dropId;
  }

  historyCleared(): void {
    for (const [id, save] of this.byTransfer) save.transfer = this.context.ledger.get(id);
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

  private fetch(
    drop: Drop,
    chosen: number[] | undefined,
    skippedOf: (save: Save) => Iterable<number>,
  ): Promise<void> {
    return this.inTurn(drop.id, async () => {
      const items = await this.transfers.client.items(drop.id);
      const wanted = availableOf(drop, chosen ? withLivePairs(items, chosen) : [...items.keys()]);
      const saves = this.of(drop.id);
      const skip = (save: Save) => {
        for (const index of skippedOf(save)) wanted.delete(index);
      };
      saves.forEach(skip);
      for (const save of saves) {
        const owed = save.indexes.filter(
          (index) => wanted.has(index) && !save.delivered.has(index),
        );
        if (owed.length === 0) continue;
        if (await this.resume(save)) for (const index of owed) wanted.delete(index);
        // It may have brought them while it was being paused.
        else skip(save);
      }
      await this.begin(drop, items, wanted);
    });
  }

  /** A late joiner may have thousands of saves to start, and each is stored as it does. */
  private turnToStart(): Promise<void> {
    return this.starting(async () => {
      const { status, errorCode } = this.transfers.client.state();
      if (status === "ended") throw new Failure(errorCode ?? "connection-lost");
      if (++this.startCount % STARTS_PER_STEP === 0) await this.context.platform.clock.breathe();
    });
  }

  private adopt(save: Save): Save {
    const { dropId, transferId } = save.row;
    this.byDrop.set(dropId, [...this.of(dropId), save]);
    this.byTransfer.set(transferId, save);
    return save;
  }

  private async begin(drop: Drop, items: FeedItem[], wanted: Set<number>): Promise<void> {
    if (wanted.size === 0) return;
    await this.turnToStart();
    const { platform, crypto } = this.context;
    const { database } = platform;
    const indexes = [...wanted].sort((a, b) => a - b);
    const record = this.transfers.create("in", drop, newId(crypto));
    const row = {
      transferId: record.id,
      roomId: this.transfers.roomId,
      dropId: drop.id,
      indexes: toRuns(indexes),
      delivered: [],
      folders: toRuns(indexes.filter((index) => items[index]?.type === "folder")),
    };
    await this.transfers.prepare(record, async () => {
      await record.setItems(pickItems(items, indexes));
      record.save();
      inTransaction(database, () => {
        database.insert(roomSaves).values(row).run();
        this.shareFolders(drop.id, record, topFoldersOf(record.items), items);
      });
    });
    this.run(this.adopt(Save.fresh(database, row, record.row)), record);
  }

  /** Takes over what other saves called these top folders, so that a folder's items stay together. */
  private shareFolders(
    dropId: string,
    record: TransferRecord,
    names: Set<string>,
    items: FeedItem[] = [],
  ): void {
    const { database } = this.context.platform;
    const folders = new Map<string, string>();
    for (const save of this.of(dropId)) {
      if (save.transfer?.inbox !== record.row.inbox || names.size === 0) continue;
      // After Clear History, only the saved files still tell.
      for (const { index, relativePath } of save.transfer.cleared ? save.files() : []) {
        const [name, savedAs] = [items[index]?.path ?? "", relativePath].map(topFolderOf);
        if (name && savedAs && names.has(name)) folders.set(name, savedAs);
      }
      for (const name of names) {
        const savedAs = rootNamesOf(database, save.row.transferId).get(name);
        if (savedAs) folders.set(name, savedAs);
      }
    }
    const roots = rootNamesOf(database, record.id);
    for (const [name, savedAs] of folders) if (!roots.get(name)) roots.set(name, savedAs);
  }

  /** False if it is over for good. */
  private async resume(save: Save): Promise<boolean> {
    // One that was just paused may still be closing its files.
    if (save.record?.row.status === "paused") await this.transfers.released(save.record);
    if (save.record) return true;
    await this.turnToStart();
    save.mayHeal = false;
    save.transfer = this.context.ledger.get(save.row.transferId);
    if (!save.transfer || isOver(save.transfer)) return false;
    this.run(save, await this.transfers.reopen(save.transfer));
    return true;
  }

  private run(save: Save, record: TransferRecord): void {
    const { context, transfers } = this;
    const { database } = context.platform;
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
          sink: new SaveSink(context, record, (names, deliver) =>
            this.makingFolders(() => {
              inTransaction(database, () => this.shareFolders(dropId, record, names));
              return deliver();
            }),
          ),
          onItem(item) {
            save.itemChanged(item);
            transfers.itemChanged(record, dropId, item);
          },
        });
      },
      onEnd: () => save.storeDelivered(),
      onReleased: () => {
        save.record = undefined;
      },
    });
  }
}

function availableOf(drop: Drop, indexes: number[]): Set<number> {
  const available = new Set(indexes.filter((index) => index >= 0 && index < drop.itemCount));
  for (const index of drop.unavailable) available.delete(index);
  return available;
}
