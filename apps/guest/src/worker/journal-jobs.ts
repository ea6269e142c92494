import { fromUtf8, toUtf8 } from "@dfs/core/util/bytes";
import { chacha12, chacha20poly1305 } from "@noble/ciphers/chacha.js";
import { randomBytes } from "@noble/hashes/utils.js";
import { transfer } from "comlink";
import { type DBSchema, type IDBPDatabase, openDB } from "idb";
import { handOver } from "../platform/hand-over";
import type { Piece } from "../spool/piece";

/** `name` is all that is stored in the clear. */
export interface JournalKey {
  name: string;
  secret: Uint8Array;
}

interface Schema extends DBSchema {
  segments: {
    key: [name: string, number: number];
    value: { piecesNonce: Uint8Array; pieces: Uint8Array; bodyNonce: Uint8Array; body: Blob };
  };
}

const NONCE_BYTES = 12;
let opening: Promise<IDBPDatabase<Schema>> | undefined;

function database() {
  opening ??= openDB<Schema>("spool", 1, {
    upgrade: (created) => void created.createObjectStore("segments"),
  });
  return opening;
}

const segmentsOf = (name: string) => IDBKeyRange.bound([name, 0], [name, Infinity]);

// The body needs no tag, since each item's SHA-256 is checked after a resume. Twelve rounds are
// what Android's storage encryption uses on such hardware.
export const journalJobs = {
  async putSegment(key: JournalKey, number: number, pieces: Piece[], bytes: Uint8Array) {
    const piecesNonce = randomBytes(NONCE_BYTES);
    const bodyNonce = randomBytes(NONCE_BYTES);
    const value = {
      piecesNonce,
      pieces: chacha20poly1305(key.secret, piecesNonce).encrypt(toUtf8(JSON.stringify(pieces))),
      bodyNonce,
      body: new Blob([chacha12(key.secret, bodyNonce, bytes, bytes)]),
    };
    const writing = (await database()).transaction("segments", "readwrite", {
      durability: "relaxed",
    });
    await Promise.all([writing.store.put(value, [key.name, number]), writing.done]);
    return handOver(bytes);
  },

  async getSegment(key: JournalKey, number: number) {
    const value = await (await database()).get("segments", [key.name, number]);
    if (!value) return null;
    const text = chacha20poly1305(key.secret, value.piecesNonce).decrypt(value.pieces);
    const pieces: Piece[] = JSON.parse(fromUtf8(text));
    const bytes = new Uint8Array(await value.body.arrayBuffer());
    chacha12(key.secret, value.bodyNonce, bytes, bytes);
    return transfer({ pieces, bytes }, [bytes.buffer]);
  },

  async removeJournal(name: string): Promise<void> {
    await (await database()).delete("segments", segmentsOf(name));
  },

  async keepJournals(names: string[]): Promise<void> {
    const keys = await (await database()).getAllKeys("segments");
    for (const name of new Set(keys.map(([name]) => name))) {
      if (!names.includes(name)) await journalJobs.removeJournal(name);
    }
  },
};
