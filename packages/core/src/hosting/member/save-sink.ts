import type { EngineContext } from "../../engine-context";
import { InboxSink } from "../../transfer/inbox-sink";
import type { Item, OfferedItem } from "../../transfer/item";
import type { TransferRecord } from "../../transfer/transfer-record";

/** Runs a delivery that is this save's first into each of these top folders. */
type FirstDelivery = (names: Set<string>, deliver: () => Promise<void>) => Promise<void>;

export function topFolderOf(path: string): string | undefined {
  return path.includes("/") ? path.split("/", 1)[0] : undefined;
}

export function topFoldersOf(items: readonly OfferedItem[]): Set<string> {
  return new Set(items.flatMap(({ path }) => topFolderOf(path) ?? []));
}

/** Asks before it makes a top folder, since another save of its drop may have made it by now. */
export class SaveSink extends InboxSink {
  private readonly entered = new Set<string>();

  constructor(
    context: EngineContext,
    record: TransferRecord,
    private readonly firstDelivery: FirstDelivery,
  ) {
    super(context, record);
  }

  override async deliver(items: readonly Item[]): Promise<void> {
    const names = new Set([...topFoldersOf(items)].filter((name) => !this.entered.has(name)));
    if (names.size === 0) return super.deliver(items);
    await this.firstDelivery(names, () => super.deliver(items));
    for (const name of names) this.entered.add(name);
  }
}
