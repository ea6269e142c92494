import type { FileWriter } from "../ports/files";
import type { Item } from "./item";

/** Where an `ItemReceiver` puts items. A failure of any call ends the pull. */
export interface ItemSink {
  /**
   * Comes before each pull, with its unsettled items. Lowers each `bytesDone` to what is really
   * staged, and marks as done those that turn out to be in place.
   */
  recover(items: readonly Item[]): Promise<void>;
  /**
   * Writes go on from `item.bytesDone`. At 0, anything staged earlier is gone. Once a write has
   * returned its promise, the sink may hand the bytes' buffer to another thread.
   */
  open(item: Item): Promise<FileWriter>;
  /** Reads staged bytes, to hash them again after a restart. */
  readStaged(item: Item, offset: number, length: number): Promise<Uint8Array>;
  discard(item: Item): Promise<void>;
  /** Stores `bytesDone`. It comes every few chunks, and when the lane closes. */
  checkpoint(item: Item): void | Promise<void>;
  /** Puts verified items and empty folders in place, and marks each as done or failed. */
  deliver(items: readonly Item[]): Promise<void>;
}
