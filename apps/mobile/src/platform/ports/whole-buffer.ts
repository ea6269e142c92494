import { byteCount } from "@dfs/core/util/bytes";

const KEPT_BUFFERS = 4;
const KEPT_FROM_BYTES = 256 * 1024;

/** By length. A transfer's chunks and records come in only a few. */
const kept = new Map<number, Uint8Array>();

function bufferOf(length: number): Uint8Array {
  const buffer = kept.get(length) ?? new Uint8Array(length);
  if (length < KEPT_FROM_BYTES) return buffer;
  if (!kept.has(length) && kept.size === KEPT_BUFFERS) kept.clear();
  kept.set(length, buffer);
  return buffer;
}

/**
 * The native codecs take only whole buffers, and their JavaScript allocates a new one for each
 * view. This reuses a few instead, so the result is valid only until the next call.
 */
export function asWholeBuffer(...parts: Uint8Array[]): Uint8Array {
  const [first] = parts;
  if (first && parts.length === 1 && first.length === first.buffer.byteLength) return first;
  const whole = bufferOf(byteCount(parts));
  let offset = 0;
  for (const part of parts) {
    whole.set(part, offset);
    offset += part.length;
  }
  return whole;
}
