import crc32 from "crc-32";
import { viewOf } from "../util/bytes";
import { type ByteSource, bytesOf, damaged, textAt } from "./byte-source";
import { MAX_EXIF_BYTES, minimalExif } from "./exif";
import { Recipe } from "./recipe";

const SIGNATURE_BYTES = 8;
/** Length, type and checksum. */
const FRAME_BYTES = 12;

/** The chunks that hold pixels, animation and colour, each with the most that it can hold. */
const KEPT = new Map(
  Object.entries({
    IHDR: 13,
    CgBI: 4,
    PLTE: 768,
    IDAT: Infinity,
    IEND: 0,
    tRNS: 256,
    gAMA: 4,
    cHRM: 32,
    sRGB: 1,
    iCCP: Infinity,
    sBIT: 4,
    cICP: 4,
    mDCV: 24,
    cLLI: 8,
    bKGD: 6,
    pHYs: 9,
    acTL: 8,
    fcTL: 26,
    fdAT: Infinity,
  }),
);

export async function cleanPng(source: ByteSource): Promise<Recipe> {
  const recipe = new Recipe();
  recipe.copy(0, SIGNATURE_BYTES);
  let hasPixels = false;
  for (let at = SIGNATURE_BYTES; ; ) {
    const head = await source.read(at, 8);
    const length = viewOf(head).getUint32(0);
    const type = textAt(head, 4, 4);
    const end = at + FRAME_BYTES + length;
    if (end > source.size || !/^[A-Za-z]{4}$/.test(type)) throw damaged();

    const most = KEPT.get(type);
    if (most !== undefined) {
      if (length > most) throw damaged();
      recipe.copy(at, end);
    } else if (type === "eXIf") {
      const exif = minimalExif(await source.read(at + 8, Math.min(length, MAX_EXIF_BYTES)));
      if (exif) recipe.add(chunk(type, exif));
    } else if (/^[A-Z]/.test(type)) {
      // A capital means that the picture cannot be shown without the chunk.
      throw damaged();
    }
    hasPixels ||= type === "IDAT";
    if (type === "IEND") break;
    at = end;
  }
  if (!hasPixels) throw damaged();
  return recipe;
}

function chunk(type: string, body: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(FRAME_BYTES + body.length);
  bytes.set(bytesOf(type), 4);
  bytes.set(body, 8);
  viewOf(bytes).setUint32(0, body.length);
  viewOf(bytes).setInt32(bytes.length - 4, crc32.buf(bytes.subarray(4, -4)));
  return bytes;
}
