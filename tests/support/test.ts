import { test as base } from "vitest";
import { Lab } from "./lab.ts";

/** Vitest's `test`, whose `lab` is closed afterwards, whatever happened. */
export const test = base.extend<{ lab: Lab }>({
  // biome-ignore lint/correctness/noEmptyPattern: Vitest reads a fixture's needs from this pattern
  lab: async ({}, use) => {
    const lab = new Lab();
    await use(lab);
    await lab.close();
  },
});
