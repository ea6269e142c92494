import { Failure, toFailure } from "@dfs/core/failure";
import type { Drop } from "@dfs/core/hosting/feed";
import type { Job, RoomClient } from "@dfs/core/hosting/member/client-types";
import { type Item, titleOf } from "@dfs/core/transfer/item";
import { baseName } from "@dfs/core/transfer/paths";
import { Tally } from "@dfs/core/transfer/tally";
import type { Journal } from "../spool/journal";
import { Spool } from "../spool/spool";
import type { Activity, HoldUp } from "../stores/activity";
import type { Choice } from "../stores/session";
import { describeFailed, describeItems, describeRenamed } from "../words";
import type { ReadyFile } from "./download";
import { portablePath, zipNames } from "./zip-names";
import { ZipPacker } from "./zip-packer";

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
  readonly spool: Spool;
  private readonly parts: Part[];
  private readonly name: string;
  /** Unset for a single file. */
  private readonly packer: ZipPacker | undefined;
  private readonly running = new Map<Part, Job>();
  private isCancelled = false;

  constructor(
    wanted: Wanted[],
    private readonly client: RoomClient,
    journal: Journal,
    private readonly activity: Activity,
  ) {
    this.parts = wanted.map((part) => ({
      ...part,
      tally: new Tally(part.items),
      slotOf: ({ index }) => `${part.drop.number}/${part.indexes[index]}`,
    }));
    const [only, second] = this.items;
    const isWholeFolder = only?.path.includes("/") && wanted[0]?.drop.itemCount === 1;
    const isZip = second || only?.type === "folder" || isWholeFolder;
    this.packer = isZip ? new ZipPacker() : undefined;
    this.spool = new Spool(journal, this.packer?.leadOf);
    const name = isZip ? `${zipTitle(wanted)}.zip` : baseName(only?.path ?? "");
    this.name = portablePath(name.replaceAll("/", "_"));
    activity.note(describeRenamed(isZip ? this.items.map((item) => item.path) : [name]));
    activity.title.value = isZip ? describeItems(this.items) : this.name;
    activity.fileName.value = this.name;
  }

  /** The items that ended so. Those that are done are in the file. */
  outcome(status: "done" | "failed"): Choice[] {
    return this.parts.map(({ drop, indexes, items }) => {
      const found = indexes.filter((_, at) => items[at]?.status === status);
      return { drop: drop.number, indexes: found.length === drop.itemCount ? null : found };
    });
  }

  async run(): Promise<ReadyFile> {
    const { items, parts, spool, packer, activity } = this;
    if (packer) await this.nameEntries(packer);
    await spool.restore();
    this.stopIfCancelled();

    const fetching = Promise.all(parts.map((part) => this.fetch(part)));
    activity.finishEarly = () => this.stopFetching();
    activity.enter("moving", () => ({
      doneBytes: this.total("sentBytes"),
      totalBytes: this.total("totalBytes"),
      holdUp: this.holdUp(),
    }));
    await fetching;
    activity.note(describeFailed(items));

    const whole = this.slots.filter(([, item]) => item.status === "done");
    if (packer) {
      activity.title.value = describeItems(whole.map(([, item]) => item));
      activity.enter("packing");
    }
    const blob = await spool.join(packer ? packer.partsOf(whole) : whole.map(([slot]) => slot));
    this.stopIfCancelled();
    return { name: this.name, blob };
  }

  cancel(): void {
    this.isCancelled = true;
    this.stopFetching();
  }

  private stopFetching(): void {
    for (const job of this.running.values()) job.cancel();
  }

  private total(field: keyof Tally["totals"]): number {
    return this.parts.reduce((sum, { tally }) => sum + tally.totals[field], 0);
  }

  private holdUp(): HoldUp | undefined {
    const wholeCount = this.total("doneCount");
    if (!this.packer || wholeCount === 0) return undefined;
    if (this.client.state().status !== "open") return { wholeCount, by: "the host" };
    const drops = this.client.feed();
    const arriving = new Set(drops.flatMap(({ id, status }) => (status === "arriving" ? id : [])));
    const awaited = [...this.running.keys()];
    if (!awaited.every(({ drop }) => arriving.has(drop.id))) return undefined;
    const [by, another] = new Set(awaited.map(({ sender }) => sender));
    return by ? { wholeCount, by: another ? "the senders" : by } : undefined;
  }

  private get items(): Item[] {
    return this.parts.flatMap((part) => part.items);
  }

  private get slots(): [slot: string, item: Item][] {
    return this.parts.flatMap(({ items, slotOf }) =>
      items.map((item): [string, Item] => [slotOf(item), item]),
    );
  }

  private stopIfCancelled(): void {
    if (this.isCancelled) throw new Failure("cancelled");
  }

  private async fetch(part: Part): Promise<void> {
    const { id, drop, indexes, items, tally, slotOf } = part;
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
    this.running.set(part, job);
    try {
      await job.finished;
    } catch (error) {
      // What arrived whole is still saved, even when the room closes meanwhile.
      const { code } = toFailure(error);
      if (this.isCancelled || code === "too-big-for-browser") throw error;
      for (const item of items) if (item.status !== "done") item.errorCode ??= code;
    } finally {
      this.running.delete(part);
    }
  }

  private async nameEntries(packer: ZipPacker): Promise<void> {
    const hasSenders = new Set(this.parts.map((part) => part.sender)).size > 1;
    const names = await zipNames(
      this.parts.map(({ sender, items }) => ({ folder: hasSenders ? sender : null, items })),
    );
    for (const [at, [slot]] of this.slots.entries()) packer.names.set(slot, names[at] ?? slot);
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
