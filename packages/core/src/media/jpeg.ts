import { viewOf } from "../util/bytes";
import { type ByteSource, bytesOf, damaged, textAt, unsupported } from "./byte-source";
import { EXIF_PREFIX, minimalExif } from "./exif";
import { Recipe } from "./recipe";

const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const APP0 = 0xe0;
const APP1 = 0xe1;
const APP2 = 0xe2;
const APP14 = 0xee;
const COMMENT = 0xfe;

const isRestart = (marker: number) => marker >= 0xd0 && marker <= 0xd7;
const isCoding = (marker: number) =>
  (marker >= 0xc0 && marker <= 0xcf) || (marker >= START_OF_SCAN && marker <= 0xdf);
const isExtra = (marker: number) => (marker >= APP0 && marker <= 0xef) || marker === COMMENT;

/** Keeps the coded picture, its colours and its orientation, and nothing after its end. */
export async function cleanJpeg(source: ByteSource): Promise<Recipe> {
  const recipe = new Recipe();
  recipe.copy(0, 2);
  let hasScan = false;
  let hasExif = false;
  for (let at = 2; ; ) {
    const [lead, marker = 0] = await source.read(at, 2);
    if (lead !== 0xff) throw damaged();
    if (marker === 0xff) {
      at += 1;
      continue;
    }
    if (marker === END_OF_IMAGE) {
      if (!hasScan) throw damaged();
      recipe.copy(at, at + 2);
      return recipe;
    }
    if (!isCoding(marker) && !isExtra(marker)) throw marker >= 0xf0 ? unsupported() : damaged();

    const length = viewOf(await source.read(at + 2, 2)).getUint16(0);
    const body = await source.read(at + 4, length - 2);
    const startsWith = (signature: string) => textAt(body, 0, signature.length) === signature;
    let end = at + 2 + length;
    if (isCoding(marker)) {
      if (!hasPlainLength(marker, body)) throw damaged();
      if (marker === START_OF_SCAN) {
        hasScan = true;
        end = await endOfScan(source, end);
      }
      recipe.copy(at, end);
    } else if (marker === APP2 && startsWith("ICC_PROFILE\0")) {
      recipe.copy(at, end);
    } else if (marker === APP0 && startsWith("JFIF\0")) {
      // The last two bytes declare a thumbnail of no size.
      recipe.add(segment(APP0, [...body.subarray(0, 12), 0, 0]));
    } else if (marker === APP14 && startsWith("Adobe")) {
      recipe.add(segment(APP14, [...body.subarray(0, 12)]));
    } else if (marker === APP1 && startsWith(EXIF_PREFIX) && !hasExif) {
      hasExif = true;
      const exif = minimalExif(body);
      if (exif) recipe.add(segment(APP1, [...bytesOf(EXIF_PREFIX), ...exif]));
    }
    at = end;
  }
}

/** A wrong length or marker could otherwise pass metadata off as part of a table. */
function hasPlainLength(marker: number, body: Uint8Array): boolean {
  let at = 0;
  switch (marker) {
    case 0xdb: // Quantisation tables
      while (at < body.length) at += (body[at] ?? 0) >> 4 ? 129 : 65;
      return at === body.length;
    case 0xc4: // Huffman tables
      while (at < body.length) {
        at += 17 + body.subarray(at + 1, at + 17).reduce((sum, count) => sum + count, 0);
      }
      return at === body.length;
    case START_OF_SCAN:
      return body.length === 4 + 2 * (body[0] ?? 0);
    case 0xcc: // Arithmetic conditioning
      return body.length <= 64;
    case 0xdc: // Line count
    case 0xdd: // Restart interval
    case 0xdf: // Expansion
      return body.length <= 2;
    default: // A frame header
      return body.length === 6 + 3 * (body[5] ?? 0);
  }
}

async function endOfScan(source: ByteSource, start: number): Promise<number> {
  for (let offset = start; ; ) {
    const bytes = await source.readAhead(offset, 2);
    const last = bytes.length - 1;
    for (let at = bytes.indexOf(0xff); at >= 0 && at < last; at = bytes.indexOf(0xff, at + 1)) {
      const marker = bytes[at + 1] ?? 0;
      if (marker !== 0 && marker !== 0xff && !isRestart(marker)) return offset + at;
    }
    offset += last;
  }
}

function segment(marker: number, body: number[]): Uint8Array {
  const length = body.length + 2;
  return Uint8Array.from([0xff, marker, length >> 8, length & 0xff, ...body]);
}
