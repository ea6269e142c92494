import { hex } from "@scure/base";
import { concatBytes } from "../util/bytes";
import { type AppCrypto, type Cipher, type Suite, TAG_BYTES } from "./crypto";

interface Digester {
  update(bytes: Uint8Array): unknown;
  digest(): Uint8Array;
  digest(encoding: "hex"): string;
}

interface Aead {
  setAAD(bytes: Uint8Array): unknown;
  update(bytes: Uint8Array): Uint8Array;
  final(): Uint8Array;
}

type CreateAead<Extra> = (algorithm: string, key: Uint8Array, nonce: Uint8Array) => Aead & Extra;

/** The part of `node:crypto` that react-native-quick-crypto has too. */
export interface NodeStyleCrypto<Key> {
  randomBytes(length: number): Uint8Array;
  createHash(algorithm: "sha256"): Digester;
  createHmac(algorithm: "sha256", key: Uint8Array): Digester;
  createCipheriv: CreateAead<{ getAuthTag(): Uint8Array }>;
  createDecipheriv: CreateAead<{ setAuthTag(tag: Uint8Array): unknown }>;
  createPrivateKey(input: { key: Uint8Array; format: "der"; type: "pkcs8" }): Key;
  createPublicKey(input: { key: Uint8Array; format: "der"; type: "spki" }): Key;
  diffieHellman(keys: { privateKey: Key; publicKey: Key }): Uint8Array;
  scrypt(
    secret: Uint8Array,
    salt: Uint8Array,
    length: number,
    options: { N: number; r: number; p: number; maxmem: number },
    done: (error: Error | null, hash: Uint8Array) => void,
  ): void;
}

const ALGORITHMS: Record<Suite, string> = {
  AESGCM: "aes-256-gcm",
  ChaChaPoly: "chacha20-poly1305",
};
// The DER headers of raw X25519 keys (RFC 8410), and the curve's base point (RFC 7748).
const PKCS8_HEADER = hex.decode("302e020100300506032b656e04220420");
const SPKI_HEADER = hex.decode("302a300506032b656e032100");
const BASE_POINT = hex.decode("09".padEnd(64, "0"));

export function createNodeStyleCrypto<Key>(lib: NodeStyleCrypto<Key>): AppCrypto {
  const digestOf = (digester: Digester, bytes: Uint8Array) => {
    digester.update(bytes);
    return digester.digest();
  };

  // Importing a key costs more than using it, and each is used several times.
  const imported = new WeakMap<Uint8Array, Key>();
  const importPrivate = (raw: Uint8Array) => {
    const der = () => concatBytes([PKCS8_HEADER, raw]);
    const key =
      imported.get(raw) ?? lib.createPrivateKey({ key: der(), format: "der", type: "pkcs8" });
    imported.set(raw, key);
    return key;
  };

  const agree = (privateKey: Uint8Array, publicKey: Uint8Array) =>
    lib.diffieHellman({
      privateKey: importPrivate(privateKey),
      publicKey: lib.createPublicKey({
        key: concatBytes([SPKI_HEADER, publicKey]),
        format: "der",
        type: "spki",
      }),
    });

  const createCipher = (suite: Suite, key: Uint8Array): Cipher => ({
    seal(nonce, parts, ad) {
      const cipher = lib.createCipheriv(ALGORITHMS[suite], key, nonce);
      if (ad) cipher.setAAD(ad);
      const sealed = parts.map((part) => cipher.update(part));
      cipher.final();
      return [...sealed, cipher.getAuthTag()];
    },
    open(nonce, sealed, ad) {
      if (sealed.length < TAG_BYTES) throw new Error("The tag is missing");
      const decipher = lib.createDecipheriv(ALGORITHMS[suite], key, nonce);
      if (ad) decipher.setAAD(ad);
      decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
      const plain = decipher.update(sealed.subarray(0, -TAG_BYTES));
      decipher.final();
      return plain;
    },
  });

  return {
    randomBytes: (length) => lib.randomBytes(length),
    publicKey: (privateKey) => agree(privateKey, BASE_POINT),
    agree,
    sha256: (bytes) => digestOf(lib.createHash("sha256"), bytes),
    hmacSha256: (key, bytes) => digestOf(lib.createHmac("sha256", key), bytes),
    createCipher,
    createHasher() {
      const hash = lib.createHash("sha256");
      return {
        update: (bytes) => void hash.update(bytes),
        digest: () => hash.digest("hex"),
        dispose() {},
      };
    },
    scrypt: (secret, salt, cost) =>
      new Promise((resolve, reject) => {
        const maxmem = 256 * cost.N * cost.r;
        lib.scrypt(secret, salt, 32, { ...cost, maxmem }, (error, hash) =>
          error ? reject(error) : resolve(hash),
        );
      }),
  };
}
