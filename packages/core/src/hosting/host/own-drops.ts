import type { EngineContext } from "../../engine-context";
import { Failure } from "../../failure";
import type { TakenDraft } from "../../transfer/drafts";
import { queueItem } from "../../transfer/item";
import { newId } from "../../util/ids";
import { pictureKindOf } from "../feed-items";
import { makeThumbnail } from "../open-room";
import { discardDraft, selectionOf } from "../records";
import type { FeedKeeper } from "./feed-keeper";
import type { HostedDrop } from "./hosted-drop";
import type { HostedRow } from "./room-store";

/** What the host puts into its own room. Nothing is copied: members read the picked files. */
export class OwnDrops {
  private thumbnails: Promise<void> = Promise.resolve();
  private hasEnded = false;

  constructor(
    private readonly context: EngineContext,
    private readonly room: HostedRow,
    private readonly feed: FeedKeeper,
  ) {
    for (const drop of feed.list()) if (drop.isOwn) this.illustrate(drop);
  }

  async add(draft: TakenDraft): Promise<string> {
    const { context, feed } = this;
    const selection = await selectionOf(context, draft);
    const same = feed.list().find((drop) => {
      return drop.row.selection === selection && drop.withdrawnItems.size === 0;
    });
    if (same) {
      await discardDraft(context, draft);
      return same.id;
    }
    if (this.hasEnded) throw new Failure("room-closed");
    feed.reserve(draft.items.length)();
    const drop = feed.add({
      id: newId(context.crypto),
      senderId: context.self.id,
      senderName: this.room.hostName,
      transferId: null,
      inbox: null,
      selection,
      items: draft.items.map((item, index) => ({ ...item, ...queueItem(item, index) })),
    });
    await draft.handOver(copiesHolderOf(this.room.id));
    this.illustrate(drop);
    return drop.id;
  }

  end(): Promise<void> {
    this.hasEnded = true;
    return this.thumbnails;
  }

  private illustrate(drop: HostedDrop): void {
    this.thumbnails = this.thumbnails.then(async () => {
      for (const item of drop.items.slice(drop.thumbnailsUpTo).filter(pictureKindOf)) {
        if (this.hasEnded || drop.row.withdrawn) return;
        const jpeg = await makeThumbnail(this.context.platform, item);
        if (!this.hasEnded) this.feed.addThumbnail(drop, item.index, jpeg);
      }
      if (!this.hasEnded) this.feed.addThumbnail(drop, drop.items.length, null);
    });
  }
}

/** The copies that were made for the host's drops last as long as the room. */
export function copiesHolderOf(roomId: string): string {
  return `room/${roomId}`;
}
