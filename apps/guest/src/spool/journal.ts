import { CHUNK_BYTES } from "@dfs/core/limits";
import { ignore } from "@dfs/core/util/ignore";
import type { Remote } from "comlink";
import { handOver } from "../platform/hand-over";
import { SpareBuffers } from "../platform/spare-buffers";
import { copyWireForm } from "../platform/wire-form";
import { type JobWorker, startWorker } from "../platform/workers";
import type { JournalKey, SealedPiece } from "../worker/journal-jobs";
import type { WorkerJobs } from "../worker/main";
import type { Piece } from "./piece";

const MIB = 1024 * 1024;
const SEGMENT_BYTES = 16 * MIB;
const SEGMENTS_IN_FLIGHT = 4;
/** A browser frees a stored Blob's memory late, but at once when its worker ends. */
const BYTES_PER_WORKER = 128 * MIB;

let shift: { worker: JobWorker; bytes: number; calls: Promise<unknown>[] } | undefined;

function inWorker<T>(bytes: number, run: (jobs: Remote<WorkerJobs>) => Promise<T>): Promise<T> {
  shift ??= { worker: startWorker(), bytes: 0, calls: [] };
  const { worker, calls } = shift;
  const call = run(worker.jobs);
  calls.push(call.then(ignore, ignore));
  shift.bytes += bytes;
  if (shift.bytes >= BYTES_PER_WORKER) {
    shift = undefined;
    void Promise.all(calls).then(worker.stop);
  }
  return call;
}

/** Removes every other journal, also those left by pages of earlier hosts at this address. */
export function keepJournals(names: string[]): Promise<void> {
  return inWorker(0, (jobs) => jobs.keepJournals(names)).catch(ignore);
}

/**
 * A copy of a download in IndexedDB, from which a reloaded page goes on. It keeps the bytes
 * encrypted as they came, since a second cipher would slow a download by a tenth. Where the browser
 * refuses to store it, the download goes on without.
 */
export class Journal {
  private pieces: SealedPiece[] = [];
  private segment: Uint8Array<ArrayBuffer> | undefined;
  private bytes = 0;
  private nextNumber = 0;
  private readonly writes: Promise<void>[] = [];
  private readonly buffers = new SpareBuffers(SEGMENT_BYTES + CHUNK_BYTES);
  private isClosed = false;

  constructor(private readonly key: JournalKey) {}

  /** Comes before the first `add`. */
  async *replay(): AsyncGenerator<[Piece, Uint8Array]> {
    const read = (number: number) =>
      inWorker(0, (jobs) => jobs.getSegment(this.key, number)).catch(ignore);
    let upcoming = read(0);
    for (let segment = await upcoming; segment && !this.isClosed; segment = await upcoming) {
      upcoming = read(++this.nextNumber);
      let at = 0;
      for (const piece of segment.pieces) {
        yield [piece, segment.bytes.subarray(at, at + piece.length)];
        at += piece.length;
      }
    }
  }

  /** Takes bytes as the channel gave them, and is done with them before it returns its promise. */
  async add(piece: Piece, bytes: Uint8Array): Promise<void> {
    if (this.isClosed) return;
    this.segment ??= this.buffers.take();
    const place = copyWireForm(bytes, this.segment.subarray(this.bytes));
    if (!place) return;
    this.pieces.push({ ...piece, place });
    this.bytes += bytes.length;
    if (this.bytes < SEGMENT_BYTES) return;

    const { pieces, key } = this;
    const body = this.segment.subarray(0, this.bytes);
    const number = this.nextNumber++;
    this.pieces = [];
    this.segment = undefined;
    this.bytes = 0;
    const writing = inWorker(body.length, (jobs) =>
      jobs.putSegment(key, number, pieces, handOver(body)),
    );
    this.writes.push(writing.then(this.buffers.giveBack, () => void this.remove()));
    await this.writes.at(-SEGMENTS_IN_FLIGHT);
  }

  async remove(): Promise<void> {
    this.isClosed = true;
    this.segment = undefined;
    if (this.nextNumber === 0) return;
    await Promise.all(this.writes);
    await inWorker(0, (jobs) => jobs.removeJournal(this.key.name)).catch(ignore);
  }
}
