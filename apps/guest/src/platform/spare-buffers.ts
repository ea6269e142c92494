import { byteCount } from "@dfs/core/util/bytes";

/**
 * Buffers that travel to a worker and back, and are used again. Fresh memory for each chunk would
 * cost more, in page faults and garbage collection, than copying the chunk does.
 */
export class SpareBuffers {
  private readonly spare: ArrayBuffer[] = [];

  constructor(private readonly capacity: number) {}

  /** A buffer that is the caller's until `giveBack`. */
  take(): Uint8Array<ArrayBuffer> {
    return new Uint8Array(this.spare.pop() ?? new ArrayBuffer(this.capacity));
  }

  /**
   * The parts, joined at the start of a taken buffer. Parts that are too large, or would leave it
   * mostly empty, get a buffer of their own size.
   */
  fill(parts: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
    const size = byteCount(parts);
    const fits = size <= this.capacity && size > this.capacity / 4;
    const bytes = fits ? this.take().subarray(0, size) : new Uint8Array(size);
    let at = 0;
    for (const part of parts) {
      bytes.set(part, at);
      at += part.length;
    }
    return bytes;
  }

  /** Ignores a buffer of any other size than its own. */
  readonly giveBack = ({ buffer }: Uint8Array): void => {
    if (buffer instanceof ArrayBuffer && buffer.byteLength === this.capacity) {
      this.spare.push(buffer);
    }
  };
}
