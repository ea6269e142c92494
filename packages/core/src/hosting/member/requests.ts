import type { Lane } from "../../channel/lane";
import { Failure } from "../../failure";
import { isSettled } from "../../transfer/item";
import { sendItemList } from "../../transfer/item-list";
import type { ItemReceiver } from "../../transfer/item-receiver";
import type { ItemSender } from "../../transfer/item-sender";
import { concatBytes } from "../../util/bytes";
import { ignore } from "../../util/ignore";
import { pictureKindOf } from "../feed-items";
import { ROOM_LIMITS } from "../limits";
import * as wire from "../messages";
import { fromRuns, type Runs, toRuns } from "../runs";
import type { Download, Upload } from "./client-types";
import type { Attempt } from "./jobs";

export function requestRuns(indexes: readonly number[]): Runs {
  const runs = toRuns(indexes);
  if (runs.length > ROOM_LIMITS.runs) throw new Failure("too-many-items");
  return runs;
}

/** Reads an answer that is only bytes. */
export function readPieces(lane: Lane, maxBytes: number): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const pieces: Uint8Array[] = [];
    let size = 0;
    lane.on(wire.Piece, ({ last }, bytes) => {
      size += bytes.length;
      if (size > maxBytes || (!last && bytes.length === 0))
        throw new Failure("bad-message", "piece");
      pieces.push(bytes);
      if (last) resolve(concatBytes(pieces));
    });
    lane.onClose(reject);
  });
}

export async function upload(attempt: Attempt, job: Upload, sender: ItemSender): Promise<void> {
  const { id: dropId, items } = job;
  const lane = attempt.openLane();
  sender.serve(lane);
  lane.on(wire.ListNeeded, () => void sendItemList(lane, items).catch(ignore));
  attempt.main.send(wire.Upload, { lane: lane.id, dropId, itemCount: items.length });
  await lane.next(wire.UploadAccepted);
  job.onAccepted?.();

  // The files must outlast the making of their thumbnails, so the job waits for those too.
  const thumbnails = items.some(pictureKindOf) && sendThumbnails(attempt, job).catch(ignore);
  const failure = await new Promise<Failure>((resolve) => lane.onClose(resolve));
  if (!items.every(isSettled)) throw failure;
  await thumbnails;
  if (thumbnails && attempt.main.failure) throw attempt.main.failure;
}

async function sendThumbnails(attempt: Attempt, job: Upload): Promise<void> {
  const lane = attempt.openLane();
  attempt.main.send(wire.SendThumbnails, { lane: lane.id, dropId: job.id });
  const { index: first } = await lane.next(wire.ThumbnailsFrom);
  for (const item of job.items.slice(first).filter(pictureKindOf)) {
    if (!lane.isOpen) return;
    const jpeg = await job.thumbnail(item).catch(ignore);
    if (jpeg && jpeg.length <= ROOM_LIMITS.thumbnailBytes) {
      await lane.ready();
      lane.send(wire.Thumbnail, { index: item.index }, jpeg);
    }
  }
  lane.send(wire.ThumbnailsDone, {});
}

export async function download(
  attempt: Attempt,
  { id: saveId, dropId, indexes, items }: Download & { id: string },
  receiver: ItemReceiver,
): Promise<void> {
  const lane = attempt.openLane();
  attempt.main.send(wire.Download, { lane: lane.id, dropId, saveId, runs: requestRuns(indexes) });
  const accepted = await lane.next(wire.DownloadAccepted);
  const stalled = new Set(fromRuns(accepted.stalled, items.length));
  await receiver.pull(
    lane,
    items.filter((item) => !stalled.has(item.index)),
  );
  if (!items.every(isSettled)) throw new Failure("abandoned");
}
