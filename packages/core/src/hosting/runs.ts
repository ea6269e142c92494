import { Failure } from "../failure";

/** A set of indexes as ascending runs, each its first index and its length. */
export type Runs = [number, number][];

export function toRuns(indexes: Iterable<number>): Runs {
  const runs: Runs = [];
  for (const index of [...new Set(indexes)].sort((a, b) => a - b)) {
    const last = runs.at(-1);
    if (last && last[0] + last[1] === index) last[1]++;
    else runs.push([index, 1]);
  }
  return runs;
}

/** Refuses runs that overlap, go back, or pass the end of a list of `count` items. */
export function fromRuns(runs: Runs, count: number): number[] {
  const indexes: number[] = [];
  let end = 0;
  for (const [first, length] of runs) {
    if (first < end || first + length > count) throw new Failure("bad-message", "item numbers");
    for (end = first; end < first + length; end++) indexes.push(end);
  }
  return indexes;
}
