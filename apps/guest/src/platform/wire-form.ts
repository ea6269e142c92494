import type { Awaitable } from "@dfs/core/ports/crypto";
import type { KeystreamPlace, Sealing } from "./chacha";
import { fillsRecord, RECORD_BYTES } from "./record-buffers";
import { SpareBuffers } from "./spare-buffers";

const sealedBuffers = new SpareBuffers(RECORD_BYTES);
/** How each opened record crossed the network, by the buffer that it starts. */
const wireForms = new WeakMap<ArrayBufferLike, Sealing & { sealed: Uint8Array }>();

/** Done with `record` when it returns its promise. */
export async function keepWireForm(
  sealing: Sealing,
  record: Uint8Array,
  opening: Awaitable<Uint8Array>,
): Promise<Uint8Array> {
  const sealed = sealedBuffers.fill([record]);
  const opened = await opening;
  wireForms.set(opened.buffer, { ...sealing, sealed });
  return opened;
}

/** Copies the encrypted bytes that a part of an opened record came as. Once for each part. */
export function copyWireForm(part: Uint8Array, target: Uint8Array): KeystreamPlace | undefined {
  const wireForm = wireForms.get(part.buffer);
  if (!wireForm) return undefined;
  const { key, nonce, sealed } = wireForm;
  const at = part.byteOffset;
  target.set(sealed.subarray(at, at + part.length));
  if (fillsRecord(part)) sealedBuffers.giveBack(sealed);
  return { key, nonce, at };
}
