import { CHUNK_BYTES } from "../limits";
import type { Crypto, Hasher } from "../ports/crypto";

/** The SHA-256 of an item so far. It is kept across connections, so a resume reads nothing twice. */
export class RunningHash {
  length = 0;
  private readonly hasher: Hasher;
  private result: Promise<string> | undefined;
  private isDisposed = false;

  constructor(crypto: Crypto, size: number) {
    this.hasher = crypto.createHasher(size);
  }

  /** Takes only the part of `bytes` that it has not seen. */
  add(at: number, bytes: Uint8Array): ReturnType<Hasher["update"]> {
    const unseen = at === this.length ? bytes : bytes.subarray(this.length - at);
    if (unseen.length === 0) return;
    this.length += unseen.length;
    return this.hasher.update(unseen);
  }

  /** Reads what it has missed, up to `end`. False if the bytes run out first. */
  async catchUp(
    end: number,
    read: (offset: number, length: number) => Promise<Uint8Array>,
  ): Promise<boolean> {
    while (this.length < end) {
      const bytes = await read(this.length, Math.min(CHUNK_BYTES, end - this.length));
      if (bytes.length === 0) return false;
      await this.add(this.length, bytes);
    }
    return true;
  }

  digest(): Promise<string> {
    this.result ??= Promise.resolve(this.hasher.digest());
    return this.result;
  }

  dispose(): void {
    if (!this.result && !this.isDisposed) this.hasher.dispose();
    this.isDisposed = true;
  }
}
