import { hex } from "@scure/base";
import { and, eq, not, sql } from "drizzle-orm";
import type { Lane } from "../../channel/lane";
import { Failure } from "../../failure";
import type { FileReader } from "../../ports/files";
import type { Platform } from "../../ports/platform";
import { prepared } from "../../storage/prepared";
import { receivedFiles } from "../../storage/schema";
import type { StoredItem } from "../../storage/transfer-items";
import { stagingFolderOf } from "../../transfer/inbox-sink";
import { type ItemReader, pickedSource } from "../../transfer/item-source";
import { toUtf8 } from "../../util/bytes";
import { itemId } from "../../util/ids";
import { ignore } from "../../util/ignore";
import { found } from "../open-room";
import type { HostedDrop } from "./hosted-drop";

/** Some disks keep dates in steps of two seconds. */
const DATE_SLACK_MS = 2000;

const publicFileById = prepared((database) =>
  database
    .select({ uri: receivedFiles.localUri, receivedAt: receivedFiles.receivedAt })
    .from(receivedFiles)
    .where(and(eq(receivedFiles.id, sql.placeholder("id")), not(receivedFiles.isPrivate)))
    .prepare(),
);

/** Runs a read of the disk when its turn comes. Nothing that waits for a member may take one. */
export type DiskTurn = <Result>(read: () => Promise<Result>) => Promise<Result>;

/** Reads an item of a drop, also while it is still reaching the host. */
export async function openDropItem(
  platform: Platform,
  drop: HostedDrop,
  index: number,
  lane: Lane,
  inTurn: DiskTurn,
): Promise<ItemReader> {
  const item = found(drop.items[index]);
  const checkAvailable = () => {
    const fault = drop.faultOf(item);
    if (fault) throw new Failure(fault);
  };
  checkAvailable();
  if (!drop.isOwn) return new RelayReader(platform, drop, index, lane, inTurn).opened();

  const picked = await pickedSource(platform.files, drop.items).open(item, lane);
  return {
    size: picked.size,
    modifiedAt: picked.modifiedAt,
    version: picked.version,
    read: (offset, length) =>
      inTurn(() => {
        checkAvailable();
        return picked.read(offset, length);
      }),
    isUnchanged: () => picked.isUnchanged(),
    close: () => picked.close(),
  };
}

/** Without a lane, it waits for as long as the item is still coming. */
export async function readDropText(
  platform: Platform,
  drop: HostedDrop,
  index: number,
  lane?: Lane,
) {
  const item = found(drop.items[index]);
  if (item.type !== "text" || drop.withdrawnItems.has(index)) throw new Failure("not-found");
  if (drop.isOwn) return toUtf8(item.source);
  const reader = await new RelayReader(platform, drop, index, lane, (read) => read()).opened();
  try {
    const sha256 = await reader.knownHash();
    const bytes = await reader.read(0, reader.size);
    if (hex.encode(platform.crypto.sha256(bytes)) !== sha256) throw new Failure("source-changed");
    return bytes;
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
    private readonly platform: Platform,
    private readonly drop: HostedDrop,
    private readonly index: number,
    private readonly lane: Lane | undefined,
    private readonly inTurn: DiskTurn,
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
      const staged = await this.inTurn(() => this.readStaged(offset, length)).catch(ignore);
      if (staged?.length === length) return staged;
    }
    // A staging file that is gone or short has just been moved, or is being sent afresh.
    await this.whileSame(() => false);
    return this.inTurn(async () => {
      this.saved ??= await this.openSaved();
      return this.saved.read(offset, length);
    });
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

  /** Another file can come to have its name, and not a byte of that one may reach the room. */
  private async openSaved(): Promise<FileReader> {
    const { database, files } = this.platform;
    const id = itemId(this.drop.row.transferId ?? "", this.index);
    const [entry] = publicFileById(database).all({ id });
    if (!entry) throw new Failure("source-missing");
    const { uri, receivedAt } = entry;
    const reader = await files.openReader(uri);
    // A disk that cannot keep the sender's date has the time of writing.
    const isNewer = reader.modifiedAt > Math.max(this.modifiedAt, receivedAt) + DATE_SLACK_MS;
    if (reader.size === this.size && !isNewer) return reader;
    await reader.close();
    throw new Failure("source-changed");
  }

  /** Opened for each chunk: a handle kept open could stop the file from being moved. */
  private async readStaged(offset: number, length: number): Promise<Uint8Array> {
    const { files } = this.platform;
    const { inbox, transferId } = this.drop.row;
    const staging = stagingFolderOf(files, inbox ?? "", transferId ?? "");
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
