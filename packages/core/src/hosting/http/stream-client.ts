import { keyPairOf } from "../../channel/identity";
import { Failure } from "../../failure";
import { CHUNK_BYTES, LIMITS } from "../../limits";
import type { Clock } from "../../ports/clock";
import type { Crypto } from "../../ports/crypto";
import type { Socket, SocketReader } from "../../ports/sockets";
import { byteCount, concatBytes, NO_BYTES } from "../../util/bytes";
import { ignore } from "../../util/ignore";
import { Signal } from "../../util/signal";
import { Inflow } from "./inflow";
import { KEY_BYTES, POSTS_IN_FLIGHT, PREAMBLE_BYTES, postTag, streamPath } from "./stream-wire";

/** Writes are joined into POSTs of about this size, since each costs a browser milliseconds. */
const BATCH_BYTES = 2 * CHUNK_BYTES;

interface BodyReader {
  read(): Promise<{ done: boolean; value?: Uint8Array }>;
  cancel(): Promise<void>;
}

/** The part of `fetch` that is used. Paths are relative to the page, and it joins the body. */
export type Fetch = (
  path: string,
  init?: { method: "POST"; body: readonly Uint8Array[] },
) => Promise<{ status: number; body: { getReader(): BodyReader } | null }>;

export interface HttpDialer {
  fetch: Fetch;
  crypto: Crypto;
  clock: Clock;
}

/** A browser's socket to the host that served it: one endless GET down, numbered POSTs up. */
export async function dialOverHttp(dialer: HttpDialer): Promise<Socket> {
  const stream = new ClientStream(dialer);
  const stopTimer = dialer.clock.after(LIMITS.handshakeMs, () => stream.close());
  await stream.opened;
  stopTimer();
  if (!stream.isOpen) throw new Failure("unreachable");
  return stream;
}

interface Write {
  parts: readonly Uint8Array[];
  resolve(): void;
  reject(failure: Failure): void;
}

class ClientStream implements Socket {
  readonly remoteHost = "";
  /** Resolves once it is open, or never will be. */
  readonly opened: Promise<void>;
  private readonly inflow = new Inflow();
  private readonly changed = new Signal();
  private readonly waiting: Write[] = [];
  private readonly path: string;
  private body: BodyReader | undefined;
  private secret = NO_BYTES;
  private nextNumber = 0;
  private inFlight = 0;
  private isPaused = false;

  constructor(private readonly dialer: HttpDialer) {
    const keys = keyPairOf(dialer.crypto);
    this.path = streamPath(keys.publicKey);
    this.opened = this.changed.until(() => this.isOpen || this.inflow.isClosed);
    void this.download(keys.privateKey)
      .catch(ignore)
      .then(() => this.close());
  }

  get isOpen(): boolean {
    return this.secret.length > 0 && !this.inflow.isClosed;
  }

  read(reader: SocketReader): void {
    this.inflow.read(reader);
  }

  write(parts: readonly Uint8Array[]): Promise<void> {
    if (!this.isOpen) return Promise.reject(new Failure("connection-lost"));
    return new Promise((resolve, reject) => {
      this.waiting.push({ parts, resolve, reject });
      this.upload();
    });
  }

  pause(): void {
    this.isPaused = true;
  }

  resume(): void {
    this.isPaused = false;
    this.changed.notify();
  }

  close(): void {
    this.body?.cancel().catch(ignore);
    for (const write of this.waiting.splice(0)) write.reject(new Failure("connection-lost"));
    this.inflow.close();
    this.resume();
  }

  private async download(privateKey: Uint8Array): Promise<void> {
    const response = await this.dialer.fetch(this.path);
    this.body = response.body?.getReader();
    if (response.status !== 200 || !this.body) return;

    let preamble = NO_BYTES;
    while (!this.inflow.isClosed) {
      const { value } = await this.body.read();
      if (!value || this.inflow.isClosed) return;
      if (this.isOpen) {
        this.inflow.push(value);
      } else {
        preamble = concatBytes([preamble, value]);
        if (preamble.length < PREAMBLE_BYTES) continue;
        this.secret = this.dialer.crypto.agree(privateKey, preamble.subarray(0, KEY_BYTES));
        this.inflow.push(preamble.subarray(PREAMBLE_BYTES));
        this.changed.notify();
      }
      if (this.isPaused) await this.changed.until(() => !this.isPaused);
    }
  }

  /** While a POST is under way, only a full one joins it. */
  private get isPostDue(): boolean {
    if (this.inFlight === 0) return this.waiting.length > 0;
    const waitingBytes = byteCount(this.waiting.flatMap((write) => write.parts));
    return this.inFlight < POSTS_IN_FLIGHT && waitingBytes >= BATCH_BYTES;
  }

  private upload(): void {
    while (this.isPostDue) {
      const parts: Uint8Array[] = [];
      while (byteCount(parts) < BATCH_BYTES) {
        const write = this.waiting.shift();
        if (!write) break;
        parts.push(...write.parts);
        write.resolve();
      }
      void this.post(parts);
    }
  }

  private async post(body: Uint8Array[]): Promise<void> {
    const { fetch, crypto } = this.dialer;
    const number = this.nextNumber++;
    const path = `${this.path}/${number}/${postTag(crypto, this.secret, number, byteCount(body))}`;
    this.inFlight++;
    const response = await fetch(path, { method: "POST", body }).catch(ignore);
    this.inFlight--;
    if (response?.status === 204) this.upload();
    else this.close();
  }
}
