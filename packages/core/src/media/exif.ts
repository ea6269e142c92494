import { viewOf } from "../util/bytes";
import { bytesOf, textAt } from "./byte-source";

export const EXIF_PREFIX = "Exif\0\0";
/** How much of a block is searched for the orientation. */
export const MAX_EXIF_BYTES = 1024 * 1024;

const ORIENTATION = 0x0112;
const EXIF_DIRECTORY = 0x8769;
const COLOUR_SPACE = 0xa001;
const INTEROP_DIRECTORY = 0xa005;
const INTEROP_INDEX = 0x0001;
const [ASCII, SHORT, LONG] = [2, 3, 4];
const ENTRY_BYTES = 12;
/** Cameras mark Adobe RGB with this interoperability index instead of embedding a profile. */
const ADOBE_RGB = "R03\0";

interface Appearance {
  orientation: number;
  isAdobeRgb: boolean;
}

/** A fresh EXIF block with only what affects how the picture looks, or null if nothing does. */
export function minimalExif(exif: Uint8Array): Uint8Array | null {
  const hasPrefix = textAt(exif, 0, EXIF_PREFIX.length) === EXIF_PREFIX;
  const appearance = readAppearance(exif.subarray(hasPrefix ? EXIF_PREFIX.length : 0));
  return appearance.orientation === 1 && !appearance.isAdobeRgb ? null : writeTiff(appearance);
}

/** Broken EXIF is common in good pictures, and viewers ignore it. So does this. */
function readAppearance(tiff: Uint8Array): Appearance {
  const view = viewOf(tiff);
  const little = textAt(tiff, 0, 2) === "II";
  /** The place of a tag's value, in the directory whose offset is stored at `pointer`. */
  const find = (pointer: number | null, tag: number): number | null => {
    if (pointer === null || pointer + 4 > tiff.length) return null;
    const directory = view.getUint32(pointer, little);
    if (directory + 2 > tiff.length) return null;
    const end = directory + 2 + view.getUint16(directory, little) * ENTRY_BYTES;
    for (
      let at = directory + 2;
      at + ENTRY_BYTES <= Math.min(end, tiff.length);
      at += ENTRY_BYTES
    ) {
      if (view.getUint16(at, little) === tag) return at + 8;
    }
    return null;
  };
  const numberAt = (value: number) =>
    view.getUint16(value - 6, little) === LONG
      ? view.getUint32(value, little)
      : view.getUint16(value, little);

  const orientationAt = find(4, ORIENTATION);
  const orientation = orientationAt === null ? 1 : numberAt(orientationAt);
  const indexAt = find(find(find(4, EXIF_DIRECTORY), INTEROP_DIRECTORY), INTEROP_INDEX);
  return {
    orientation: orientation >= 1 && orientation <= 8 ? orientation : 1,
    isAdobeRgb: indexAt !== null && textAt(tiff, indexAt, 4) === ADOBE_RGB,
  };
}

function writeTiff({ orientation, isAdobeRgb }: Appearance): Uint8Array {
  const tiff = new Uint8Array(128);
  const view = viewOf(tiff);
  tiff.set(bytesOf("MM\0*\0\0\0\x08"));
  let at = 8;
  const directory = (...entries: [tag: number, type: number, value: number][]) => {
    view.setUint16(at, entries.length);
    at += 2;
    for (const [tag, type, value] of entries) {
      view.setUint16(at, tag);
      view.setUint16(at + 2, type);
      view.setUint32(at + 4, type === ASCII ? 4 : 1);
      if (type === SHORT) view.setUint16(at + 8, value);
      else view.setUint32(at + 8, value);
      at += ENTRY_BYTES;
    }
    at += 4;
  };
  const afterTwoEntries = () => at + 2 + 2 * ENTRY_BYTES + 4;

  if (isAdobeRgb) {
    directory([ORIENTATION, SHORT, orientation], [EXIF_DIRECTORY, LONG, afterTwoEntries()]);
    directory([COLOUR_SPACE, SHORT, 0xffff], [INTEROP_DIRECTORY, LONG, afterTwoEntries()]);
    directory([INTEROP_INDEX, ASCII, viewOf(bytesOf(ADOBE_RGB)).getUint32(0)]);
  } else {
    directory([ORIENTATION, SHORT, orientation]);
  }
  return tiff.subarray(0, at);
}
