import { Failure, toFailure } from "@dfs/core/failure";
import type { MediaTools } from "@dfs/core/ports/media-tools";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { createVideoThumbnail, Video } from "react-native-compressor";
import { openReader } from "./file-reader";
import { fileAt, removeIfThere, resolveUri } from "./uris";
import { copyToCache } from "./working-copies";

/** Above any camera's. Without a size the library shrinks to 640. */
const FULL_SIZE = 16_384;
const THUMBNAIL = { longEdge: 320, quality: 0.6, maxBytes: 32 * 1024 };

/** Returns a new file in the cache. */
async function encodeJpeg(from: string, options: { quality: number; longEdge?: number }) {
  const { quality, longEdge } = options;
  // Bounds given at loading keep a 200-megapixel photo from being decoded at full size.
  const bounds = longEdge ? { maxWidth: longEdge, maxHeight: longEdge } : undefined;
  const context = ImageManipulator.manipulate(resolveUri(from), bounds);
  try {
    const image = await context.renderAsync();
    const saving = image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return (await saving.finally(() => image.release())).uri;
  } finally {
    context.release();
  }
}

/** Returns a new file in the cache. */
async function encodeMp4(from: string, maxSize: number) {
  // Android's half takes any uri's path for a file's.
  const copy = from.startsWith("content://") ? await copyToCache(from) : null;
  try {
    const input = resolveUri(copy ?? from);
    const output = await Video.compress(input, { compressionMethod: "manual", maxSize });
    // It hands back an input that it did not encode, and that is the user's original.
    if (resolveUri(output) === input) throw new Failure("damaged-file");
    return output;
  } finally {
    if (copy) removeIfThere(copy);
  }
}

async function place(encoding: Promise<string>, to: string): Promise<void> {
  const output = await encoding.catch((error: unknown) => {
    throw toFailure(error, "unsupported-format");
  });
  try {
    fileAt(output).moveSync(fileAt(to));
  } catch (error) {
    removeIfThere(output);
    throw toFailure(error, "write-failed");
  }
}

export const mediaTools: MediaTools = {
  toJpeg: (from, to, options) => place(encodeJpeg(from, options), to),
  toMp4: (from, to, { longEdge = FULL_SIZE }) => place(encodeMp4(from, longEdge), to),
};

export async function thumbnail(uri: string, kind: "photo" | "video"): Promise<Uint8Array | null> {
  const made: string[] = [];
  try {
    // Android's half decodes a file's uri as a form's field, where + means a space.
    const video = resolveUri(uri).replace(/^file:.*/, (file) => file.replaceAll("+", "%2B"));
    if (kind === "video") made.push((await createVideoThumbnail(video)).path);
    const jpeg = await encodeJpeg(made[0] ?? uri, THUMBNAIL);
    made.push(jpeg);
    const reader = await openReader(jpeg);
    const bytes = await reader.read(0, THUMBNAIL.maxBytes).finally(reader.close);
    return bytes.length < THUMBNAIL.maxBytes ? bytes : null;
  } catch {
    return null;
  } finally {
    made.forEach(removeIfThere);
  }
}
