import { Failure } from "@dfs/core/failure";
import { CHUNK_BYTES } from "@dfs/core/limits";
import { type Cipher, type Crypto, type Hasher, TAG_BYTES } from "@dfs/core/ports/crypto";
import { x25519 } from "@noble/curves/ed25519.js";
import { hmac } from "@noble/hashes/hmac.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { randomBytes } from "@noble/hashes/utils.js";
import { openInPlace, sealInPlace } from "./chacha";
import { handOver } from "./hand-over";
import { recordBuffers } from "./record-buffers";
import { createScriptHasher } from "./script-hasher";
import { SpareBuffers } from "./spare-buffers";
import { keepWireForm } from "./wire-form";
import { createWorkerPool } from "./workers";

/** Below this, the trip to a worker costs more than the work. */
const WORKER_BYTES = 32 * 1024;
/** Chunks that may wait for the hash worker, so that it never idles between two. */
const HASHES_AHEAD = 8;
const TAG_ROOM = new Uint8Array(TAG_BYTES);

const nextCipherWorker = createWorkerPool(2);
const nextHashWorker = createWorkerPool(2);
const chunkBuffers = new SpareBuffers(CHUNK_BYTES);
let hasherCount = 0;

function createChaCha(key: Uint8Array): Cipher {
  return {
    async seal(nonce, parts, ad) {
      const bytes = recordBuffers.fill([...parts, TAG_ROOM]);
      return bytes.length < WORKER_BYTES
        ? [sealInPlace({ key, nonce, ad }, bytes)]
        : [await nextCipherWorker().seal({ key, nonce, ad }, handOver(bytes))];
    },
    open(nonce, sealed, ad) {
      const bytes = recordBuffers.fill([sealed]);
      const opening =
        bytes.length < WORKER_BYTES
          ? openInPlace({ key, nonce, ad }, bytes)
          : nextCipherWorker().open({ key, nonce, ad }, handOver(bytes));
      return keepWireForm({ key, nonce }, sealed, opening);
    },
  };
}

function createWorkerHasher(): Hasher {
  const worker = nextHashWorker();
  const id = hasherCount++;
  const waiting: Promise<void>[] = [];
  return {
    update(bytes) {
      const copy = handOver(chunkBuffers.fill([bytes]));
      waiting.push(worker.hash(id, copy).then(chunkBuffers.giveBack));
      return waiting.length > HASHES_AHEAD ? waiting.shift() : undefined;
    },
    digest: () => Promise.all(waiting).then(() => worker.digest(id)),
    dispose: () => void worker.digest(id),
  };
}

/** A page at a LAN address has no `crypto.subtle`. */
export const browserCrypto: Crypto = {
  randomBytes,
  publicKey: (privateKey) => x25519.getPublicKey(privateKey),
  agree: (privateKey, publicKey) => x25519.getSharedSecret(privateKey, publicKey),
  sha256,
  hmacSha256: (key, bytes) => hmac(sha256, key, bytes),
  createCipher(suite, key) {
    if (suite !== "ChaChaPoly") throw new Failure("unexpected", `no ${suite} in a browser`);
    return createChaCha(key.slice());
  },
  createHasher: (size) => (size < WORKER_BYTES ? createScriptHasher() : createWorkerHasher()),
};
