import { createNodeStyleCrypto } from "@dfs/core/ports/node-style-crypto";
import { NO_BYTES } from "@dfs/core/util/bytes";
import QuickCrypto, { type KeyObject } from "react-native-quick-crypto";

export const crypto = createNodeStyleCrypto<KeyObject>({
  ...QuickCrypto,
  diffieHellman(keys) {
    // Its type also covers the form with a callback, which returns nothing.
    const secret = QuickCrypto.diffieHellman(keys);
    if (!secret) throw new Error("The keys gave no secret");
    return secret;
  },
  scrypt: (secret, salt, length, cost, done) =>
    QuickCrypto.scrypt(secret, salt, length, cost, (error, hash) => done(error, hash ?? NO_BYTES)),
});
