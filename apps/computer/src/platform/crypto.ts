import nodeCrypto, { type CipherGCMTypes, type KeyObject } from "node:crypto";
import type { AppCrypto } from "@dfs/core/ports/crypto";
import { createNodeStyleCrypto } from "@dfs/core/ports/node-style-crypto";
import { byteCount } from "@dfs/core/util/bytes";
import { HashThread } from "./hash-thread";
import { countBuffer } from "./spent-buffers";

/** Smaller inputs are hashed sooner than another thread can answer. */
const THREAD_MIN_BYTES = 512 * 1024;
/** About what the main thread hashes in the time that a thread takes to start. */
const THREAD_WORTH_BYTES = 32 * 1024 * 1024;

let thread: HashThread | undefined;
let largeBytes = 0;

export function createNodeCrypto(): AppCrypto {
  const inline = createNodeStyleCrypto<KeyObject>({
    randomBytes: nodeCrypto.randomBytes,
    createHash: nodeCrypto.createHash,
    createHmac: nodeCrypto.createHmac,
    diffieHellman: nodeCrypto.diffieHellman,
    scrypt: nodeCrypto.scrypt,
    // Node's types demand a tag length for ChaCha20, though both ciphers default to 16 bytes.
    createCipheriv: (name, key, nonce) =>
      nodeCrypto.createCipheriv(name as CipherGCMTypes, key, nonce),
    createDecipheriv: (name, key, nonce) =>
      nodeCrypto.createDecipheriv(name as CipherGCMTypes, key, nonce),
    createPrivateKey: (input) =>
      nodeCrypto.createPrivateKey({ ...input, key: Buffer.from(input.key) }),
    createPublicKey: (input) =>
      nodeCrypto.createPublicKey({ ...input, key: Buffer.from(input.key) }),
  });
  return {
    ...inline,
    createCipher(suite, key) {
      const cipher = inline.createCipher(suite, key);
      return {
        seal(nonce, parts, ad) {
          countBuffer(byteCount(parts));
          return cipher.seal(nonce, parts, ad);
        },
        open(nonce, sealed, ad) {
          countBuffer(sealed.length);
          return cipher.open(nonce, sealed, ad);
        },
      };
    },
    createHasher(expectedBytes) {
      if (expectedBytes < THREAD_MIN_BYTES) return inline.createHasher(expectedBytes);
      largeBytes += expectedBytes;
      if (largeBytes >= THREAD_WORTH_BYTES) thread ??= new HashThread();
      return thread && (thread.isReady || expectedBytes >= THREAD_WORTH_BYTES)
        ? thread.createHasher()
        : inline.createHasher(expectedBytes);
    },
  };
}
