const AVERAGE_MS = 3000;
const STALE_MS = 6000;

export interface Pace {
  bytesPerSecond: number;
  msLeft: number;
}

export interface SpeedMeter {
  /** `bytesDone` is the running total. A total that goes back, as after a resume, starts afresh. */
  record(bytesDone: number, now: number): void;
  /** Null until two totals differ, and again once nothing has moved for 6 s. */
  pace(totalBytes: number, now: number): Pace | null;
}

/** Averages over the last 3 s. Times are in milliseconds. */
export function createSpeedMeter(): SpeedMeter {
  let samples: { bytes: number; at: number }[] = [];

  return {
    record(bytes, at) {
      const last = samples.at(-1);
      if (last?.bytes === bytes) return;
      if (last && (bytes < last.bytes || at < last.at || at - last.at > STALE_MS)) samples = [];
      samples.push({ bytes, at });
      // One sample from before the window stays, so that slow ticks still give a speed.
      const firstInWindow = samples.findIndex((sample) => at - sample.at < AVERAGE_MS);
      samples = samples.slice(Math.max(0, firstInWindow - 1));
    },

    pace(totalBytes, now) {
      const first = samples[0];
      const last = samples.at(-1);
      if (!first || !last || last.at === first.at || now - last.at > STALE_MS) return null;
      const bytesPerMs = (last.bytes - first.bytes) / (last.at - first.at);
      return {
        bytesPerSecond: bytesPerMs * 1000,
        msLeft: Math.max(0, totalBytes - last.bytes) / bytesPerMs,
      };
    },
  };
}

/** Bytes a second over a whole transfer. Null if it never started, has not ended or took no time. */
export function averageSpeed(transfer: {
  totalBytes: number;
  acceptedAt: number | null;
  endedAt: number | null;
}): number | null {
  const { totalBytes, acceptedAt, endedAt } = transfer;
  if (acceptedAt === null || endedAt === null || endedAt <= acceptedAt) return null;
  return (totalBytes * 1000) / (endedAt - acceptedAt);
}
