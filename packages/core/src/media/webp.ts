import { viewOf } from "../util/bytes";
import { type ByteSource, bytesOf, damaged, textAt } from "./byte-source";
import { MAX_EXIF_BYTES, minimalExif } from "./exif";
import { Recipe } from "./recipe";

const PICTURE = new Set(["VP8 ", "VP8L", "ANMF"]);
const KEPT = new Set([...PICTURE, "ICCP", "ANIM", "ALPH"]);
const HAS_EXIF = 0x08;
const HAS_XMP = 0x04;
const FEATURES_BYTES = 10;

export async function cleanWebp(source: ByteSource): Promise<Recipe> {
  const header = Uint8Array.from(await source.read(0, 12));
  const fileEnd = 8 + viewOf(header).getUint32(4, true);
  if (fileEnd > source.size) throw damaged();
  const recipe = new Recipe();
  recipe.add(header);

  let features: Uint8Array | null = null;
  let exif: Uint8Array | null = null;
  let hasPicture = false;
  for (let at = header.length; at < fileEnd; ) {
    const head = await source.read(at, 8);
    const type = textAt(head, 0, 4);
    const length = viewOf(head).getUint32(4, true);
    const end = at + 8 + length + (length % 2);
    if (end > fileEnd) throw damaged();
    if (KEPT.has(type)) {
      recipe.copy(at, end);
    } else if (type === "VP8X") {
      features = chunk(type, await source.read(at + 8, FEATURES_BYTES));
      recipe.add(features);
    } else if (type === "EXIF") {
      exif = minimalExif(await source.read(at + 8, Math.min(length, MAX_EXIF_BYTES)));
    }
    hasPicture ||= PICTURE.has(type);
    at = end;
  }
  if (!hasPicture) throw damaged();

  if (features) {
    features[8] = ((features[8] ?? 0) & ~(HAS_EXIF | HAS_XMP)) | (exif ? HAS_EXIF : 0);
    if (exif) recipe.add(chunk("EXIF", exif));
  }
  viewOf(header).setUint32(4, recipe.size - 8, true);
  return recipe;
}

function chunk(type: string, body: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(8 + body.length + (body.length % 2));
  bytes.set(bytesOf(type));
  viewOf(bytes).setUint32(4, body.length, true);
  bytes.set(body, 8);
  return bytes;
}
