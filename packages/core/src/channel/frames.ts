import { Failure } from "../failure";
import { byteCount, NO_BYTES, viewOf } from "../util/bytes";

const HEADER_BYTES = 8;

/** The most that a peer may send at once before it is admitted. */
const SMALL_FRAME_BYTES = 16 * 1024;
/** After this many small frames in a row the large buffer goes: a host has one for each member. */
const QUIET_FRAMES = 4;

/**
 * The length stands twice, once inverted: a damaged length would otherwise leave the reader
 * waiting for bytes that never come. The first byte is always 0, which no HTTP request has.
 */
export function framed(parts: readonly Uint8Array[]): Uint8Array[] {
  const header = new Uint8Array(HEADER_BYTES);
  const length = byteCount(parts);
  viewOf(header).setUint32(0, length);
  viewOf(header).setUint32(4, ~length);
  return [header, ...parts];
}

/** Cuts a byte stream into frames. A frame's bytes are valid only during `onFrame`. */
export class FrameReader {
  maxBytes = SMALL_FRAME_BYTES;
  private readonly header = new Uint8Array(HEADER_BYTES);
  private body = NO_BYTES;
  private bodyLength: number | undefined;
  private filled = 0;
  private smallFrames = 0;

  constructor(public onFrame: (frame: Uint8Array) => void) {}

  push(bytes: Uint8Array): void {
    let offset = 0;
    while (offset < bytes.length) {
      const length = this.bodyLength ?? HEADER_BYTES;
      const piece = bytes.subarray(offset, offset + length - this.filled);
      offset += piece.length;
      if (this.bodyLength !== undefined && piece.length === length) {
        this.finish(piece);
        continue;
      }
      const target = this.bodyLength === undefined ? this.header : this.bodyFor(length);
      target.set(piece, this.filled);
      this.filled += piece.length;
      if (this.filled < length) return;
      if (this.bodyLength === undefined) this.begin();
      else this.finish(this.body.subarray(0, length));
    }
  }

  private bodyFor(length: number): Uint8Array {
    // The slack lets the next record, a few bytes longer, use the same buffer.
    if (this.body.length < length) this.body = new Uint8Array(length + (length >> 4));
    return this.body;
  }

  private begin(): void {
    const header = viewOf(this.header);
    const length = header.getUint32(0);
    if (length !== ~header.getUint32(4) >>> 0) throw new Failure("bad-record", "damaged length");
    if (length === 0 || length > this.maxBytes) throw new Failure("bad-record", `${length} bytes`);
    this.smallFrames = length > SMALL_FRAME_BYTES ? 0 : this.smallFrames + 1;
    if (this.smallFrames === QUIET_FRAMES) this.body = NO_BYTES;
    this.bodyLength = length;
    this.filled = 0;
  }

  private finish(frame: Uint8Array): void {
    this.bodyLength = undefined;
    this.filled = 0;
    this.onFrame(frame);
  }
}
