/** Native code always hands over a whole buffer. Node's small ones share a pool. */
export function ownBuffer(bytes: Uint8Array): ArrayBufferLike {
  return bytes.length === bytes.buffer.byteLength ? bytes.buffer : new Uint8Array(bytes).buffer;
}

/** Native code takes nothing else, not even a view. */
export function readBuffer(buffer: unknown): Buffer {
  if (!(buffer instanceof ArrayBuffer)) throw new Error("The argument must be an ArrayBuffer");
  return Buffer.from(buffer);
}
