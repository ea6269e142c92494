import * as v from "valibot";
import { NameSchema, ProfileSchema } from "../channel/identity";
import { CountSchema, IdSchema, message, TimeSchema } from "../channel/message";
import { LIMITS } from "../limits";
import { checkPath } from "../transfer/paths";
import { ROOM_LIMITS } from "./limits";

const list = <Entry extends v.GenericSchema>(entry: Entry, most: number) =>
  v.pipe(v.array(entry), v.maxLength(most));

/** Ascending runs of indexes, each as its first index and its length. */
const RunsSchema = list(v.tuple([CountSchema, CountSchema]), ROOM_LIMITS.runs);

const SessionKeySchema = v.pipe(v.string(), v.regex(/^[0-9a-f]{32}$/));

export const Join = message("join", {
  roomId: v.nullable(IdSchema),
  sessionKey: v.nullable(SessionKeySchema),
  /** A second connection of a member who is in. */
  isForDownloads: v.optional(v.boolean(), false),
});
export const CodeNeeded = message("code-needed", {});
export const CodePassed = message("code-passed", {});
export const Welcome = message("welcome", {
  roomId: IdSchema,
  mode: v.picklist(["room", "qr"]),
  /** Release 0.1.0 leaves it out. */
  offersDownloadChannel: v.optional(v.boolean(), false),
});
export const Rename = message("rename", { name: NameSchema });
export const Leave = message("leave", {});

export const Roster = message("roster", {
  locked: v.boolean(),
  members: list(
    v.object({
      id: IdSchema,
      name: NameSchema,
      platform: ProfileSchema.entries.platform,
      isHost: v.boolean(),
      online: v.boolean(),
      busy: v.boolean(),
    }),
    ROOM_LIMITS.members + 1,
  ),
});

export const PREVIEW_ITEMS = 6;
export const DROPS_PER_MESSAGE = 100;

/** Checked as in any item list, since a small drop is saved from its preview alone. */
const PathSchema = v.pipe(
  v.string(),
  v.transform((path) => {
    checkPath(path);
    return path;
  }),
);

const PreviewSchema = v.object({
  type: v.picklist(["file", "folder", "text"]),
  path: PathSchema,
  size: CountSchema,
  modifiedAt: TimeSchema,
  isClip: v.boolean(),
});

/** A drop as the host tells it. `Drop` is what the screens get. */
const PostedSchema = v.object({
  id: IdSchema,
  number: CountSchema,
  senderId: IdSchema,
  senderName: NameSchema,
  createdAt: TimeSchema,
  status: v.picklist(["arriving", "ready", "abandoned"]),
  itemCount: v.pipe(CountSchema, v.maxValue(LIMITS.itemsPerOffer)),
  totalBytes: CountSchema,
  arrivedBytes: CountSchema,
  preview: list(PreviewSchema, PREVIEW_ITEMS),
  thumbnailsUpTo: CountSchema,
  unavailable: RunsSchema,
  /** Release 0.1.0 leaves it out. */
  failed: v.optional(RunsSchema, []),
});
export type Posted = v.InferOutput<typeof PostedSchema>;

export const Post = message("post", { drop: PostedSchema });
/** Each entry is a drop's id, its `arrivedBytes` and its `thumbnailsUpTo`. */
export const Progress = message("progress", {
  drops: list(v.tuple([v.string(), CountSchema, CountSchema]), DROPS_PER_MESSAGE),
});
export const Unpost = message("unpost", { dropId: IdSchema });
/** Every drop in the feed has been posted on this connection. */
export const CaughtUp = message("caught-up", {});

const about = { lane: CountSchema, dropId: IdSchema };

/** Each of these opens a lane for its answer. A refusal closes that lane with a code. */
export const Upload = message("upload", { ...about, itemCount: CountSchema });
export const Download = message("download", { ...about, saveId: IdSchema, runs: RunsSchema });
export const ListItems = message("list-items", about);
export const GetThumbnail = message("get-thumbnail", { ...about, index: CountSchema });
export const GetText = message("get-text", { ...about, index: CountSchema });
export const Withdraw = message("withdraw", { ...about, runs: v.nullable(RunsSchema) });
export const SendThumbnails = message("send-thumbnails", about);

export const ListNeeded = message("list-needed", {});
export const UploadAccepted = message("upload-accepted", {});
/** `stalled` are the items, in the download's own numbering, that wait for an absent sender. */
export const DownloadAccepted = message("download-accepted", { stalled: RunsSchema });
/** Part of an answer that is only bytes, or nothing. */
export const Piece = message("piece", { last: v.boolean() });
export const ThumbnailsFrom = message("thumbnails-from", { index: CountSchema });
/** With the JPEG as its bytes. Items before it that got none never will. */
export const Thumbnail = message("thumbnail", { index: CountSchema });
export const ThumbnailsDone = message("thumbnails-done", {});
