import { Worker } from "node:worker_threads";
import type { Hasher } from "@dfs/core/ports/crypto";

const SLOT_BYTES = 1024 * 1024;
const SLOTS = 8;

/** Bytes in a slot, or without a slot the end of a hash. Each is answered, in order. */
interface Job {
  id: number;
  start?: number;
  length?: number;
}

// As text, so that it needs no file of its own in the bundle.
const THREAD_SOURCE = `
const { createHash } = require("node:crypto");
const { parentPort, workerData: ring } = require("node:worker_threads");
const hashes = new Map();
parentPort.on("message", ({ id, start, length }) => {
  const hash = hashes.get(id) ?? createHash("sha256");
  if (start === undefined) {
    hashes.delete(id);
    parentPort.postMessage(hash.digest("hex"));
  } else {
    hashes.set(id, hash.update(ring.subarray(start, start + length)));
    parentPort.postMessage("");
  }
});
`;

/** SHA-256 beside the main thread. Bytes cross through a ring of shared memory. */
export class HashThread {
  private readonly ring = Buffer.from(new SharedArrayBuffer(SLOTS * SLOT_BYTES));
  private readonly slots = Array.from({ length: SLOTS }, () => Promise.resolve(""));
  private readonly answers: { resolve(hex: string): void; reject(error: Error): void }[] = [];
  private readonly worker: Worker;
  private nextSlot = 0;
  private nextId = 0;
  private failure: Error | undefined;
  private online = false;

  constructor() {
    this.worker = new Worker(THREAD_SOURCE, { eval: true, execArgv: [], workerData: this.ring });
    this.worker.on("online", () => {
      this.online = true;
    });
    this.worker.on("message", (hex: string) => {
      this.answers.shift()?.resolve(hex);
      if (this.answers.length === 0) this.worker.unref();
    });
    this.worker.on("error", (error) => {
      this.failure = error;
      for (const answer of this.answers.splice(0)) answer.reject(error);
    });
    this.worker.unref();
  }

  get isReady(): boolean {
    return this.online && !this.failure;
  }

  createHasher(): Hasher {
    const id = this.nextId++;
    return {
      update: async (bytes) => {
        for (let done = 0; done < bytes.length; done += SLOT_BYTES) {
          await this.feed(id, bytes.subarray(done, done + SLOT_BYTES));
        }
      },
      digest: () => this.run({ id }),
      dispose: () => void this.run({ id }).catch(() => {}),
    };
  }

  /** Resolves once the bytes are in the ring, which is before they are hashed. */
  private feed(id: number, bytes: Uint8Array): Promise<unknown> {
    const slot = this.nextSlot;
    this.nextSlot = (slot + 1) % SLOTS;
    const start = slot * SLOT_BYTES;
    const copied = Promise.resolve(this.slots[slot]).then(() => {
      // `set` copies into shared memory with atomic steps, ten times slower than this.
      this.ring.fill(bytes, start, start + bytes.length);
      return { hashed: this.run({ id, start, length: bytes.length }) };
    });
    // A failure reaches the hasher through its digest.
    this.slots[slot] = copied.then(({ hashed }) => hashed).catch(() => "");
    return copied;
  }

  private run(job: Job): Promise<string> {
    if (this.failure) return Promise.reject(this.failure);
    if (this.answers.length === 0) this.worker.ref();
    this.worker.postMessage(job);
    return new Promise((resolve, reject) => this.answers.push({ resolve, reject }));
  }
}
