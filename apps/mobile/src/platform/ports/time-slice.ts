import { clock } from "./clock";

/**
 * Socket events and file calls come in bursts, on the thread that also answers taps. They share a
 * slice of this length, and what does not fit waits until the screen has had its turn.
 */
const SLICE_MS = 8;

let slice: { endsAt: number; over: Promise<void> } | undefined;

/** Null while there is time left. Otherwise wait for the result, and ask again. */
export function mustWait(): Promise<void> | null {
  slice ??= {
    endsAt: performance.now() + SLICE_MS,
    over: clock.breathe().then(() => {
      slice = undefined;
    }),
  };
  return performance.now() < slice.endsAt ? null : slice.over;
}

/** Runs blocking native calls as soon as there is time for them. */
export async function inSlice<Result>(run: () => Result | Promise<Result>): Promise<Result> {
  for (let wait = mustWait(); wait; wait = mustWait()) await wait;
  return run();
}
