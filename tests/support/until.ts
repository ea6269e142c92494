import { setTimeout as sleep } from "node:timers/promises";

/** Polls for something that sends no event. Returns the first truthy result. */
export async function until<Found>(
  look: () => Found | Promise<Found>,
  what: string,
  timeoutMs = 60_000,
): Promise<NonNullable<Found>> {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const found = await look();
    if (found) return found;
    await sleep(25);
  }
  throw new Error(`Gave up waiting for ${what} after ${timeoutMs} ms`);
}
