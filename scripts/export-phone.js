// The phone bundles catch imports that only the web accepts. They need no mobile SDK.
import { join } from "node:path";
import { ROOT } from "../bin/build-cache.js";
import { setUp, step } from "./toolchain.js";

const output = ["--output-dir", ".cache/phone-bundles"];
// Hermes has no bytecode compiler for Linux on Arm.
const bytecode = process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];

setUp();
step(
  "Exporting the iOS and Android bundles",
  ["expo", "export", "--platform", "ios", "--platform", "android", ...output, ...bytecode],
  join(ROOT, "apps", "mobile"),
);
