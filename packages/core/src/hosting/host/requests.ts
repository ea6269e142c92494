import type { DeviceLabel } from "../../api/devices";
import type { Channel } from "../../channel/channel";
import type { Lane } from "../../channel/lane";
import { Failure, toFailure } from "../../failure";
import { CHUNK_BYTES } from "../../limits";
import { sendItemList } from "../../transfer/item-list";
import { NO_BYTES } from "../../util/bytes";
import * as wire from "../messages";
import { fromRuns } from "../runs";
import type { Downloads } from "./downloads";
import type { FeedKeeper } from "./feed-keeper";
import type { HostedDrop } from "./hosted-drop";
import type { Session } from "./session";
import type { Uploads } from "./uploads";

/** What a member's requests reach of the room. */
export interface RequestTargets {
  feed: FeedKeeper;
  uploads: Uploads;
  downloads: Downloads;
  member(): DeviceLabel;
  readText(drop: HostedDrop, index: number, lane: Lane): Promise<Uint8Array>;
  withdraw(drop: HostedDrop, indexes: number[] | null): void;
  /** The member began or ended an upload or a download. */
  onActivity(): void;
}

/** Answers each of a member's requests on the lane that it opened. */
export function serveRequests(session: Session, channel: Channel, room: RequestTargets): void {
  const { main } = channel;
  const { feed } = room;

  const countAsTransfer = (lane: Lane) => {
    session.transfers++;
    room.onActivity();
    lane.onClose(() => {
      session.transfers--;
      room.onActivity();
    });
  };

  const aboutDrop =
    <Body extends { lane: number; dropId: string }>(
      answer: (drop: HostedDrop, lane: Lane, body: Body) => void | Promise<void>,
    ) =>
    (body: Body) => {
      const lane = session.acceptLane(channel, body.lane);
      const run = async () => {
        const drop = feed.get(body.dropId);
        if (!drop || !session.sees(drop)) throw new Failure("not-found");
        if (drop.row.withdrawn) throw new Failure("withdrawn");
        await answer(drop, lane, body);
      };
      run().catch((error) => lane.close(toFailure(error)));
    };

  const checkOwner = (drop: HostedDrop) => {
    if (drop.row.senderId !== session.memberId) throw new Failure("declined");
  };

  main.on(wire.Upload, ({ lane: id, dropId, itemCount }) => {
    const lane = session.acceptLane(channel, id);
    countAsTransfer(lane);
    room.uploads.offer(room.member(), lane, dropId, itemCount);
  });

  main.on(
    wire.Download,
    aboutDrop((drop, lane, { saveId, runs }) => {
      const indexes = fromRuns(runs, drop.items.length);
      if (indexes.length === 0) throw new Failure("nothing-to-send");
      // The member has given up its second connection, whose lanes would keep their saves busy.
      if (channel === session.channel) session.setDownloadChannel(undefined);
      countAsTransfer(lane);
      watch(drop, lane);
      room.downloads.serve({ member: room.member(), lane, drop, saveId, indexes });
    }),
  );

  main.on(
    wire.ListItems,
    aboutDrop((drop, lane) => sendItemList(lane, drop.listed())),
  );

  main.on(
    wire.GetThumbnail,
    aboutDrop((drop, lane, { index }) => sendPieces(lane, feed.thumbnailBytes(drop, index))),
  );

  main.on(
    wire.GetText,
    aboutDrop(async (drop, lane, { index }) => {
      watch(drop, lane);
      await sendPieces(lane, await room.readText(drop, index, lane));
    }),
  );

  main.on(
    wire.Withdraw,
    aboutDrop((drop, lane, { runs }) => {
      checkOwner(drop);
      room.withdraw(drop, runs && fromRuns(runs, drop.items.length));
      feed.flush();
      return sendPieces(lane, NO_BYTES);
    }),
  );

  main.on(
    wire.SendThumbnails,
    aboutDrop((drop, lane) => {
      checkOwner(drop);
      lane.on(wire.Thumbnail, ({ index }, jpeg) => {
        if (index >= drop.items.length) throw new Failure("bad-message", "thumbnail");
        feed.addThumbnail(drop, index, jpeg);
      });
      lane.on(wire.ThumbnailsDone, () => feed.addThumbnail(drop, drop.items.length, null));
      lane.send(wire.ThumbnailsFrom, { index: drop.thumbnailsUpTo });
    }),
  );
}

function watch(drop: HostedDrop, lane: Lane): void {
  drop.readers.add(lane);
  lane.onClose(() => {
    drop.readers.delete(lane);
    drop.changed.notify();
  });
}

async function sendPieces(lane: Lane, bytes: Uint8Array): Promise<void> {
  for (let at = 0, last = false; !last; at += CHUNK_BYTES) {
    last = at + CHUNK_BYTES >= bytes.length;
    await lane.ready();
    lane.send(wire.Piece, { last }, bytes.subarray(at, at + CHUNK_BYTES));
  }
}
