import type { Failure } from "@dfs/core/failure";
import { createSpeedMeter, type Pace } from "@dfs/view/speed";
import { signal } from "@preact/signals";

const TICK_MS = 200;

/** All that a save still lacks is with someone else. */
export interface HoldUp {
  by: string;
  /** How many items it has already. */
  wholeCount: number;
}

export interface Progress {
  doneBytes: number;
  totalBytes: number;
  pace: Pace | null;
  holdUp?: HoldUp;
}

/** `preparing` and `packing` are local work. */
export type Phase = "preparing" | "moving" | "packing" | "done" | "failed";

/** One send or save, as the tray shows it. */
export class Activity {
  readonly phase = signal<Phase>("preparing");
  readonly progress = signal<Progress>({ doneBytes: 0, totalBytes: 0, pace: null });
  readonly failure = signal<Failure | null>(null);
  /** Things that the user should know, such as what was left out. */
  readonly notes = signal<string[]>([]);
  readonly title;
  /** What a save will be called. */
  readonly fileName = signal<string | null>(null);
  /** Cancels it, or frees what a finished one holds. */
  onDismiss = () => {};
  /** Retries a failed one, or saves a finished one again. */
  again: (() => void) | null = null;
  /** Ends a save with the items that it has. */
  finishEarly = () => {};
  private timer: ReturnType<typeof setInterval> | undefined;

  constructor(
    readonly direction: "out" | "in",
    title: string,
  ) {
    this.title = signal(title);
  }

  get isRunning(): boolean {
    return this.phase.value !== "done" && this.phase.value !== "failed";
  }

  /** Samples `read` five times a second, until the next phase. */
  enter(phase: Phase, read?: () => Omit<Progress, "pace">): void {
    clearInterval(this.timer);
    this.phase.value = phase;
    if (!read) return;
    const meter = createSpeedMeter();
    const sample = () => {
      const reading = read();
      meter.record(reading.doneBytes, Date.now());
      this.progress.value = { ...reading, pace: meter.pace(reading.totalBytes, Date.now()) };
    };
    this.timer = setInterval(sample, TICK_MS);
    sample();
  }

  note(text: string | null): void {
    if (text) this.notes.value = [...this.notes.value, text];
  }
}

export class ActivityStore {
  /** The last to start or fail comes first, since a phone has room for about one. */
  readonly list = signal<Activity[]>([]);

  add(activity: Activity): void {
    this.list.value = [activity, ...this.list.value.filter((other) => other !== activity)];
  }

  fail(activity: Activity, failure: Failure): void {
    activity.failure.value = failure;
    activity.enter("failed");
    if (this.list.value.includes(activity)) this.add(activity);
  }

  /** A finished one takes the place of the last of its kind, unless that one has news to tell. */
  finish(activity: Activity): void {
    for (const other of this.list.value) {
      const isSpent = other.phase.value === "done" && other.notes.value.length === 0;
      if (isSpent && other.direction === activity.direction) this.dismiss(other);
    }
    activity.enter("done");
  }

  dismiss(activity: Activity): void {
    this.list.value = this.list.value.filter((other) => other !== activity);
    activity.onDismiss();
  }

  /** For a failure that belongs to no send or save. */
  report(title: string, failure: Failure): void {
    const activity = new Activity("out", title);
    this.add(activity);
    this.fail(activity, failure);
  }
}
