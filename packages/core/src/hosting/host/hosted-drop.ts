import type { Lane } from "../../channel/lane";
import type { FailureCode } from "../../failure";
import type { StoredItem } from "../../storage/transfer-items";
import { isSettled, totalSize } from "../../transfer/item";
import type { TransferRecord } from "../../transfer/transfer-record";
import { itemId, itemIndex } from "../../util/ids";
import { Signal } from "../../util/signal";
import type { DropStatus } from "../feed";
import { offeredOf, pictureKindOf, withoutName } from "../feed-items";
import { ROOM_LIMITS } from "../limits";
import { type Posted, PREVIEW_ITEMS } from "../messages";
import { fromRuns, toRuns } from "../runs";
import type { DropRow } from "./room-store";

/** A drop in the host's feed. */
export class HostedDrop {
  /** Wakes the readers that wait for its bytes. */
  readonly changed = new Signal();
  /** Every lane that a member reads it on. */
  readonly readers = new Set<Lane>();
  readonly withdrawnItems: Set<number>;
  thumbnailsUpTo: number;
  /** Set while its upload runs or is expected back. */
  record: TransferRecord | undefined;
  private summary: Posted | undefined;

  constructor(readonly row: DropRow) {
    this.withdrawnItems = new Set(fromRuns(row.withdrawnItems, row.items.length));
    this.thumbnailsUpTo = row.items.some(pictureKindOf) ? 0 : row.items.length;
  }

  get id(): string {
    return this.row.id;
  }

  get items(): StoredItem[] {
    return this.row.items;
  }

  /** Dropped by the host, and so read from where the host picked it. */
  get isOwn(): boolean {
    return this.row.transferId === null;
  }

  /** The items that are read from this entry of the host's Files. */
  indexesOf(file: { id: string; uri: string }): number[] {
    const { transferId } = this.row;
    if (transferId !== null) {
      const index = itemIndex(file.id);
      return itemId(transferId, index) === file.id ? [index] : [];
    }
    return this.items.filter(({ source }) => source === file.uri).map(({ index }) => index);
  }

  /** Whether the item waits for a sender who has gone. */
  isStalled(item: StoredItem): boolean {
    return !this.isOwn && !this.record && !isSettled(item) && !this.withdrawnItems.has(item.index);
  }

  /** Why an item cannot be read, if it cannot. */
  faultOf(item: StoredItem): FailureCode | undefined {
    if (this.row.withdrawn || this.withdrawnItems.has(item.index)) return "withdrawn";
    if (item.status === "failed") return item.errorCode ?? "unexpected";
    return this.isStalled(item) ? "abandoned" : undefined;
  }

  /** Its items as anyone may see them. */
  listed(count?: number): StoredItem[] {
    const shown = (item: StoredItem) =>
      this.withdrawnItems.has(item.index) ? withoutName(item) : item;
    return this.items.slice(0, count).map(shown);
  }

  /** Call it after any change but progress. */
  revise(): void {
    this.summary = undefined;
    this.changed.notify();
  }

  posted(): Posted {
    this.summary ??= this.summarise();
    const arrivedBytes = this.record?.row.sentBytes ?? this.summary.arrivedBytes;
    return { ...this.summary, arrivedBytes, thumbnailsUpTo: this.thumbnailsUpTo };
  }

  private summarise(): Posted {
    const { id, number, senderId, senderName, createdAt, items } = this.row;
    const unavailable = items.filter((item) => this.faultOf(item)).map((item) => item.index);
    const failed = unavailable.filter(
      (index) => items[index]?.status === "failed" && !this.withdrawnItems.has(index),
    );
    const totalBytes = totalSize(items);
    const arrivedBytes = items.reduce((sum, item) => sum + item.bytesDone, 0);
    let status: DropStatus = items.some((item) => this.isStalled(item)) ? "abandoned" : "ready";
    if (this.record) status = "arriving";
    return {
      id,
      number,
      senderId,
      senderName,
      createdAt,
      status,
      itemCount: items.length,
      totalBytes,
      arrivedBytes: this.isOwn ? totalBytes : arrivedBytes,
      preview: this.listed(PREVIEW_ITEMS).map(offeredOf),
      thumbnailsUpTo: 0,
      // Those that do not fit are still refused when asked for.
      unavailable: toRuns(unavailable).slice(0, ROOM_LIMITS.runs),
      failed: toRuns(failed).slice(0, ROOM_LIMITS.runs),
    };
  }
}
