import { type ByteSource, bytesOf, damaged, textAt, unsupported } from "../byte-source";
import { Recipe } from "../recipe";
import { boxesIn, boxHeader, HEADER_BYTES, readHeader, requireBox, type Span } from "./boxes";
import { cleanMovie, keepNeeded, type Movie } from "./movie";
import { cleanStill } from "./still";

/** The index of a day-long recording is smaller. */
const MAX_INDEX_BYTES = 128 * 1024 * 1024;
const MAX_TOP_BOXES = 1_000_000;
const FRAGMENT_INDEXES = new Set(["styp", "sidx", "ssix", "mfra"]);
/** Other brands name the camera's maker. */
const NEUTRAL_BRAND =
  /^(qt {2}|iso.|mp4.|av..|3g..|M4. |dash|cmf.|dby1|he..|hvc1|m[is]f.|miaf|M[iA]..|tmap|\0{4})$/;
/** Marks the camera and location data that camcorders put inside H.264 frames. */
const CAMCORDER_MARK = "\x8c\xd6\x08\x00\x20\x0c\x9a\x66MDPM";

interface TopBox extends Span {
  type: string;
  bodyStart: number;
}

/**
 * Cleans MP4, QuickTime, HEIF and AVIF without moving anything that their indexes point at.
 * Every byte that is neither a needed box nor a picture or sound sample becomes zero.
 */
export async function cleanIsoFile(source: ByteSource, isStill: boolean): Promise<Recipe> {
  const boxes = await listTopBoxes(source);
  const load = async ({ type, start, end }: TopBox) => {
    if (end - start > MAX_INDEX_BYTES) throw unsupported();
    return requireBox(boxesIn(new Uint8Array(await source.read(start, end - start))), type);
  };
  const cleaned = new Map<TopBox, Uint8Array>();
  const first = (type: string) => boxes.find((box) => box.type === type);
  const [brands, meta, moov] = [first("ftyp"), isStill ? first("meta") : undefined, first("moov")];
  if (!meta && !moov) throw damaged();

  let spans: Span[] = [];
  let movie: Movie | undefined;
  if (brands) cleaned.set(brands, neutralBrands((await load(brands)).whole));
  if (meta) {
    const still = cleanStill(await load(meta));
    cleaned.set(meta, still.bytes);
    spans = still.spans;
  }
  if (moov) {
    const box = await load(moov);
    movie = cleanMovie(box);
    cleaned.set(moov, box.whole);
    spans = spans.concat(movie.spans);
    for (const frame of movie.firstFrames) await refuseDataInFrames(source, frame);
  }
  if (movie?.isFragmented) {
    if (boxes.at(-1)?.end !== source.size) throw damaged();
    for (const [index, box] of boxes.entries()) {
      if (box.type === "moof") {
        const fragment = await load(box);
        keepNeeded(fragment);
        cleaned.set(box, fragment.whole);
      } else if (FRAGMENT_INDEXES.has(box.type)) {
        cleaned.set(box, (await load(box)).whole);
      } else if (box.type === "mdat" && boxes[index - 1]?.type === "moof") {
        spans.push({ start: box.bodyStart, end: box.end });
      }
    }
  }
  return assemble(boxes, cleaned, spans);
}

/** Stops at a trailer that is not a box, as some cameras append. */
async function listTopBoxes(source: ByteSource): Promise<TopBox[]> {
  const boxes: TopBox[] = [];
  for (let start = 0; start < source.size; ) {
    const room = source.size - start;
    const header = readHeader(await source.read(start, Math.min(16, room)), room);
    if (!header) break;
    if (boxes.length === MAX_TOP_BOXES) throw unsupported();
    const end = start + header.size;
    boxes.push({ type: header.type, start, bodyStart: start + header.headerBytes, end });
    start = end;
  }
  return boxes;
}

function neutralBrands(box: Uint8Array): Uint8Array {
  const versionAt = HEADER_BYTES + 4;
  for (let at = HEADER_BYTES; at + 4 <= box.length; at += 4) {
    if (at !== versionAt && !NEUTRAL_BRAND.test(textAt(box, at, 4))) box.set(bytesOf("isom"), at);
  }
  return box;
}

/** Frames are copied unread, so kinds that are known to carry metadata cannot be called clean. */
async function refuseDataInFrames(source: ByteSource, { start, end }: Span): Promise<void> {
  const head = textAt(await source.read(start, Math.min(end - start, 4096)), 0, 4096);
  const isStillFormat = head.startsWith("\xff\xd8\xff") || head.startsWith("\x89PNG");
  if (isStillFormat || head.includes(CAMCORDER_MARK)) throw unsupported();
}

function assemble(boxes: TopBox[], cleaned: Map<TopBox, Uint8Array>, spans: Span[]): Recipe {
  const recipe = new Recipe();
  const padUpTo = (offset: number) => {
    if (offset === recipe.size) return;
    if (offset - recipe.size < HEADER_BYTES) throw damaged();
    recipe.add(boxHeader("free", offset - recipe.size));
    recipe.zeroUpTo(offset);
  };
  spans.sort((a, b) => a.start - b.start);
  let next = 0;
  for (const box of boxes) {
    const bytes = cleaned.get(box);
    if (bytes) {
      padUpTo(box.start);
      recipe.add(bytes);
    } else if (box.type === "mdat" && (spans[next]?.start ?? Infinity) < box.end) {
      padUpTo(box.start);
      recipe.copy(box.start, box.bodyStart);
      for (let span = spans[next]; span && span.start < box.end; span = spans[++next]) {
        if (span.start < box.bodyStart || span.end > box.end) throw damaged();
        recipe.zeroUpTo(span.start);
        if (span.end > recipe.size) recipe.copy(recipe.size, span.end);
      }
      recipe.zeroUpTo(box.end);
    }
  }
  if (spans.length === 0 || next < spans.length) throw damaged();
  return recipe;
}
