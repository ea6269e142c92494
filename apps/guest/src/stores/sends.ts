import type { Pick } from "@dfs/core/api/drafts";
import { toFailure } from "@dfs/core/failure";
import { pictureKindOf } from "@dfs/core/hosting/feed-items";
import type { RoomClient } from "@dfs/core/hosting/member/client-types";
import { queueItem, type SourceItem } from "@dfs/core/transfer/item";
import { pickedSource } from "@dfs/core/transfer/item-source";
import { listPicks } from "@dfs/core/transfer/listing";
import { Tally } from "@dfs/core/transfer/tally";
import { newId } from "@dfs/core/util/ids";
import { formatCount } from "@dfs/view/format";
import { SKIP_WORDING } from "@dfs/view/wording";
import { browserClock } from "../platform/clock";
import { browserCrypto } from "../platform/crypto";
import { PickedFiles } from "../sending/picked-files";
import { makeThumbnail } from "../sending/thumbnail";
import { describeFailed, describeItems, describeLeftOut } from "../words";
import { Activity, type ActivityStore } from "./activity";

export class SendStore {
  constructor(
    private readonly client: RoomClient,
    private readonly activities: ActivityStore,
  ) {}

  sendFiles(files: PickedFiles, note: string | null = null): void {
    if (files.picks.length > 0) void this.send(files, files.picks, note);
  }

  sendText(text: string): void {
    void this.send(new PickedFiles(), [{ text }], null);
  }

  private async send(files: PickedFiles, picks: Pick[], note: string | null): Promise<void> {
    const activity = new Activity("out", formatCount(picks.length, "item"));
    this.activities.add(activity);
    try {
      const { items, skipped } = await listPicks({ files, clock: browserClock }, picks);
      if (!this.activities.list.value.includes(activity)) return;
      activity.title.value = describeItems(items);
      activity.note(note);
      const [first] = skipped;
      if (first) {
        activity.note(describeLeftOut(first.path, skipped.length, SKIP_WORDING[first.reason]));
      }
      await this.upload(activity, files, items, newId(browserCrypto));
    } catch (error) {
      this.activities.fail(activity, toFailure(error));
    }
  }

  private async upload(activity: Activity, files: PickedFiles, picked: SourceItem[], id: string) {
    const items = picked.map(queueItem);
    const tally = new Tally(items);
    const job = this.client.upload({
      id,
      items,
      source: pickedSource(files, picked),
      async thumbnail(item) {
        const kind = pictureKindOf(item);
        const file = files.fileAt(picked[item.index]?.source ?? "");
        return kind && file ? makeThumbnail(file, kind) : null;
      },
      onItem: (item) => tally.update(item),
    });
    activity.onDismiss = () => job.cancel();
    activity.again = () => void this.upload(activity, files, picked, id);
    activity.enter("moving", () => ({ ...tally.totals, doneBytes: tally.totals.sentBytes }));
    try {
      await job.finished;
      // A browser cannot read a changed or moved file again until it is picked again.
      activity.again = null;
      activity.note(describeFailed(items));
      activity.title.value = describeItems(items.filter((item) => item.status === "done"));
      this.activities.finish(activity);
    } catch (error) {
      this.activities.fail(activity, toFailure(error));
    }
  }
}
