import type { EngineContext } from "../engine-context";
import { toFailure } from "../failure";
import type { FileReader, Files, FileWriter } from "../ports/files";
import { addReceivedFiles, type NewReceivedFile } from "../storage/received-files";
import { rootNamesOf } from "../storage/transfer-items";
import { itemId } from "../util/ids";
import { InboxPlacer } from "./inbox-placer";
import type { Item } from "./item";
import type { ItemSink } from "./item-sink";
import { RunningHash } from "./running-hash";
import type { TransferRecord } from "./transfer-record";

export function stagingFolderOf(files: Files, inbox: string, transferId: string): string {
  return files.join(files.stagingRoot(inbox), transferId);
}

/** Stages the items of an incoming transfer, moves each into the inbox and lists it in Files. */
export class InboxSink implements ItemSink {
  private readonly files: Files;
  private readonly inbox: string;
  private readonly staging: string;
  /** The indexes that have a staging file. */
  private readonly staged = new Set<number>();
  private placer: Promise<InboxPlacer> | undefined;

  constructor(
    private readonly context: Pick<EngineContext, "platform">,
    private readonly record: TransferRecord,
  ) {
    this.files = context.platform.files;
    this.inbox = record.row.inbox ?? context.platform.folders.inbox;
    this.staging = stagingFolderOf(this.files, this.inbox, record.id);
  }

  stagedUri(item: Item): string {
    return this.files.join(this.staging, String(item.index));
  }

  /** Null until a name is chosen. The file is there once the item is done. */
  savedUri(item: Item): string | null {
    return item.savedAs === null ? null : this.files.join(this.inbox, item.savedAs);
  }

  async recover(items: readonly Item[]): Promise<void> {
    const { files } = this;
    // The folders that the placer remembers may have been deleted meanwhile.
    this.placer = undefined;
    await files.ensureFolder(this.inbox);
    await files.ensureFolder(files.stagingRoot(this.inbox), true);
    await files.ensureFolder(this.staging);
    const sizes = new Map<number, number>();
    for (const { name, size } of await files.list(this.staging)) {
      sizes.set(Number(name), size);
      this.staged.add(Number(name));
    }
    const placed: Item[] = [];
    for (const item of items) {
      const size = sizes.get(item.index);
      item.bytesDone = size === undefined || size > item.size ? 0 : Math.min(item.bytesDone, size);
      if (item.sha256 && (await this.isInPlace(item))) {
        await this.discard(item);
        placed.push(item);
      }
    }
    this.markDone(placed);
  }

  async open(item: Item): Promise<FileWriter> {
    if (item.bytesDone === 0) await this.discard(item);
    this.staged.add(item.index);
    return this.files.openWriter(this.stagedUri(item));
  }

  readStaged(item: Item, offset: number, length: number): Promise<Uint8Array> {
    return this.withReader(this.stagedUri(item), (reader) => reader.read(offset, length));
  }

  async discard(item: Item): Promise<void> {
    if (this.staged.delete(item.index)) await this.files.remove(this.stagedUri(item));
  }

  checkpoint(item: Item): void {
    this.record.saveItems([item]);
  }

  async deliver(items: readonly Item[]): Promise<void> {
    const { database } = this.context.platform;
    this.placer ??= InboxPlacer.open(this.files, this.inbox, rootNamesOf(database, this.record.id));
    const placer = await this.placer;

    // Names are stored before the moves, so that `recover` finds what a crash left in place.
    const named: Item[] = [];
    for (const item of items) {
      await this.orFail(item, async () => {
        if (item.type === "folder") item.savedAs = await placer.folderFor(item.path);
        else if (item.savedAs === null) named.push(...(await this.name(placer, item, false)));
        else named.push(item);
      });
    }
    this.record.saveItems(named);

    const placed: Item[] = [];
    try {
      for (const item of items) {
        if (item.status === "failed") continue;
        await this.orFail(item, async () => {
          if (item.type !== "folder") await this.move(placer, item);
          placed.push(item);
        });
      }
    } finally {
      this.markDone(placed);
    }
  }

  private async move(placer: InboxPlacer, item: Item): Promise<void> {
    const from = this.stagedUri(item);
    while (!(await this.files.move(from, this.savedUri(item) ?? from))) {
      this.record.saveItems(await this.name(placer, item, true));
    }
    this.staged.delete(item.index);
  }

  /** A live photo's still and clip are named together, so that they get the same suffix. */
  private async name(placer: InboxPlacer, item: Item, askDisk: boolean): Promise<Item[]> {
    const clip = this.record.items[item.index + 1];
    const pair = clip?.isClip && clip.status !== "done" ? [item, clip] : [item];
    const chosen = await placer.choose(
      pair.map(({ path }) => path),
      askDisk,
    );
    for (const [at, member] of pair.entries()) member.savedAs = chosen[at] ?? null;
    return pair;
  }

  /** A path too long for this disk fails its item alone. */
  private async orFail(item: Item, step: () => Promise<void>): Promise<void> {
    try {
      await step();
    } catch (error) {
      if (toFailure(error).code !== "path-too-long") throw error;
      await this.discard(item);
      Object.assign(item, { status: "failed", errorCode: "path-too-long", bytesDone: 0 });
    }
  }

  private markDone(items: readonly Item[]): void {
    if (items.length === 0) return;
    const { database, clock } = this.context.platform;
    const { id, peerName } = this.record.row;
    const received = items
      .filter((item) => item.type !== "folder")
      .map(
        (item): NewReceivedFile => ({
          id: itemId(id, item.index),
          localUri: this.savedUri(item) ?? "",
          relativePath: item.savedAs ?? "",
          sizeBytes: item.size,
          modifiedAt: item.modifiedAt,
          isMessage: item.type === "text",
          stillId: item.isClip ? itemId(id, item.index - 1) : null,
        }),
      );
    const origin = { transferId: id, senderName: peerName, receivedAt: clock.now() };
    const done = items.map((item) => ({ ...item, status: "done" as const, bytesDone: item.size }));
    this.record.saveItems(done, () => addReceivedFiles(database, received, origin));
    for (const item of items) {
      item.status = "done";
      item.bytesDone = item.size;
    }
    this.record.filesChanged();
  }

  private async isInPlace(item: Item): Promise<boolean> {
    const uri = this.savedUri(item);
    if (uri === null) return false;
    const info = await this.files.stat(uri);
    if (info?.kind !== "file" || info.size !== item.size) return false;
    const hash = new RunningHash(this.context.platform.crypto, item.size);
    try {
      await this.withReader(uri, (reader) =>
        hash.catchUp(item.size, (...at) => reader.read(...at)),
      );
      return (await hash.digest()) === item.sha256;
    } finally {
      hash.dispose();
    }
  }

  private async withReader<T>(uri: string, use: (reader: FileReader) => Promise<T>): Promise<T> {
    const reader = await this.files.openReader(uri);
    try {
      return await use(reader);
    } finally {
      await reader.close();
    }
  }
}
