import type { Crypto, Suite } from "../ports/crypto";
import { TAG_BYTES } from "../ports/crypto";
import { concatBytes, NO_BYTES, toUtf8, viewOf } from "../util/bytes";
import { type KeyPair, keyPairOf } from "./identity";

const KEY_BYTES = 32;
const XX_PATTERN = [["e"], ["e", "ee", "s", "es"], ["s", "se"]] as const;

export function nonceFor(suite: Suite, counter: number): Uint8Array {
  const nonce = new Uint8Array(12);
  viewOf(nonce).setBigUint64(4, BigInt(counter), suite === "ChaChaPoly");
  return nonce;
}

export interface NoiseResult {
  sendKey: Uint8Array;
  receiveKey: Uint8Array;
  /** Binds both keys and the prologue. */
  hash: Uint8Array;
}

/**
 * Noise XX (revision 34) over the crypto port. No library runs on Node, on Hermes and in an
 * insecure page alike; the published test vectors check this one.
 */
export class NoiseHandshake {
  remoteKey = NO_BYTES;
  private remoteEphemeral = NO_BYTES;
  private hash: Uint8Array;
  private chainKey: Uint8Array;
  private key: Uint8Array | undefined;
  private counter = 0;
  private step = 0;

  constructor(
    private readonly crypto: Crypto,
    private readonly suite: Suite,
    private readonly isInitiator: boolean,
    prologue: Uint8Array,
    private readonly own: KeyPair,
    private readonly ephemeral = keyPairOf(crypto),
  ) {
    // Both protocol names fit in one hash length, so they are padded and not hashed.
    this.hash = new Uint8Array(KEY_BYTES);
    this.hash.set(toUtf8(`Noise_XX_25519_${suite}_SHA256`));
    this.chainKey = this.hash;
    this.mixHash(prologue);
  }

  async write(payload: Uint8Array): Promise<Uint8Array> {
    const parts: Uint8Array[] = [];
    for (const token of XX_PATTERN[this.step++] ?? []) {
      if (token === "e") {
        parts.push(this.ephemeral.publicKey);
        this.mixHash(this.ephemeral.publicKey);
      } else if (token === "s") {
        parts.push(await this.encrypt(this.own.publicKey));
      } else {
        this.mixAgreement(token);
      }
    }
    return concatBytes([...parts, await this.encrypt(payload)]);
  }

  async read(message: Uint8Array): Promise<Uint8Array> {
    let offset = 0;
    const take = (length: number) => {
      if (offset + length > message.length) throw new Error("The handshake is cut short");
      offset += length;
      return message.subarray(offset - length, offset);
    };
    for (const token of XX_PATTERN[this.step++] ?? []) {
      if (token === "e") {
        this.remoteEphemeral = take(KEY_BYTES);
        this.mixHash(this.remoteEphemeral);
      } else if (token === "s") {
        this.remoteKey = await this.decrypt(take(KEY_BYTES + TAG_BYTES));
      } else {
        this.mixAgreement(token);
      }
    }
    return this.decrypt(message.subarray(offset));
  }

  finish(): NoiseResult {
    const [first, second] = this.derive(NO_BYTES);
    return this.isInitiator
      ? { sendKey: first, receiveKey: second, hash: this.hash }
      : { sendKey: second, receiveKey: first, hash: this.hash };
  }

  private mixHash(bytes: Uint8Array): void {
    this.hash = this.crypto.sha256(concatBytes([this.hash, bytes]));
  }

  /** A token's first letter names the initiator's key, and its second the responder's. */
  private mixAgreement(token: "ee" | "es" | "se"): void {
    const [ours, theirs] = this.isInitiator ? [token[0], token[1]] : [token[1], token[0]];
    const secret = this.crypto.agree(
      (ours === "e" ? this.ephemeral : this.own).privateKey,
      theirs === "e" ? this.remoteEphemeral : this.remoteKey,
    );
    [this.chainKey, this.key] = this.derive(secret);
    this.counter = 0;
  }

  private derive(input: Uint8Array): [Uint8Array, Uint8Array] {
    const seed = this.crypto.hmacSha256(this.chainKey, input);
    const first = this.crypto.hmacSha256(seed, Uint8Array.of(1));
    return [first, this.crypto.hmacSha256(seed, concatBytes([first, Uint8Array.of(2)]))];
  }

  private async encrypt(plain: Uint8Array): Promise<Uint8Array> {
    const cipher = this.key && this.crypto.createCipher(this.suite, this.key);
    const sealed = cipher
      ? concatBytes(await cipher.seal(nonceFor(this.suite, this.counter++), [plain], this.hash))
      : plain;
    this.mixHash(sealed);
    return sealed;
  }

  private async decrypt(sealed: Uint8Array): Promise<Uint8Array> {
    const cipher = this.key && this.crypto.createCipher(this.suite, this.key);
    const plain = cipher
      ? await cipher.open(nonceFor(this.suite, this.counter++), sealed, this.hash)
      : sealed;
    this.mixHash(sealed);
    return plain;
  }
}
