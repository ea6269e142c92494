import type { Files } from "../ports/files";
import { viewOf } from "../util/bytes";
import { textAt } from "./byte-source";

/** The last two are photos and videos in formats that cannot be cleaned. */
export type MediaFormat =
  "jpeg" | "png" | "webp" | "gif" | "heif" | "movie" | "other-photo" | "other-video";

const HEAD_BYTES = 1024;
const STILL_BRANDS = new Set(["mif1", "mif2", "msf1", "heic", "heix", "avif", "avis"]);
const SOUND_BRANDS = new Set(["M4A ", "M4B ", "M4P "]);
const QUICKTIME_BOXES = new Set(["moov", "mdat", "wide", "free", "skip", "pnot"]);

const SIGNATURES: [MediaFormat, offset: number, signature: string][] = [
  ["jpeg", 0, "\xff\xd8\xff"],
  ["png", 0, "\x89PNG\r\n\x1a\n"],
  ["webp", 8, "WEBPVP8"],
  ["gif", 0, "GIF87a"],
  ["gif", 0, "GIF89a"],
  // TIFF, on which most RAW formats build, and the other RAW formats.
  ["other-photo", 0, "II*\0"],
  ["other-photo", 0, "MM\0*"],
  ["other-photo", 0, "II+\0"],
  ["other-photo", 0, "MM\0+"],
  ["other-photo", 0, "IIRO\x08"],
  ["other-photo", 0, "IIRS\x08"],
  ["other-photo", 0, "MMOR\0"],
  ["other-photo", 0, "IIU\0"],
  ["other-photo", 0, "FUJIFILMCCD-RAW"],
  ["other-photo", 0, "FOVb"],
  ["other-photo", 0, "\0MRM"],
  ["other-photo", 6, "HEAPCCDR"],
  ["other-photo", 4, "ftypcrx "],
  // JPEG XL, JPEG 2000 and Photoshop.
  ["other-photo", 4, "JXL \r\n"],
  ["other-photo", 4, "jP  \r\n"],
  ["other-photo", 0, "8BPS\0"],
  // Matroska and WebM, AVI, Windows Media, Flash, MPEG program streams and MXF.
  ["other-video", 0, "\x1a\x45\xdf\xa3"],
  ["other-video", 8, "AVI LIST"],
  ["other-video", 0, "\x30\x26\xb2\x75\x8e\x66"],
  ["other-video", 0, "FLV\x01"],
  ["other-video", 0, "\0\0\x01\xba"],
  ["other-video", 0, "\x06\x0e\x2b\x34\x02\x05"],
];

/** Tells a photo or video by its content. Null for anything else. */
export async function formatOf(files: Files, uri: string): Promise<MediaFormat | null> {
  const reader = await files.openReader(uri);
  try {
    return sniff(await reader.read(0, Math.min(HEAD_BYTES, reader.size)), reader.size);
  } finally {
    await reader.close();
  }
}

function sniff(head: Uint8Array, size: number): MediaFormat | null {
  const has = (at: number, signature: string) => textAt(head, at, signature.length) === signature;
  const known = SIGNATURES.find(([, at, signature]) => has(at, signature));
  if (known) return known[0];
  if (head.length < 12) return null;

  const firstBoxBytes = viewOf(head).getUint32(0);
  if (firstBoxBytes <= size && has(4, "ftyp")) {
    const brands = textAt(head.subarray(0, firstBoxBytes), 8, HEAD_BYTES).match(/.{4}/gs) ?? [];
    if (SOUND_BRANDS.has(textAt(head, 8, 4))) return null;
    return brands.some((brand) => STILL_BRANDS.has(brand)) ? "heif" : "movie";
  }
  if (firstBoxBytes <= size && QUICKTIME_BOXES.has(textAt(head, 4, 4))) return "movie";
  return isTransportStream(head, 0, 188) || isTransportStream(head, 4, 192) ? "other-video" : null;
}

function isTransportStream(head: Uint8Array, start: number, packetBytes: number): boolean {
  const isInStep = [0, 1, 2, 3, 4].every((packet) => head[start + packet * packetBytes] === 0x47);
  return isInStep && head.includes(0);
}
