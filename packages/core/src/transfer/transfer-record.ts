import type { EngineEvent } from "../api/events";
import type { Transfer } from "../api/transfers";
import type { Cancel } from "../ports/clock";
import type { Platform } from "../ports/platform";
import { inTransaction } from "../storage/database";
import { preparedUpsert } from "../storage/prepared";
import { transfers } from "../storage/schema";
import { insertItems, type StoredItem, selectItems, updateItems } from "../storage/transfer-items";
import type { Emitter } from "../util/emitter";
import { type Item, type OfferedItem, queueItem, type SourceItem, titleOf } from "./item";
import { canRetry, reduceStatus, type StatusEvent } from "./status";
import { Tally } from "./tally";

export type TransferRow = typeof transfers.$inferSelect;

const storeRow = preparedUpsert(transfers, transfers.id);

const TICK_MS = 200;
/** Few enough rows for one step not to freeze a phone's screen. */
const ROWS_PER_STEP = 1000;

/** What the user's buttons do. Whoever runs a transfer sets those that apply. */
export interface TransferControls {
  pause?(): void;
  resume?(): void;
  cancel?(): void;
  retry?(): void;
}

/** In a room only a member's saves can wait: others may be reading an upload as it arrives. */
export function canPause({ mode, direction, offerId }: TransferRow): boolean {
  return mode === "nearby" || (direction === "in" && offerId.startsWith("member/"));
}

export function snapshotOf(row: TransferRow): Transfer {
  const { offerId, digest, selection, attempt, pauseTurn, owesEnding, owner, cleared, ...shown } =
    row;
  return { ...shown, canRetry: canRetry(row) && !cleared, canPause: canPause(row) };
}

/** A transfer that this process runs: its History row, its items, and their events. */
export class TransferRecord {
  controls: TransferControls = {};
  /** Empty until `setItems` or `loadItems`. An outgoing item also holds its source. */
  items: StoredItem[] = [];
  private tally = new Tally([]);
  private readonly unsaved = new Set<number>();
  private readonly unreported = new Set<Item>();
  private hasNewFiles = false;
  private cancelTick: Cancel | undefined;

  constructor(
    private readonly platform: Pick<Platform, "database" | "clock">,
    private readonly events: Emitter<EngineEvent>,
    readonly row: TransferRow,
    /** False until the first save: a caller who says nothing leaves no trace in History. */
    public isStored: boolean,
  ) {}

  get id(): string {
    return this.row.id;
  }

  /** Stores the list. The row's totals follow with the next `save` or `apply`. */
  async setItems(offered: readonly (OfferedItem & Partial<SourceItem>)[]): Promise<void> {
    const { database, clock } = this.platform;
    if (!this.isStored) this.store([]);
    const items: StoredItem[] = [];
    while (items.length < offered.length) {
      if (items.length > 0) await clock.breathe();
      const step = offered.slice(items.length, items.length + ROWS_PER_STEP);
      inTransaction(database, () => insertItems(database, this.id, items.length, step));
      for (const item of step) {
        const { source = "", isCopy = false } = item;
        items.push(Object.assign(queueItem(item, items.length), { source, isCopy }));
      }
    }
    this.adopt(items);
    this.row.title = titleOf(items);
  }

  /** Reads the list of a transfer from an earlier run. */
  async loadItems(): Promise<void> {
    const { database, clock } = this.platform;
    const items: StoredItem[] = [];
    for (let offset = 0; offset < this.row.itemCount; offset += ROWS_PER_STEP) {
      if (offset > 0) await clock.breathe();
      items.push(...selectItems(database, this.id, { offset, limit: ROWS_PER_STEP }));
    }
    this.adopt(items);
  }

  /** Runs the status reducer, and stores and tells a change. False if the event did not apply. */
  apply(event: StatusEvent): boolean {
    const next = reduceStatus(this.row, event, this.platform.clock.now());
    if (next === this.row) return false;
    Object.assign(this.row, next);
    this.save();
    return true;
  }

  /** Stores the row and tells the screens. */
  save(changes: Partial<TransferRow> = {}): void {
    Object.assign(this.row, changes);
    this.flush(true);
    this.events.emit({ type: "transfer", transfer: snapshotOf(this.row) });
  }

  /** For `onChange` of an item sender or receiver. */
  readonly itemChanged = (item: Item): void => {
    this.tally.update(item);
    Object.assign(this.row, this.tally.totals);
    // The sink has stored an incoming item that is done.
    if (item.status !== "done" || this.row.direction === "out") this.unsaved.add(item.index);
    this.unreported.add(item);
    this.tickSoon();
  };

  filesChanged(): void {
    this.hasNewFiles = true;
    this.tickSoon();
  }

  /** Stores these items now, together with `alongside`. Throws if that fails. */
  saveItems(items: readonly Item[], alongside?: () => void): void {
    const { database } = this.platform;
    if (items.length === 0) return;
    inTransaction(database, () => {
      updateItems(database, this.id, items);
      alongside?.();
    });
    for (const { index } of items) this.unsaved.delete(index);
  }

  /** Stores and tells what waits for the next tick, up to `limit` items. */
  flush(evenIfUnchanged = false, limit = Number.POSITIVE_INFINITY): void {
    this.cancelTick?.();
    this.cancelTick = undefined;
    const changed: Item[] = [];
    for (const item of this.unreported) if (changed.push(item) === limit) break;
    for (const item of changed) this.unreported.delete(item);
    if (this.unreported.size > 0) this.tickSoon(0);
    try {
      const unsaved = changed.filter(({ index }) => this.unsaved.has(index));
      if (evenIfUnchanged || changed.length > 0) this.store(unsaved);
    } catch {
      // A full disk must not hide the status that says so. What is stored stays resumable.
    }
    if (changed.length > 0) {
      const { sentBytes, totalBytes, doneCount } = this.row;
      const items = changed.map(({ index, status, bytesDone }) => ({ index, status, bytesDone }));
      const progress = { transferId: this.id, sentBytes, totalBytes, doneCount, items };
      this.events.emit({ type: "progress", progress });
    }
    if (this.hasNewFiles) {
      this.hasNewFiles = false;
      this.events.emit({ type: "files-changed" });
    }
  }

  private adopt(items: StoredItem[]): void {
    this.items = items;
    this.unsaved.clear();
    this.tally = new Tally(items);
    Object.assign(this.row, this.tally.totals, { itemCount: items.length });
  }

  private tickSoon(ms = TICK_MS): void {
    this.cancelTick ??= this.platform.clock.after(ms, () => this.flush(false, ROWS_PER_STEP));
  }

  private store(items: readonly Item[]): void {
    const { database } = this.platform;
    const { row } = this;
    inTransaction(database, () => {
      storeRow(database, row);
      if (items.length > 0) updateItems(database, row.id, items);
    });
    this.isStored = true;
    for (const { index } of items) this.unsaved.delete(index);
  }
}
