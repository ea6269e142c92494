import crypto, { type KeyObject } from "node:crypto";
import type { AppCrypto } from "../ports/crypto";
import { createNodeStyleCrypto, type NodeStyleCrypto } from "../ports/node-style-crypto";

// Node's overloads name each algorithm, which the shared shape cannot.
export const testCrypto = createNodeStyleCrypto(crypto as unknown as NodeStyleCrypto<KeyObject>);

/** Bytes that look random and repeat for a seed. */
export function seededBytes(seed: string | number): (length: number) => Uint8Array {
  const key = crypto.createHash("sha256").update(String(seed)).digest();
  const stream = crypto.createCipheriv("aes-256-ctr", key, new Uint8Array(16));
  return (length) => new Uint8Array(stream.update(new Uint8Array(length)));
}

export function seededCrypto(seed: string | number): AppCrypto {
  return { ...testCrypto, randomBytes: seededBytes(seed) };
}
