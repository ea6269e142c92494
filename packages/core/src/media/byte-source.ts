import { Failure } from "../failure";
import { CHUNK_BYTES } from "../limits";
import type { FileReader } from "../ports/files";

export function damaged(): Failure {
  return new Failure("damaged-file");
}

export function unsupported(): Failure {
  return new Failure("unsupported-format");
}

/** One character a byte, for signatures and box types. */
export function textAt(bytes: Uint8Array, start: number, length: number): string {
  return String.fromCharCode(...bytes.subarray(start, start + length));
}

export function bytesOf(text: string): Uint8Array {
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

/** A file read through one window, so that many small reads cost few calls to the platform. */
export class ByteSource {
  readonly size: number;
  private window: Uint8Array = new Uint8Array(0);
  private windowStart = 0;

  constructor(private readonly reader: FileReader) {
    this.size = reader.size;
  }

  /** Exactly `length` bytes, which the caller must not change. */
  async read(start: number, length: number): Promise<Uint8Array> {
    return (await this.readAhead(start, length)).subarray(0, length);
  }

  /** At least `length` bytes, and whatever else is already at hand. */
  async readAhead(start: number, length: number): Promise<Uint8Array> {
    if (length < 0 || start + length > this.size) throw damaged();
    if (start < this.windowStart || start + length > this.windowStart + this.window.length) {
      const wanted = Math.min(Math.max(length, CHUNK_BYTES), this.size - start);
      this.window = await this.reader.read(start, wanted);
      this.windowStart = start;
      if (this.window.length < wanted) throw new Failure("source-changed");
    }
    return this.window.subarray(start - this.windowStart);
  }
}
