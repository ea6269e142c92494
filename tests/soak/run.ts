import { createHash, randomInt } from "node:crypto";
import { join } from "node:path";
import { parseArgs } from "node:util";
import { COMMAND, PHONE_RIG } from "../support/device.ts";
import { hashFile, makeFile } from "../support/files.ts";
import { Lab } from "../support/lab.ts";
import { canMakeDisks, canMakeNetworks } from "../support/machine.ts";
import { SCENARIOS } from "./scenarios.ts";

// npm run soak -- [FILTER...] [--seed N] [--faults N] [--bytes N]
const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    seed: { type: "string", default: String(randomInt(1e6)) },
    faults: { type: "string", default: "100" },
    bytes: { type: "string", default: "2e9" },
  },
});

const chosen = Object.entries({ command: COMMAND, "phone rig": PHONE_RIG })
  .flatMap(([who, program]) =>
    Object.entries(SCENARIOS).map(([name, play]) => ({ title: `${who} / ${name}`, program, play })),
  )
  .filter(
    ({ title }) => positionals.length === 0 || positionals.some((word) => title.includes(word)),
  );

if (chosen.length === 0) throw new Error(`No scenario has "${positionals}" in its name.`);
if (!canMakeNetworks || !canMakeDisks) {
  throw new Error("The soak needs Linux, root, iproute2 and nftables.");
}

function seededRandom(seed: string): () => number {
  let count = 0;
  return () => createHash("sha256").update(`${seed} ${count++}`).digest().readUInt32BE() / 2 ** 32;
}

const bytes = Number(options.bytes);
const path = await makeFile(join(new Lab().folder(), "video.mp4"), bytes);
const video = { path, bytes, hash: await hashFile(path) };
console.log(`${bytes} bytes, seed ${options.seed}`);

for (const { title, program, play } of chosen) {
  const lab = new Lab();
  const startedAt = performance.now();
  const random = seededRandom(options.seed);
  const outcome = await play({ lab, program, video, faults: Number(options.faults), random }).catch(
    (error) => {
      process.exitCode = 1;
      return `FAILED: ${error}`;
    },
  );
  console.log(`${title}: ${outcome}; ${Math.round((performance.now() - startedAt) / 1000)} s`);
  await lab.close();
}
