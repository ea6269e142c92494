import { viewOf } from "../../util/bytes";
import { damaged, textAt, unsupported } from "../byte-source";
import {
  type Box,
  blank,
  blankHandlerName,
  boxesIn,
  Fields,
  findBox,
  makeBox,
  refuseOverlap,
  requireBox,
  type Span,
} from "./boxes";

/** Coded pictures and the recipes that combine them. A JPEG item could hold EXIF of its own. */
const PICTURE_ITEMS = new Set("hvc1 av01 avc1 vvc1 lhv1 grid iovl iden tmap".split(" "));
const KEPT_PROPERTIES = new Set(
  "hvcC av1C avcC vvcC lhvC ispe pixi pasp colr clap irot imir iscl auxC rloc lsel a1op a1lx oinf tols clli mdcv cclv amve".split(
    " ",
  ),
);

type Ids = ReadonlySet<number>;

/** Rebuilds the `meta` box of a HEIF or AVIF file with its pictures only. It never grows. */
export function cleanStill(meta: Box): { bytes: Uint8Array; spans: Span[] } {
  const boxes = boxesIn(meta.body.subarray(4));
  const info = keepPictureEntries(requireBox(boxes, "iinf"));
  const { kept } = info;
  const primary = new Fields(requireBox(boxes, "pitm").body);
  if (!kept.has(primary.number(primary.version() === 0 ? 2 : 4))) throw unsupported();
  const locations = keepLocations(requireBox(boxes, "iloc"), kept);

  const rebuild = (box: Box): Uint8Array[] => {
    switch (box.type) {
      case "hdlr":
        blankHandlerName(box);
        return [box.whole];
      case "pitm":
      case "dinf":
      case "grpl":
        return [box.whole];
      case "iinf":
        return [info.bytes];
      case "iloc":
        return [locations.bytes];
      case "iref":
        return [keepReferences(box, kept)];
      case "iprp":
        return [keepProperties(box, kept)];
      case "idat":
        return [keepInlineData(box, locations.inline)];
      default:
        return [];
    }
  };
  if (locations.inline.length > 0 && !findBox(boxes, "idat")) throw damaged();
  const bytes = makeBox("meta", [meta.body.subarray(0, 4), ...boxes.flatMap(rebuild)]);
  return { bytes, spans: locations.inFile };
}

/** A box whose `head` ends with the number of its entries, in `countBytes` bytes. */
function listBox(type: string, head: Uint8Array, countBytes: number, entries: Uint8Array[]) {
  const counted = Uint8Array.from(head);
  if (countBytes === 2) viewOf(counted).setUint16(head.length - 2, entries.length);
  else viewOf(counted).setUint32(head.length - 4, entries.length);
  return makeBox(type, [counted, ...entries]);
}

function keepPictureEntries({ body }: Box): { bytes: Uint8Array; kept: Ids } {
  const fields = new Fields(body);
  const countBytes = fields.version() === 0 ? 2 : 4;
  fields.skip(countBytes);
  const kept = new Set<number>();
  const seen = new Set<number>();
  const entries: Uint8Array[] = [];
  for (const entry of boxesIn(body.subarray(fields.at))) {
    const item = new Fields(entry.body);
    const version = item.version();
    if (entry.type !== "infe" || version < 2) throw unsupported();
    const id = item.number(version === 2 ? 2 : 4);
    if (seen.has(id)) throw damaged();
    seen.add(id);
    if (!PICTURE_ITEMS.has(textAt(entry.body, item.skip(2).at, 4))) continue;
    kept.add(id);
    entry.body.fill(0, item.at + 4); // The item's name.
    entries.push(entry.whole);
  }
  return { bytes: listBox("iinf", body.subarray(0, fields.at), countBytes, entries), kept };
}

function keepLocations({ body }: Box, kept: Ids) {
  const fields = new Fields(body);
  const version = fields.version();
  const sizes = fields.number(2);
  const [offsetBytes, lengthBytes, baseBytes] = [sizes >> 12, (sizes >> 8) & 15, (sizes >> 4) & 15];
  const indexBytes = version > 0 ? sizes & 15 : 0;
  const idBytes = version < 2 ? 2 : 4;
  const count = fields.number(idBytes);
  const head = body.subarray(0, fields.at);
  if (lengthBytes === 0) throw unsupported();

  const entries: Uint8Array[] = [];
  const inFile: Span[] = [];
  const inline: Span[] = [];
  const dropped: Span[] = [];
  const seen = new Set<number>();
  for (let index = 0; index < count; index++) {
    const entryStart = fields.at;
    const id = fields.number(idBytes);
    if (seen.has(id)) throw damaged();
    seen.add(id);
    const isKept = kept.has(id);
    const method = version > 0 ? fields.number(2) & 15 : 0;
    const isElsewhere = fields.number(2) !== 0;
    const base = fields.number(baseBytes);
    for (let extents = fields.number(2); extents > 0; extents--) {
      const start = base + fields.skip(indexBytes).number(offsetBytes);
      const length = fields.number(lengthBytes);
      if (!isKept) {
        if (method === 0 && length > 0) dropped.push({ start, end: start + length });
        continue;
      }
      if (isElsewhere || method > 1 || length === 0) throw unsupported();
      (method === 0 ? inFile : inline).push({ start, end: start + length });
    }
    if (isKept) entries.push(body.subarray(entryStart, fields.at));
  }
  refuseOverlap(inFile, dropped);
  return { bytes: listBox("iloc", head, idBytes, entries), inFile, inline };
}

function keepReferences({ body }: Box, kept: Ids): Uint8Array {
  const idBytes = new Fields(body).version() === 0 ? 2 : 4;
  const references = boxesIn(body.subarray(4)).filter((reference) => {
    const fields = new Fields(reference.body);
    if (!kept.has(fields.number(idBytes))) return false;
    for (let count = fields.number(2); count > 0; count--) {
      if (!kept.has(fields.number(idBytes))) throw unsupported();
    }
    return true;
  });
  return makeBox("iref", [body.subarray(0, 4), ...references.map(({ whole }) => whole)]);
}

/** Properties are named by position, so unwanted ones are blanked rather than removed. */
function keepProperties({ body }: Box, kept: Ids): Uint8Array {
  const boxes = boxesIn(body);
  const container = requireBox(boxes, "ipco");
  const blanked = new Set<number>();
  for (const [index, property] of boxesIn(container.body).entries()) {
    if (KEPT_PROPERTIES.has(property.type)) continue;
    blank(property);
    blanked.add(index + 1);
  }
  const associations = boxes
    .filter((box) => box.type === "ipma")
    .map((box) => keepAssociations(box, kept, blanked));
  return makeBox("iprp", [container.whole, ...associations]);
}

function keepAssociations({ body }: Box, kept: Ids, blanked: Ids): Uint8Array {
  const fields = new Fields(body);
  const idBytes = fields.version() === 0 ? 2 : 4;
  const linkBytes = (body[3] ?? 0) & 1 ? 2 : 1;
  const essential = 1 << (8 * linkBytes - 1);
  const entries: Uint8Array[] = [];
  for (let count = fields.number(4); count > 0; count--) {
    const entryStart = fields.at;
    const isKept = kept.has(fields.number(idBytes));
    for (let links = fields.number(1); links > 0; links--) {
      const link = fields.number(linkBytes);
      if (isKept && link & essential && blanked.has(link ^ essential)) throw unsupported();
    }
    if (isKept) entries.push(body.subarray(entryStart, fields.at));
  }
  return listBox("ipma", body.subarray(0, 8), 4, entries);
}

function keepInlineData({ body }: Box, spans: Span[]): Uint8Array {
  const data = new Uint8Array(body.length);
  for (const { start, end } of spans) {
    if (end > body.length) throw damaged();
    data.set(body.subarray(start, end), start);
  }
  return makeBox("idat", [data]);
}
