// Runs on whatever Node started npm, before anything is installed.
import { spawnSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { delimiter, dirname, join } from "node:path";
import { ROOT } from "../bin/build-cache.js";

const PNPM_VERSION = "12.31.0";
const NODE_FOLDER = join(ROOT, ".tools", "node");
const PNPM_FOLDER = join(ROOT, ".tools", "pnpm");
const WINDOWS = process.platform === "win32";
const NODE_BIN = WINDOWS ? NODE_FOLDER : join(NODE_FOLDER, "bin");

/** Where the user typed the command. npm itself moves to the checkout's root. */
export const USER_FOLDER = process.env.INIT_CWD ?? process.cwd();

/** @param {string} message */
function fail(message) {
  console.error(message);
  process.exit(1);
}

/** @param {string} path */
function readIfThere(path) {
  return existsSync(path) ? readFileSync(path, "utf8") : undefined;
}

/**
 * Runs a program with the project's tools first on the path, and returns its exit code.
 * @param {string[]} command
 * @param {{ cwd?: string, toStderr?: boolean }} [options]
 */
export function run([program = "", ...args], { cwd = ROOT, toStderr = false } = {}) {
  const tools = [
    NODE_BIN,
    join(PNPM_FOLDER, "node_modules", ".bin"),
    join(ROOT, "node_modules", ".bin"),
    dirname(process.execPath),
  ];
  const PATH = [...tools, process.env.PATH].join(delimiter);
  const quiet = { EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1", npm_config_loglevel: "error" };
  // On Windows, npm's programs are batch files, which only a shell starts.
  const words = WINDOWS ? args.map((arg) => `"${arg}"`) : args;
  const { status, error } = spawnSync(program, words, {
    cwd,
    env: { ...process.env, ...quiet, PATH },
    shell: WINDOWS,
    stdio: toStderr ? ["ignore", 2, 2] : "inherit",
  });
  if (error) console.error(`Could not run ${program}: ${error.message}`);
  return status ?? 1;
}

/**
 * A step of the set-up. It leaves standard input and output to the command that follows.
 * @param {string} title
 * @param {string[]} command
 * @param {string} [cwd]
 */
export function step(title, command, cwd) {
  console.error(`${title}…`);
  if (run(command, { cwd, toStderr: true }) !== 0) fail(`${title} failed.`);
}

/** Expo and the test tools need Node 22.13. The command itself runs on Node 20. */
function ensureNode() {
  const [major = 0, minor = 0] = process.versions.node.split(".").map(Number);
  if (major > 22 || (major === 22 && minor >= 13)) return;
  if (existsSync(join(NODE_BIN, WINDOWS ? "node.exe" : "node"))) return;
  if (spawnSync("micromamba", ["--version"]).error) {
    fail(
      `Working in this checkout needs Node 22.13 or newer, and this is Node ${process.versions.node}.\n` +
        "Install Node 24 from https://nodejs.org, or install micromamba and this will fetch it.",
    );
  }
  const create = [
    "create",
    "--yes",
    "--quiet",
    "--prefix",
    NODE_FOLDER,
    "--channel",
    "conda-forge",
  ];
  step("Installing Node 24 in .tools/node", ["micromamba", ...create, "nodejs=24"]);
}

function ensurePnpm() {
  const manifest = readIfThere(join(PNPM_FOLDER, "node_modules", "pnpm", "package.json"));
  if (manifest && JSON.parse(manifest).version === PNPM_VERSION) return;
  const install = ["install", "--prefix", PNPM_FOLDER, "--no-audit", "--no-fund"];
  step("Installing pnpm in .tools/pnpm", ["npm", ...install, `pnpm@${PNPM_VERSION}`]);
}

/** pnpm keeps a copy of the lockfile that it last installed. */
function ensureDependencies() {
  const installed = readIfThere(join(ROOT, "node_modules", ".pnpm", "lock.yaml"));
  if (installed === readIfThere(join(ROOT, "pnpm-lock.yaml"))) return;
  step("Installing dependencies", ["pnpm", "install", "--frozen-lockfile"]);
}

/** Does nothing, and says nothing, when all is in place. */
export function setUp() {
  ensureNode();
  ensurePnpm();
  ensureDependencies();
}
