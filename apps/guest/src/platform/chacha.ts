import { TAG_BYTES } from "@dfs/core/ports/crypto";
import { chacha20poly1305 } from "@noble/ciphers/chacha.js";

export interface Sealing {
  key: Uint8Array;
  nonce: Uint8Array;
  ad?: Uint8Array;
}

/** `bytes` ends with room for the tag. */
export function sealInPlace({ key, nonce, ad }: Sealing, bytes: Uint8Array): Uint8Array {
  return chacha20poly1305(key, nonce, ad).encrypt(bytes.subarray(0, -TAG_BYTES), bytes);
}

export function openInPlace({ key, nonce, ad }: Sealing, bytes: Uint8Array): Uint8Array {
  return chacha20poly1305(key, nonce, ad).decrypt(bytes, bytes.subarray(0, -TAG_BYTES));
}
