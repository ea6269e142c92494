import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { ROOT } from "../bin/build-cache.js";
import { step } from "./toolchain.js";

const MOBILE = join(ROOT, "apps", "mobile");
const STAMP = join(MOBILE, "dist", ".sources");
const SOURCES = [
  "apps/mobile/src",
  "apps/mobile/assets",
  "apps/computer/src/window",
  "packages/core/src",
  "packages/view/src",
];

/** By content, since an export takes a minute and switching branches changes only dates. */
function digestSources() {
  const files = [
    join(ROOT, "pnpm-lock.yaml"),
    ...readdirSync(MOBILE).map((name) => join(MOBILE, name)),
    ...SOURCES.map((folder) => join(ROOT, folder)).flatMap((folder) =>
      readdirSync(folder, { recursive: true, encoding: "utf8" }).map((name) => join(folder, name)),
    ),
  ];
  const hash = createHash("sha256");
  for (const file of files.sort()) {
    // Expo writes expo-env.d.ts itself, and no type reaches the bundle anyway.
    if (/\.(test\.tsx?|d\.ts)$/.test(file) || !statSync(file).isFile()) continue;
    hash.update(file.slice(ROOT.length)).update(readFileSync(file));
  }
  return hash.digest("hex");
}

/** Exports the app's screens for the window, unless the last export is of the same sources. */
export function exportWindow() {
  const digest = digestSources();
  if (existsSync(STAMP) && readFileSync(STAMP, "utf8") === digest) return;
  step("Building the window (about a minute)", ["expo", "export", "--platform", "web"], MOBILE);
  writeFileSync(STAMP, digest);
}
