import type { Lane } from "../../channel/lane";
import { Failure } from "../../failure";
import type { FileReader, Files } from "../../ports/files";
import type { StoredItem } from "../../storage/transfer-items";
import { stagingFolderOf } from "../../transfer/inbox-sink";
import { type ItemReader, pickedSource } from "../../transfer/item-source";
import { toUtf8 } from "../../util/bytes";
import { ignore } from "../../util/ignore";
import { found } from "../open-room";
import type { HostedDrop } from "./hosted-drop";

/** Reads an item of a drop, also while it is still reaching the host. */
export async function openDropItem(
  files: Files,
  drop: HostedDrop,
  index: number,
  lane: Lane,
): Promise<ItemReader> {
  const item = found(drop.items[index]);
  const fault = drop.faultOf(item);
  if (fault) throw new Failure(fault);
  if (drop.isOwn) return pickedSource(files, drop.items).open(item, lane);
  return new RelayReader(files, drop, index, lane).opened();
}

/** Without a lane, it waits for as long as the item is still coming. */
export async function readDropText(files: Files, drop: HostedDrop, index: number, lane?: Lane) {
  const item = found(drop.items[index]);
  if (item.type !== "text" || drop.withdrawnItems.has(index)) throw new Failure("not-found");
  if (drop.isOwn) return toUtf8(item.source);
  const reader = await new RelayReader(files, drop, index, lane).opened();
  try {
    // Only verified bytes are shown.
    await reader.knownHash();
    return await reader.read(0, reader.size);
  } finally {
    await reader.close();
  }
}

/**
 * Follows an upload from its staging file to its final one. It passes on the hash that the host
 * verified, so a member checks the sender's bytes and not merely what the host's disk returned.
 */
class RelayReader implements ItemReader {
  size = 0;
  modifiedAt = 0;
  readonly version = "";
  private saved: FileReader | undefined;

  constructor(
    private readonly files: Files,
    private readonly drop: HostedDrop,
    private readonly index: number,
    private readonly lane: Lane | undefined,
  ) {}

  /** An item's size and date are certain only once its first bytes have come. */
  async opened(): Promise<this> {
    const { size, modifiedAt } = await this.until((item) => item.bytesDone > 0);
    this.size = size;
    this.modifiedAt = modifiedAt;
    return this;
  }

  async read(offset: number, length: number): Promise<Uint8Array> {
    const item = await this.whileSame(({ bytesDone }) => bytesDone >= offset + length);
    if (item.status !== "done") {
      const staged = await this.readStaged(offset, length).catch(ignore);
      if (staged?.length === length) return staged;
    }
    // A staging file that is gone or short has just been moved, or is being sent afresh.
    const { savedAs } = await this.whileSame(() => false);
    this.saved ??= await this.files.openReader(this.files.join(this.inbox, savedAs ?? ""));
    return this.saved.read(offset, length);
  }

  async isUnchanged(): Promise<boolean> {
    return true;
  }

  async knownHash(): Promise<string> {
    return (await this.whileSame(() => false)).sha256 ?? "";
  }

  async close(): Promise<void> {
    await this.saved?.close();
  }

  private get inbox(): string {
    return this.drop.row.inbox ?? "";
  }

  /** Opened for each chunk: a handle kept open could stop the file from being moved. */
  private async readStaged(offset: number, length: number): Promise<Uint8Array> {
    const { files } = this;
    const staging = stagingFolderOf(files, this.inbox, this.drop.row.transferId ?? "");
    const reader = await files.openReader(files.join(staging, String(this.index)));
    try {
      return await reader.read(offset, length);
    } finally {
      await reader.close();
    }
  }

  private async whileSame(isEnough: (item: StoredItem) => boolean): Promise<StoredItem> {
    const hasChanged = (item: StoredItem) =>
      item.size !== this.size || item.modifiedAt !== this.modifiedAt;
    const item = await this.until((now) => hasChanged(now) || isEnough(now));
    if (hasChanged(item)) throw new Failure("source-changed");
    return item;
  }

  /** Waits until enough has arrived, or all of it. */
  private async until(isEnough: (item: StoredItem) => boolean): Promise<StoredItem> {
    const { drop, lane } = this;
    // The list is replaced when an upload is taken up again.
    const current = () => found(drop.items[this.index]);
    await drop.changed.until(() => {
      const item = current();
      return item.status === "done" || isEnough(item) || !!drop.faultOf(item) || !!lane?.failure;
    });
    const fault = drop.faultOf(current());
    if (lane?.failure) throw lane.failure;
    if (fault) throw new Failure(fault);
    return current();
  }
}
