import { existsSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { ROOT } from "../bin/build-cache.js";
import { run, setUp } from "./toolchain.js";
import { exportWindow } from "./window-export.js";

const packages = ["packages", "apps"].flatMap((parent) =>
  readdirSync(join(ROOT, parent)).map((name) => `${parent}/${name}`),
);
const typed = [
  ...packages,
  "packages/core/src/testing",
  "apps/mobile/rig",
  "apps/mobile/rig/testing",
  "tests",
].filter((folder) => existsSync(join(ROOT, folder, "tsconfig.json")));
const vitest = (/** @type {string} */ project) => run(["vitest", "run", "--project", project]);

/** @type {Record<string, () => number>} */
const CHECKS = {
  lint: () => run(["biome", "ci", "--error-on-warnings"]),
  types: () => Math.max(...typed.map((folder) => run(["tsc", "--project", folder]))),
  unused: () => run(["knip"]),
  unit: () => vitest("unit"),
  screens: () => run(["jest"], { cwd: join(ROOT, "apps", "mobile") }),
  e2e() {
    exportWindow();
    return vitest("e2e");
  },
};

const asked = process.argv.slice(2);
if (!asked.every((name) => Object.hasOwn(CHECKS, name))) {
  console.error(`Usage: npm test [-- ${Object.keys(CHECKS).join(" ")}]`);
  process.exit(2);
}

setUp();
const summary = [];
for (const [name, check] of Object.entries(CHECKS)) {
  if (asked.length > 0 && !asked.includes(name)) continue;
  console.log(`\n== ${name}`);
  const startedAt = Date.now();
  const passed = check() === 0;
  const seconds = Math.round((Date.now() - startedAt) / 1000);
  summary.push(`${passed ? "passed" : "FAILED"}  ${name} (${seconds} s)`);
  if (!passed) process.exitCode = 1;
}
console.log(`\n${summary.join("\n")}`);
