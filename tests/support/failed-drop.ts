import { rmSync } from "node:fs";
import { join } from "node:path";
import { MIB, makeTree } from "./files.ts";
import type { Lab } from "./lab.ts";
import type { Run } from "./run.ts";
import { tapLink } from "./wiretap.ts";

/** Joins a room on loopback and drops "trip", whose second file is deleted before its turn. */
export async function dropWithFailure(lab: Lab, link: string): Promise<Run> {
  const trip = await makeTree(join(lab.folder(), "trip"), { "a.mp4": 32 * MIB, "b.mp4": MIB });
  const tap = await tapLink(lab, link);
  const held = tap.holdAfter(MIB, "up");
  const device = lab.device("Hall computer");
  const run = device.run(["room", "join", tap.link, trip, "--out", device.inbox]);
  await held;
  rmSync(join(trip, "b.mp4"));
  tap.cut();
  tap.restore();
  await run.next({ event: "status", direction: "out", error: "items-failed" });
  return run;
}
