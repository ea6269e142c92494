import { fromUtf8, toUtf8 } from "@dfs/core/util/bytes";
import { chacha20poly1305 } from "@noble/ciphers/chacha.js";
import { randomBytes } from "@noble/hashes/utils.js";
import { transfer } from "comlink";
import { parse, stringify } from "devalue";
import { type DBSchema, type IDBPDatabase, openDB } from "idb";
import { type KeystreamPlace, openPartInPlace } from "../platform/chacha";
import { handOver } from "../platform/hand-over";
import type { Piece } from "../spool/piece";

/** `name` is all that is stored in the clear. */
export interface JournalKey {
  name: string;
  secret: Uint8Array;
}

export interface SealedPiece extends Piece {
  place: KeystreamPlace;
}

interface Schema extends DBSchema {
  segments: {
    key: [name: string, number: number];
    value: { nonce: Uint8Array; pieces: Uint8Array; body: Blob };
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

// The body needs no tag, since each item's SHA-256 is checked after a resume.
export const journalJobs = {
  async putSegment(
    key: JournalKey,
    number: number,
    pieces: SealedPiece[],
    bytes: Uint8Array<ArrayBuffer>,
  ) {
    const nonce = randomBytes(NONCE_BYTES);
    const value = {
      nonce,
      pieces: chacha20poly1305(key.secret, nonce).encrypt(toUtf8(stringify(pieces))),
      body: new Blob([bytes]),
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
    const text = chacha20poly1305(key.secret, value.nonce).decrypt(value.pieces);
    const pieces: SealedPiece[] = parse(fromUtf8(text));
    const bytes = new Uint8Array(await value.body.arrayBuffer());
    let at = 0;
    for (const { place, length } of pieces) {
      openPartInPlace(place, bytes.subarray(at, at + length));
      at += length;
    }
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
