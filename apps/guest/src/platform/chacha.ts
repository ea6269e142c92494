import { TAG_BYTES } from "@dfs/core/ports/crypto";
import { chacha20, chacha20poly1305 } from "@noble/ciphers/chacha.js";

export interface Sealing {
  key: Uint8Array;
  nonce: Uint8Array;
  ad?: Uint8Array;
}

/** Where a part of a record starts. */
export interface KeystreamPlace extends Sealing {
  at: number;
}

const BLOCK_BYTES = 64;

/** `bytes` ends with room for the tag. */
export function sealInPlace({ key, nonce, ad }: Sealing, bytes: Uint8Array): Uint8Array {
  return chacha20poly1305(key, nonce, ad).encrypt(bytes.subarray(0, -TAG_BYTES), bytes);
}

export function openInPlace({ key, nonce, ad }: Sealing, bytes: Uint8Array): Uint8Array {
  return chacha20poly1305(key, nonce, ad).decrypt(bytes, bytes.subarray(0, -TAG_BYTES));
}

/** Decrypts a part of a record, whose tag cannot be checked. Block 0 makes the tag's key. */
export function openPartInPlace({ key, nonce, at }: KeystreamPlace, bytes: Uint8Array): void {
  const lead = at % BLOCK_BYTES;
  const blocks = new Uint8Array(lead + bytes.length);
  blocks.set(bytes, lead);
  bytes.set(chacha20(key, nonce, blocks, blocks, 1 + (at - lead) / BLOCK_BYTES).subarray(lead));
}
