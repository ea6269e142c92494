import type { Channel } from "../../channel/channel";
import type { Lane } from "../../channel/lane";
import { Failure, type FailureCode, toFailure } from "../../failure";
import type { Job } from "./client-types";
import type { DownloadChannel } from "./download-channel";

/**
 * How many jobs of each kind run at once. Each has its own queue, so that a drop whose sender is
 * slow never holds up one that the host has whole, nor a video a photo.
 */
const PLACES = { upload: 4, large: 2, small: 4, arriving: 3, arrivingText: 4, lookup: 8 };
const PLACES_IN_A_CROWD = { ...PLACES, upload: 2, large: 1, small: 1, arriving: 1 };
export type Pool = keyof typeof PLACES;
const DOWNLOAD_POOLS: Pool[] = ["large", "small", "arriving"];

/** One go at a job, on one connection. */
export interface Attempt {
  main: Lane;
  /** The lane closes when the attempt ends or the job is cancelled. */
  openLane(): Lane;
}

interface Entry {
  poolOf(): Pool;
  lanes: Lane[];
  /** Set once it must not be tried again. */
  failure: Failure | undefined;
  run(attempt: Attempt): Promise<void>;
  reject(failure: Failure): void;
}

/** Runs a member's requests in turn, and again after each break until they have an answer. */
export class Jobs {
  private readonly waiting = new Map<Pool, Set<Entry>>();
  private readonly running = new Map<Entry, Pool>();
  private channel: Channel | undefined;
  private downloads: DownloadChannel | undefined;
  private ending: Failure | undefined;

  constructor(private readonly isCrowded: () => boolean) {}

  add<T>(
    poolOf: () => Pool,
    run: (attempt: Attempt) => Promise<T>,
  ): Omit<Job, "finished"> & { finished: Promise<T> } {
    let stop = (_: FailureCode) => {};
    const finished = new Promise<T>((resolve, reject) => {
      const entry: Entry = {
        poolOf,
        reject,
        lanes: [],
        failure: this.ending,
        run: (attempt) => run(attempt).then(resolve),
      };
      stop = (code) => this.abort(entry, new Failure(code));
      this.queue(entry);
      this.pump();
    });
    return { finished, cancel: () => stop("cancelled"), interrupt: () => stop("connection-lost") };
  }

  open(channel: Channel, downloads: DownloadChannel | undefined): void {
    this.channel = channel;
    this.downloads = downloads;
    this.reconsider();
  }

  /** A drop has stopped arriving, so its downloads belong in another queue. */
  reconsider(): void {
    const arriving = this.waiting.get("arriving") ?? [];
    this.waiting.delete("arriving");
    for (const entry of arriving) this.queue(entry);
    this.pump();
  }

  end(failure: Failure): void {
    this.ending = failure;
    const waiting = [...this.waiting.values()].flatMap((entries) => [...entries]);
    for (const entry of [...waiting, ...this.running.keys()]) this.abort(entry, failure);
  }

  private abort(entry: Entry, failure: Failure): void {
    entry.failure ??= failure;
    for (const lane of entry.lanes) lane.close(failure);
    for (const entries of this.waiting.values()) if (entries.delete(entry)) entry.reject(failure);
  }

  private queue(entry: Entry, isFirst = false): void {
    if (entry.failure) {
      entry.reject(entry.failure);
      return;
    }
    const pool = entry.poolOf();
    const others = this.waiting.get(pool) ?? new Set();
    this.waiting.set(pool, isFirst ? new Set([entry, ...others]) : others.add(entry));
  }

  private pump(): void {
    const { channel, downloads } = this;
    if (!channel?.main.isOpen) return;
    const places = this.isCrowded() ? PLACES_IN_A_CROWD : PLACES;
    for (const [pool, entries] of this.waiting) {
      let free = places[pool] - [...this.running.values()].filter((used) => used === pool).length;
      for (const entry of entries) {
        if (free-- <= 0) break;
        entries.delete(entry);
        this.running.set(entry, pool);
        const attempt = (on: Channel) => this.attempt(entry, on);
        void (downloads && DOWNLOAD_POOLS.includes(pool)
          ? downloads.use(attempt)
          : attempt(channel));
      }
    }
  }

  private async attempt(entry: Entry, channel: Channel): Promise<void> {
    const openLane = () => {
      // The host would keep for ever a lane that was closed before the request that names it.
      if (entry.failure) throw entry.failure;
      const lane = channel.openLane();
      entry.lanes.push(lane);
      return lane;
    };
    const failure = await entry.run({ main: channel.main, openLane }).catch(toFailure);
    for (const lane of entry.lanes.splice(0)) lane.close(failure ?? undefined);
    this.running.delete(entry);
    if (failure) {
      const isBreak = failure.code === "connection-lost" || failure === channel.main.failure;
      if (!isBreak) entry.failure ??= failure;
      this.queue(entry, true);
    }
    this.pump();
  }
}
