import { damaged, unsupported } from "../byte-source";
import {
  type Box,
  blank,
  blankHandlerName,
  boxesIn,
  findBox,
  handlerType,
  refuseOverlap,
  requireBox,
  type Span,
} from "./boxes";
import { sampleSpans } from "./samples";

const PICTURE_TRACKS = new Set(["vide", "pict", "auxv"]);
/** Links between picture or sound tracks. Others point at tracks that are taken out. */
const KEPT_REFERENCES = new Set(["auxl", "vdep", "vplx", "scal", "sbas", "fall", "thmb", "prem"]);

const words = (list: string) => new Set(list.split(" "));

/** For each container, the boxes that playback needs. */
const NEEDED = new Map([
  ["moov", words("mvhd trak mvex")],
  ["trak", words("tkhd edts mdia tapt tref")],
  ["edts", words("elst")],
  ["mdia", words("mdhd hdlr minf elng")],
  ["minf", words("vmhd smhd hdlr dinf stbl")],
  ["stbl", words("stsd stts ctts cslg stss stps sdtp stsc stsz stco co64 sgpd sbgp")],
  ["mvex", words("mehd trex")],
  ["moof", words("mfhd traf")],
  ["traf", words("tfhd tfdt trun sdtp sgpd sbgp")],
]);

export interface Movie {
  /** The samples of its picture and sound tracks. */
  spans: Span[];
  /** The first chunk of each picture track. */
  firstFrames: Span[];
  /** Its samples are listed in `moof` boxes along the file. */
  isFragmented: boolean;
}

/**
 * Cleans a `moov` box in place. Only picture and sound tracks stay, since cameras write
 * locations into metadata, text and subtitle tracks alike.
 */
export function cleanMovie(moov: Box): Movie {
  const boxes = boxesIn(moov.body);
  if (findBox(boxes, "cmov")) throw unsupported();
  const isFragmented = findBox(boxes, "mvex") !== undefined;
  const spans: Span[][] = [];
  const dropped: Span[][] = [];
  const firstFrames: Span[] = [];
  for (const track of boxes.filter((box) => box.type === "trak")) {
    const parts = boxesIn(track.body);
    const handler = handlerType(requireBox(parts, "mdia", "hdlr"));
    const isPicture = PICTURE_TRACKS.has(handler);
    const table = boxesIn(requireBox(parts, "mdia", "minf", "stbl").body);
    const samples = sampleSpans(table, handler === "soun");
    if (!isPicture && handler !== "soun") {
      if (isFragmented) throw unsupported();
      dropped.push(samples);
      blank(track);
      continue;
    }
    spans.push(samples);
    if (isPicture) firstFrames.push(...samples.slice(0, 1));
    cleanDescriptions(requireBox(table, "stsd"), isPicture);
  }
  if (spans.length === 0) throw damaged();
  refuseOverlap(spans.flat(), dropped.flat());
  keepNeeded(moov);
  return { spans: spans.flat(), firstFrames, isFragmented };
}

/** Blanks whatever playback does not need inside a `moov` or `moof` box. */
export function keepNeeded(container: Box): void {
  const needed = NEEDED.get(container.type);
  if (!needed) return;
  for (const box of boxesIn(container.body)) {
    if (!needed.has(box.type)) blank(box);
    else if (box.type === "hdlr") blankHandlerName(box);
    else if (["mvhd", "tkhd", "mdhd"].includes(box.type)) blankDates(box);
    else if (box.type !== "tref") keepNeeded(box);
    else if (boxesIn(box.body).some(({ type }) => !KEPT_REFERENCES.has(type))) blank(box);
  }
}

function blankDates({ body }: Box): void {
  body.fill(0, 4, body[0] === 1 ? 20 : 12);
}

/** A sample description names its vendor and, for pictures, the encoder. */
function cleanDescriptions(descriptions: Box, isPicture: boolean): void {
  for (const { type, body } of boxesIn(descriptions.body.subarray(8))) {
    if (["encv", "enca", "drmi", "drms"].includes(type)) throw unsupported();
    body.fill(0, 12, 16);
    if (!isPicture) continue;
    body.fill(0, 42, 74);
    for (const box of boxesIn(body.subarray(78))) {
      if (["uuid", "udta", "meta"].includes(box.type)) blank(box);
    }
  }
}
