import type { CodeServices } from "../../channel/code-check";
import { cleanName } from "../../channel/identity";
import type { Lane } from "../../channel/lane";
import { Failure } from "../../failure";
import { CHUNK_BYTES, LIMITS } from "../../limits";
import { isSettled, totalSize } from "../../transfer/item";
import { receiveItemList } from "../../transfer/item-list";
import { ItemReceiver } from "../../transfer/item-receiver";
import { ItemSender } from "../../transfer/item-sender";
import { fromUtf8 } from "../../util/bytes";
import { Emitter } from "../../util/emitter";
import { newId } from "../../util/ids";
import type { FeedItem } from "../feed";
import { feedItemOf } from "../feed-items";
import { ROOM_LIMITS } from "../limits";
import { GetText, GetThumbnail, ListItems, Withdraw } from "../messages";
import { paceFor } from "../pace";
import type { ClientEvent, ClientOptions, RoomClient } from "./client-types";
import { Connection } from "./connection";
import { FeedMirror } from "./feed-mirror";
import { Jobs, type Pool } from "./jobs";
import { download, readPieces, requestRuns, upload } from "./requests";

/** An app passes its own `codes`, so that the six digits join its queue of questions. */
export function createRoomClient(options: ClientOptions, codes?: CodeServices): RoomClient {
  const { crypto } = options;
  const events = new Emitter<ClientEvent>();
  const pace = () =>
    paceFor(
      connection.state.members.filter(({ online, isHost }) => online && !isHost),
      options.platform,
    );
  const jobs = new Jobs(() => pace().isCrowded);
  const lists = new Map<string, { items: Promise<FeedItem[]>; unavailable: number }>();

  const feed = new FeedMirror({
    onChange(changed, removed) {
      for (const dropId of removed) lists.delete(dropId);
      // An item that was taken out has lost its name.
      for (const { id, unavailable } of changed) {
        if (lists.get(id)?.unavailable !== unavailable.length) lists.delete(id);
      }
      if (changed.some(({ status }) => status !== "arriving")) jobs.reconsider();
      events.emit({ type: "feed", changed, removed });
    },
  });
  const connection: Connection = new Connection(
    options,
    {
      onWelcome: (channel) => feed.follow(channel.main),
      onOpen(channel, downloads) {
        feed.caughtUp();
        jobs.open(channel, downloads);
      },
      onState(state) {
        if (state.status === "ended") jobs.end(new Failure(state.errorCode ?? "connection-lost"));
        events.emit({ type: "state", state });
      },
    },
    codes,
  );

  const lookUp = <T>(ask: (main: Lane, lane: Lane) => Promise<T>, pool: Pool = "lookup") =>
    jobs.add(
      () => pool,
      async ({ main, openLane }) => ask(main, openLane()),
    ).finished;

  const fetchList = (dropId: string) =>
    lookUp(async (main, lane) => {
      const drop = feed.get(dropId);
      if (!drop) throw new Failure("withdrawn");
      const items = receiveItemList(lane, drop.itemCount);
      main.send(ListItems, { lane: lane.id, dropId });
      return (await items).map(feedItemOf);
    });

  return {
    state: () => connection.state,
    feed: () => feed.list(),
    subscribe: events.subscribe,
    answerCode: (same) => connection.answerCode(same),
    reconnect: () => connection.reconnect(),
    leave: () => connection.end(true),
    stop: () => connection.end(false),

    rename(name) {
      if (!cleanName(name)) throw new Failure("bad-name");
      connection.rename(cleanName(name));
    },

    async items(dropId) {
      const drop = feed.get(dropId);
      if (drop && drop.preview.length === drop.itemCount) return drop.preview;
      const items = lists.get(dropId)?.items ?? fetchList(dropId);
      lists.set(dropId, { items, unavailable: drop?.unavailable.length ?? 0 });
      items.catch(() => lists.delete(dropId));
      return items;
    },

    thumbnail: (dropId, index) =>
      lookUp(async (main, lane) => {
        main.send(GetThumbnail, { lane: lane.id, dropId, index });
        const jpeg = await readPieces(lane, ROOM_LIMITS.thumbnailBytes);
        return jpeg.length > 0 ? jpeg : null;
      }),

    text: (dropId, index) =>
      lookUp(
        async (main, lane) => {
          main.send(GetText, { lane: lane.id, dropId, index });
          return fromUtf8(await readPieces(lane, LIMITS.textBytes));
        },
        feed.get(dropId)?.status === "arriving" ? "arrivingText" : "lookup",
      ),

    withdraw: (dropId, indexes) =>
      lookUp(async (main, lane) => {
        main.send(Withdraw, { lane: lane.id, dropId, runs: indexes ? requestRuns(indexes) : null });
        await readPieces(lane, 0);
      }),

    upload(job) {
      const sender = new ItemSender(job.items, {
        crypto,
        source: job.source,
        chunkBytes: pace().chunkBytes,
        onChange: (item) => job.onItem?.(item),
      });
      const { finished, ...controls } = jobs.add(
        () => "upload",
        (attempt) => upload(attempt, job, sender),
      );
      // Once every item is settled, only thumbnails can be cut short.
      const sent = finished.catch((failure) => {
        if (!job.items.every(isSettled)) throw failure;
      });
      return { ...controls, finished: sent.finally(() => sender.dispose()) };
    },

    download(job) {
      const { dropId, items, sink, id = newId(crypto) } = job;
      const receiver = new ItemReceiver(items, {
        crypto,
        clock: options.clock,
        sink,
        windowAfter: (arrivedBytes) => pace().windowAfter(arrivedBytes),
        onChange: (item) => job.onItem?.(item),
      });
      const size = totalSize(items) > CHUNK_BYTES ? "large" : "small";
      const { finished, ...controls } = jobs.add(
        () => (feed.get(dropId)?.status === "arriving" ? "arriving" : size),
        (attempt) => download(attempt, { ...job, id }, receiver),
      );
      return { ...controls, finished: finished.finally(() => receiver.dispose()) };
    },
  };
}
