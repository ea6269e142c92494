import { Failure } from "../failure";
import type { Files } from "../ports/files";
import { ByteSource, unsupported } from "./byte-source";
import type { MediaFormat } from "./format";
import { cleanGif } from "./gif";
import { cleanIsoFile } from "./iso/iso-file";
import { cleanJpeg } from "./jpeg";
import { cleanPng } from "./png";
import type { Recipe } from "./recipe";
import { cleanWebp } from "./webp";

const CLEANERS: Partial<Record<MediaFormat, (source: ByteSource) => Promise<Recipe>>> = {
  jpeg: cleanJpeg,
  png: cleanPng,
  webp: cleanWebp,
  gif: cleanGif,
  heif: (source) => cleanIsoFile(source, true),
  movie: (source) => cleanIsoFile(source, false),
};

/** Writes a lossless copy without metadata to the new file `to`, and returns its size. */
export async function stripMetadata(
  files: Files,
  format: MediaFormat,
  from: string,
  to: string,
): Promise<number> {
  const clean = CLEANERS[format];
  if (!clean) throw unsupported();
  const reader = await files.openReader(from);
  try {
    const source = new ByteSource(reader);
    const recipe = await clean(source);
    const writer = await files.openWriter(to);
    try {
      await recipe.write(source, writer);
    } finally {
      await writer.close(reader.modifiedAt);
    }
    if (!(await reader.isUnchanged())) throw new Failure("source-changed");
    return recipe.size;
  } finally {
    await reader.close();
  }
}
