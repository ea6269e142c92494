import { Failure, toFailure } from "../failure";
import { CHUNK_BYTES, LIMITS } from "../limits";
import type { Socket } from "../ports/sockets";
import { byteCount } from "../util/bytes";
import { framed } from "./frames";
import {
  type Envelope,
  encodeEnvelope,
  encodeRecord,
  MESSAGES_PER_RECORD,
  type RecordKeys,
} from "./records";

/** Keeps the socket busy while the next chunk is read and sealed. */
const highWaterFor = (chunkBytes: number) => 2 * chunkBytes + 64 * 1024;
/** Only a peer that asks for replies and never reads them gets this far. */
const MAX_QUEUED_BYTES = 64 * CHUNK_BYTES;
/** A UTF-16 unit takes at most three bytes of UTF-8. */
const MAX_TEXT_LENGTH = Math.floor(LIMITS.messageBytes / 3) - MESSAGES_PER_RECORD - 2;

/** Packs messages into records. While a write is under way, new ones gather in the next record. */
export class RecordWriter {
  /** A record is full with this much payload. */
  chunkBytes = CHUNK_BYTES;
  private envelopes: string[] = [];
  private payloads: Uint8Array[] = [];
  private textLength = 0;
  private payloadBytes = 0;
  private queuedBytes = 0;
  private isFlushDue = false;
  private lastWrite: Promise<void> = Promise.resolve();

  constructor(
    private readonly socket: Socket,
    private readonly keys: RecordKeys,
    private readonly events: { onRoom(): void; onFailure(failure: Failure): void },
  ) {}

  get hasRoom(): boolean {
    return this.queuedBytes + this.payloadBytes + this.textLength < highWaterFor(this.chunkBytes);
  }

  add(envelope: Envelope): void {
    const text = encodeEnvelope(envelope);
    const { bytes } = envelope;
    if (text.length > MAX_TEXT_LENGTH || bytes.length > CHUNK_BYTES) {
      throw new Failure("bad-message", `${envelope.type} is too large`);
    }
    const fits =
      this.payloadBytes + bytes.length <= CHUNK_BYTES &&
      this.textLength + text.length <= MAX_TEXT_LENGTH &&
      this.envelopes.length < MESSAGES_PER_RECORD;
    if (!fits) this.flush();

    this.envelopes.push(text);
    this.textLength += text.length;
    if (bytes.length > 0) this.payloads.push(bytes);
    this.payloadBytes += bytes.length;

    if (this.payloadBytes >= this.chunkBytes) this.flush();
    else this.flushWhenIdle();
  }

  private flushWhenIdle(): void {
    if (this.isFlushDue || this.queuedBytes > 0) return;
    this.isFlushDue = true;
    void Promise.resolve().then(() => {
      this.isFlushDue = false;
      if (this.queuedBytes === 0) this.flush();
    });
  }

  private flush(): void {
    if (this.envelopes.length === 0) return;
    const parts = encodeRecord(this.envelopes, this.payloads);
    this.envelopes = [];
    this.payloads = [];
    this.textLength = 0;
    this.payloadBytes = 0;

    const size = byteCount(parts);
    this.queuedBytes += size;
    const fail = (error: unknown) => this.events.onFailure(toFailure(error, "connection-lost"));
    if (this.queuedBytes > MAX_QUEUED_BYTES) {
      fail(new Failure("connection-lost", "the other side does not read"));
      return;
    }
    const { cipher, nonce } = this.keys.next();
    // Workers may finish sealing out of order; the records must leave in order.
    this.lastWrite = Promise.all([cipher.seal(nonce, parts), this.lastWrite])
      .then(([sealed]) => {
        this.socket.write(framed(sealed)).then(() => this.written(size), fail);
      })
      .catch(fail);
  }

  private written(size: number): void {
    this.queuedBytes -= size;
    if (this.queuedBytes === 0) this.flush();
    this.events.onRoom();
  }
}
