/**
 * Runs one job at a time. Jobs that were asked for together keep their order, and go before all
 * earlier ones, so that a tap does not wait for a round of probes.
 */
export function createTurns() {
  const waiting: (() => void)[] = [];
  let together = 0;
  let busy = false;

  const waitForTurn = () =>
    new Promise<void>((go) => {
      if (together === 0) queueMicrotask(() => (together = 0));
      waiting.splice(together++, 0, go);
    });

  return async <Result>(job: () => Promise<Result>): Promise<Result> => {
    if (busy) await waitForTurn();
    busy = true;
    try {
      return await job();
    } finally {
      const next = waiting.shift();
      if (next) next();
      else busy = false;
    }
  };
}
