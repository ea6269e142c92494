import { byteCount, concatBytes, viewOf } from "../../util/bytes";
import { bytesOf, damaged, textAt } from "../byte-source";

/** A box in memory. Both arrays are views, so changing them changes what they were read from. */
export interface Box {
  type: string;
  whole: Uint8Array;
  body: Uint8Array;
}

export interface Span {
  start: number;
  end: number;
}

export const HEADER_BYTES = 8;

/** Reads big-endian fields in order. Running past the end means a damaged file. */
export class Fields {
  private readonly view: DataView;

  constructor(
    bytes: Uint8Array,
    public at = 0,
  ) {
    this.view = viewOf(bytes);
  }

  number(size: number): number {
    const { view, at } = this;
    this.skip(size);
    if (size === 4) return view.getUint32(at);
    if (size === 8) return view.getUint32(at) * 2 ** 32 + view.getUint32(at + 4);
    if (size === 2) return view.getUint16(at);
    if (size === 1) return view.getUint8(at);
    if (size === 0) return 0;
    throw damaged();
  }

  skip(size: number): this {
    this.at += size;
    if (this.at > this.view.byteLength) throw damaged();
    return this;
  }

  /** The first field of a "full" box. Its flags are skipped. */
  version(): number {
    return this.number(4) >>> 24;
  }
}

/** Null unless `bytes` start with a box that fits in `room`. */
export function readHeader(bytes: Uint8Array, room: number) {
  if (bytes.length < HEADER_BYTES) return null;
  const declared = viewOf(bytes).getUint32(0);
  const headerBytes = declared === 1 ? 16 : HEADER_BYTES;
  if (bytes.length < headerBytes) return null;
  const size = declared === 1 ? new Fields(bytes, HEADER_BYTES).number(8) : declared || room;
  return size < headerBytes || size > room
    ? null
    : { type: textAt(bytes, 4, 4), size, headerBytes };
}

export function boxesIn(bytes: Uint8Array): Box[] {
  const boxes: Box[] = [];
  // QuickTime may end a list with four zero bytes.
  for (let at = 0; bytes.length - at >= HEADER_BYTES; ) {
    const header = readHeader(bytes.subarray(at), bytes.length - at);
    if (!header) throw damaged();
    const whole = bytes.subarray(at, at + header.size);
    boxes.push({ type: header.type, whole, body: whole.subarray(header.headerBytes) });
    at += header.size;
  }
  return boxes;
}

/** A wrong size or offset could otherwise pass metadata off as part of a picture. */
export function refuseOverlap(kept: Span[], dropped: Span[]): void {
  const reach = { kept: 0, dropped: 0 };
  const all = [
    ...kept.map((span) => ({ ...span, side: "kept", other: "dropped" }) as const),
    ...dropped.map((span) => ({ ...span, side: "dropped", other: "kept" }) as const),
  ];
  for (const { start, end, side, other } of all.sort((a, b) => a.start - b.start)) {
    if (start < reach[other]) throw damaged();
    reach[side] = Math.max(reach[side], end);
  }
}

export function findBox(boxes: Box[], type: string): Box | undefined {
  return boxes.find((box) => box.type === type);
}

export function requireBox(boxes: Box[], ...[type, ...deeper]: [string, ...string[]]): Box {
  let box = findBox(boxes, type);
  for (const next of deeper) box = box && findBox(boxesIn(box.body), next);
  if (!box) throw damaged();
  return box;
}

export function boxHeader(type: string, size: number): Uint8Array {
  const isLong = size >= 2 ** 32;
  const header = new Uint8Array(isLong ? 16 : HEADER_BYTES);
  const view = viewOf(header);
  view.setUint32(0, isLong ? 1 : size);
  header.set(bytesOf(type), 4);
  if (isLong) {
    view.setUint32(8, Math.floor(size / 2 ** 32));
    view.setUint32(12, size % 2 ** 32);
  }
  return header;
}

export function makeBox(type: string, parts: Uint8Array[]): Uint8Array {
  return concatBytes([boxHeader(type, HEADER_BYTES + byteCount(parts)), ...parts]);
}

/** Turns a box into padding of the same size, so that no offset in the file moves. */
export function blank(box: Box): void {
  box.whole.fill(0).set(boxHeader("free", box.whole.length));
}

export function handlerType(handler: Box): string {
  return textAt(handler.body, 8, 4);
}

/** After its type, a handler names the maker and the program. */
export function blankHandlerName(handler: Box): void {
  handler.body.fill(0, 12);
}
