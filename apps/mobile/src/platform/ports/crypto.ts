import { createNodeStyleCrypto } from "@dfs/core/ports/node-style-crypto";
import { NO_BYTES } from "@dfs/core/util/bytes";
import QuickCrypto, { type KeyObject } from "react-native-quick-crypto";
import { asWholeBuffer } from "./whole-buffer";

/** Received bytes are always a part of a record. */
function withWholeBuffers<Target extends { update(bytes: Uint8Array): unknown }>(target: Target) {
  const update = target.update.bind(target);
  target.update = (bytes) => update(asWholeBuffer(bytes));
  return target;
}

export const crypto = createNodeStyleCrypto<KeyObject>({
  ...QuickCrypto,
  createHash: (algorithm) => withWholeBuffers(QuickCrypto.createHash(algorithm)),
  createDecipheriv: (...args) => withWholeBuffers(QuickCrypto.createDecipheriv(...args)),
  diffieHellman(keys) {
    // Its type also covers the form with a callback, which returns nothing.
    const secret = QuickCrypto.diffieHellman(keys);
    if (!secret) throw new Error("The keys gave no secret");
    return secret;
  },
  scrypt: (secret, salt, length, cost, done) =>
    QuickCrypto.scrypt(secret, salt, length, cost, (error, hash) => done(error, hash ?? NO_BYTES)),
});
