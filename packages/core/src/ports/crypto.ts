export type Awaitable<T> = T | Promise<T>;

/** Named as in Noise. Apps use AES-GCM; browsers, which have no fast AES, use ChaCha. */
export type Suite = "AESGCM" | "ChaChaPoly";

export const TAG_BYTES = 16;

/**
 * Both calls are done with their input when they return, even if the result is a promise, and
 * several may be under way at once.
 */
export interface Cipher {
  /** Returns the ciphertext of the joined parts and then its tag, in any number of pieces. */
  seal(nonce: Uint8Array, parts: readonly Uint8Array[], ad?: Uint8Array): Awaitable<Uint8Array[]>;
  /** Fails if the tag, the last 16 bytes, does not match. */
  open(nonce: Uint8Array, sealed: Uint8Array, ad?: Uint8Array): Awaitable<Uint8Array>;
}

/** A streaming SHA-256, which may run on another thread. */
export interface Hasher {
  /** Wait for the result before the next call. The bytes stay the caller's, unchanged. */
  update(bytes: Uint8Array): Awaitable<void>;
  /** Lower-case hex. Ends the hasher. */
  digest(): Awaitable<string>;
  /** Ends a hasher whose digest is not needed. */
  dispose(): void;
}

export interface Crypto {
  randomBytes(length: number): Uint8Array;
  /** X25519, on raw 32-byte keys. */
  publicKey(privateKey: Uint8Array): Uint8Array;
  /** Throws on a key of low order. */
  agree(privateKey: Uint8Array, publicKey: Uint8Array): Uint8Array;
  sha256(bytes: Uint8Array): Uint8Array;
  hmacSha256(key: Uint8Array, bytes: Uint8Array): Uint8Array;
  createCipher(suite: Suite, key: Uint8Array): Cipher;
  /** The size lets an adapter keep small inputs on this thread. */
  createHasher(expectedBytes: number): Hasher;
}

/** What an app has and a browser page does not need. */
export interface AppCrypto extends Crypto {
  /** A 32-byte scrypt hash, computed off the JavaScript thread. */
  scrypt(
    secret: Uint8Array,
    salt: Uint8Array,
    cost: { N: number; r: number; p: number },
  ): Promise<Uint8Array>;
}
