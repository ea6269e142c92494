import * as v from "valibot";
import { Failure } from "../failure";
import { CHUNK_BYTES, LIMITS } from "../limits";
import { type Cipher, type Crypto, type Suite, TAG_BYTES } from "../ports/crypto";
import { concatBytes, fromUtf8, toUtf8, viewOf } from "../util/bytes";
import { CountSchema, parseInput } from "./message";
import { nonceFor } from "./noise";

export const MAX_RECORD_BYTES = 4 + LIMITS.messageBytes + CHUNK_BYTES + TAG_BYTES;
export const MESSAGES_PER_RECORD = 512;

/** Keeps each key far below the amount of data that AES-GCM is proven safe for. */
const RECORDS_PER_KEY = 2 ** 15;

/** One direction's cipher, with its counter nonce. */
export class RecordKeys {
  private cipher: Cipher;
  private counter = 0;

  constructor(
    private readonly crypto: Crypto,
    private readonly suite: Suite,
    private key: Uint8Array,
  ) {
    this.cipher = crypto.createCipher(suite, key);
  }

  next(): { cipher: Cipher; nonce: Uint8Array } {
    if (this.counter > 0 && this.counter % RECORDS_PER_KEY === 0) {
      this.key = this.crypto.hmacSha256(this.key, toUtf8("dfs rekey"));
      this.cipher = this.crypto.createCipher(this.suite, this.key);
    }
    return { cipher: this.cipher, nonce: nonceFor(this.suite, this.counter++) };
  }
}

export interface Envelope {
  lane: number;
  type: string;
  body: unknown;
  bytes: Uint8Array;
}

export function encodeEnvelope({ lane, type, body, bytes }: Envelope): string {
  return JSON.stringify([lane, type, body, bytes.length]);
}

/** A record is the length of a JSON list of messages, that list, and then their bytes in order. */
export function encodeRecord(envelopes: string[], payloads: Uint8Array[]): Uint8Array[] {
  const text = toUtf8(`[${envelopes.join(",")}]`);
  const length = new Uint8Array(4);
  viewOf(length).setUint32(0, text.length);
  // Each part costs a call into the cipher, and only a lone payload is worth leaving uncopied.
  return payloads.length === 1
    ? [concatBytes([length, text]), ...payloads]
    : [concatBytes([length, text, ...payloads])];
}

const EnvelopesSchema = v.pipe(
  v.array(v.tuple([CountSchema, v.string(), v.unknown(), CountSchema])),
  v.maxLength(MESSAGES_PER_RECORD),
);

export function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(fromUtf8(bytes));
  } catch {
    throw new Failure("bad-message", "not JSON");
  }
}

export function decodeRecord(record: Uint8Array): Envelope[] {
  const textBytes = record.length < 4 ? Number.POSITIVE_INFINITY : viewOf(record).getUint32(0);
  let offset = 4 + textBytes;
  if (textBytes > LIMITS.messageBytes || offset > record.length) {
    throw new Failure("bad-message", "message size");
  }
  const entries = parseInput(EnvelopesSchema, parseJson(record.subarray(4, offset)), "record");
  const envelopes = entries.map(([lane, type, body, length]) => {
    offset += length;
    return { lane, type, body, bytes: record.subarray(offset - length, offset) };
  });
  if (offset !== record.length) throw new Failure("bad-message", "payload size");
  return envelopes;
}
