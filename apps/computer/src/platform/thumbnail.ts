import { createRequire } from "node:module";
import type Sharp from "sharp";

const LONG_EDGE = 320;
const MAX_BYTES = 32 * 1024;
const QUALITIES = [70, 35];

/** Native and optional, so it is neither bundled nor loaded before a room needs it. */
function loadSharp(): typeof Sharp {
  const sharp: typeof Sharp = createRequire(import.meta.url)("sharp");
  sharp.cache(false);
  return sharp;
}

/** Null for a video, and for a photo that sharp cannot read, such as a HEIC. */
export async function thumbnail(uri: string, kind: "photo" | "video"): Promise<Uint8Array | null> {
  if (kind !== "photo") return null;
  try {
    for (const quality of QUALITIES) {
      const jpeg = await loadSharp()(uri, { autoOrient: true })
        .resize(LONG_EDGE, LONG_EDGE, { fit: "inside", withoutEnlargement: true })
        .flatten({ background: "white" })
        .jpeg({ quality })
        .toBuffer();
      if (jpeg.length < MAX_BYTES) return jpeg;
    }
  } catch {
    // The feed shows an icon instead.
  }
  return null;
}
