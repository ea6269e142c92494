/**
 * Buffers that travel to a worker and back, and are used again. Fresh memory for each chunk would
 * cost more, in page faults and garbage collection, than copying the chunk does.
 */
export class SpareBuffers {
  private readonly spare: ArrayBufferLike[] = [];

  constructor(private readonly capacity: number) {}

  /** The parts, joined at the start of a buffer that is the caller's until `giveBack`. */
  fill(parts: readonly Uint8Array[]): Uint8Array {
    const bytes = new Uint8Array(this.spare.pop() ?? new ArrayBuffer(this.capacity));
    let length = 0;
    for (const part of parts) {
      bytes.set(part, length);
      length += part.length;
    }
    return bytes.subarray(0, length);
  }

  readonly giveBack = (bytes: Uint8Array): void => void this.spare.push(bytes.buffer);
}
