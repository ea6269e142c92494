import { Failure, toFailure } from "@dfs/core/failure";
import type { Drop } from "@dfs/core/hosting/feed";
import type { Job, RoomClient } from "@dfs/core/hosting/member/client-types";
import { type Item, titleOf, totalSize } from "@dfs/core/transfer/item";
import { baseName, localName } from "@dfs/core/transfer/paths";
import { Tally } from "@dfs/core/transfer/tally";
import { safeText } from "@dfs/core/util/safe-text";
import { proxy } from "comlink";
import { startWorker } from "../platform/workers";
import type { Spool } from "../spool/spool";
import type { Activity } from "../stores/activity";
import { describeFailed, describeItems } from "../words";
import type { ZipEntry } from "../worker/zip-jobs";
import { checkCapacity } from "./capacity";
import type { ReadyFile } from "./download";
import { WINDOWS_NAMES, zipNames } from "./zip-names";

/** The ZIP's directory counts its entries in 16 bits. */
const MAX_ZIP_ENTRIES = 65_535;

export interface Wanted {
  drop: Drop;
  sender: string;
  /** Names this fetch in the host's History, also after a reload. */
  id: string;
  indexes: number[];
  /** Those items numbered from 0, and updated as they arrive. */
  items: Item[];
}

interface Part extends Wanted {
  tally: Tally;
  slotOf(item: Item): string;
}

/** Fetches items of one or more drops, and makes one file of them. */
export class Save {
  private readonly parts: Part[];
  private readonly name: string;
  private readonly isZip: boolean;
  private jobs: Job[] = [];
  private isCancelled = false;

  constructor(
    wanted: Wanted[],
    private readonly client: RoomClient,
    private readonly spool: Spool,
    private readonly activity: Activity,
  ) {
    this.parts = wanted.map((part) => ({
      ...part,
      tally: new Tally(part.items),
      slotOf: ({ index }) => `${part.drop.number}/${part.indexes[index]}`,
    }));
    const [only, second] = this.items;
    const isWholeFolder = only?.path.includes("/") && wanted[0]?.drop.itemCount === 1;
    this.isZip = Boolean(second || only?.type === "folder" || isWholeFolder);
    const name = this.isZip ? `${zipTitle(wanted)}.zip` : baseName(only?.path ?? "");
    this.name = localName(safeText(name), WINDOWS_NAMES);
    activity.title.value = this.isZip ? describeItems(this.items) : this.name;
    activity.fileName.value = this.name;
  }

  /** For each drop, the feed indexes that are in the file. */
  get arrived(): [drop: Drop, indexes: number[]][] {
    return this.parts.map(({ drop, indexes, items }) => [
      drop,
      indexes.filter((_, at) => items[at]?.status === "done"),
    ]);
  }

  async run(): Promise<ReadyFile> {
    const { items, parts, spool, activity } = this;
    if (items.length === 0) throw new Failure("withdrawn");
    if (items.length > MAX_ZIP_ENTRIES) throw new Failure("too-big-for-browser");
    await checkCapacity(totalSize(items));
    await spool.restore();
    this.stopIfCancelled();

    const fetching = Promise.all(parts.map((part) => this.fetch(part)));
    activity.enter("moving", () => ({
      doneBytes: parts.reduce((sum, { tally }) => sum + tally.totals.sentBytes, 0),
      totalBytes: parts.reduce((sum, { tally }) => sum + tally.totals.totalBytes, 0),
    }));
    await fetching;
    activity.note(describeFailed(items));

    const entries = await this.entries();
    const blob = this.isZip ? await this.zip(entries) : entries[0]?.content;
    this.stopIfCancelled();
    return { name: this.name, blob: blob ?? new Blob() };
  }

  cancel(): void {
    this.isCancelled = true;
    for (const job of this.jobs) job.cancel();
    this.jobs = [];
  }

  private get items(): Item[] {
    return this.parts.flatMap((part) => part.items);
  }

  private stopIfCancelled(): void {
    if (this.isCancelled) throw new Failure("cancelled");
  }

  private async fetch({ id, drop, indexes, items, tally, slotOf }: Part): Promise<void> {
    for (const item of items) {
      this.spool.resume(slotOf(item), item);
      tally.update(item);
    }
    const job = this.client.download({
      id,
      dropId: drop.id,
      indexes,
      items,
      sink: this.spool.sink(slotOf),
      onItem: (item) => tally.update(item),
    });
    this.jobs.push(job);
    try {
      await job.finished;
    } catch (error) {
      // What arrived whole is still saved, even when the room closes meanwhile.
      const { code } = toFailure(error);
      if (this.isCancelled || code === "too-big-for-browser") throw error;
      for (const item of items) if (item.status !== "done") item.errorCode ??= code;
    }
  }

  private async entries(): Promise<ZipEntry[]> {
    const hasSenders = new Set(this.parts.map((part) => part.sender)).size > 1;
    const groups = this.parts.map(({ sender, items, slotOf }) => ({
      folder: hasSenders ? sender : null,
      items: items.filter((item) => item.status === "done"),
      slotOf,
    }));
    const names = await zipNames(groups);
    const entries: ZipEntry[] = [];
    for (const { items, slotOf } of groups) {
      for (const item of items) {
        const content = item.type === "folder" ? null : await this.spool.blobOf(slotOf(item));
        entries.push({ name: names[entries.length] ?? "", modifiedAt: item.modifiedAt, content });
      }
    }
    return entries;
  }

  private async zip(entries: ZipEntry[]): Promise<Blob> {
    const totalBytes = entries.reduce((sum, { content }) => sum + (content?.size ?? 0), 0);
    let doneBytes = 0;
    this.activity.enter("packing", () => ({ doneBytes, totalBytes }));
    const worker = startWorker();
    const onProgress = proxy((bytes: number) => {
      doneBytes = bytes;
    });
    return worker.jobs.zip(entries, onProgress).finally(worker.stop);
  }
}

function zipTitle(wanted: Wanted[]): string {
  const items = wanted.flatMap((part) => part.items);
  const title = titleOf(items);
  if (items.every(({ path }) => `${path}/`.startsWith(`${title}/`)) && wanted.length === 1) {
    return title;
  }
  const [sender, another] = new Set(wanted.map((part) => part.sender));
  return another ? "Shared files" : `From ${sender}`;
}
