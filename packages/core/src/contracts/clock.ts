import { describe, expect, it } from "vitest";
import type { Clock } from "../ports/clock";
import type { SetUp } from "./helpers";

export interface ClockSubject {
  /** A fake one must be kept running. */
  clock: Clock;
}

export function clockContract(name: string, setUp: SetUp<ClockSubject>): void {
  describe(`clock: ${name}`, () => {
    it("runs timers later, in order, and not once cancelled", async () => {
      const { clock } = await setUp();
      const ran: string[] = [];
      const startedAt = clock.now();
      clock.after(0, () => ran.push("first"));
      clock.after(10, () => ran.push("cancelled"))();
      clock.after(20, () => ran.push("second"));
      const ended = new Promise<void>((resolve) => clock.after(50, resolve));
      expect(ran).toEqual([]);
      await ended;
      expect(ran).toEqual(["first", "second"]);
      expect(clock.now()).toBeGreaterThan(startedAt);
    });

    it("lets a timer run during a long job that breathes", async () => {
      const { clock } = await setUp();
      let ran = false;
      clock.after(0, () => {
        ran = true;
      });
      const deadline = Date.now() + 10_000;
      do await clock.breathe();
      while (!ran && Date.now() < deadline);
      expect(ran).toBe(true);
    });
  });
}
