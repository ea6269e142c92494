// Plain JavaScript, since it runs before anything is bundled.
import { createRequire } from "node:module";

// Importing a built-in module loads all of its lazy parts, which every start would pay for.
const require = createRequire(import.meta.url);
const fs = require("node:fs");
const path = require("node:path");

export const ROOT = require("node:url").fileURLToPath(new URL("..", import.meta.url));

/** A command that is still running loads its chunks late, so old ones stay for a while. */
const KEEP_MS = 14 * 24 * 60 * 60 * 1000;

/** @typedef {{ output: string, inputs: string[] }} Built */

/** Beside the sources if that can be written, else in the user's own cache. */
function* cacheFolders() {
  yield path.join(ROOT, ".cache", "dfs");
  const home = require("node:os").homedir();
  const { LOCALAPPDATA, XDG_CACHE_HOME } = process.env;
  const base = process.platform === "darwin" ? path.join(home, "Library", "Caches") : LOCALAPPDATA;
  const install = require("node:crypto").createHash("sha256").update(ROOT).digest("hex");
  const caches = XDG_CACHE_HOME || base || path.join(home, ".cache");
  yield path.join(caches, "device-file-sharing", install.slice(0, 12));
}

/** The change time, because unpacking and copying can keep a modified time. */
function stampOf(/** @type {string} */ file) {
  return fs.statSync(file, { throwIfNoEntry: false })?.ctimeMs ?? 0;
}

/** @returns {string | undefined} */
function findFresh(/** @type {string} */ record) {
  try {
    const { root, output, stamps } = JSON.parse(fs.readFileSync(record, "utf8"));
    const fresh = Object.entries(stamps).every(([file, stamp]) => stampOf(file) === stamp);
    return root === ROOT && fresh && fs.existsSync(output) ? output : undefined;
  } catch {
    return undefined;
  }
}

/**
 * Other processes see the old file or the new one, never a part.
 * @param {string} file
 * @param {string | Uint8Array} contents
 */
export function writeWhole(file, contents) {
  const draft = `${file}.${process.pid}`;
  fs.writeFileSync(draft, contents);
  try {
    fs.renameSync(draft, file);
  } catch (error) {
    fs.rmSync(draft);
    // Windows refuses while another process reads the same build.
    if (!fs.existsSync(file)) throw error;
  }
}

function writableFolder() {
  for (const folder of cacheFolders()) {
    try {
      fs.mkdirSync(folder, { recursive: true });
      fs.rmdirSync(fs.mkdtempSync(path.join(folder, "probe-")));
      return folder;
    } catch {
      // Read-only: try the next.
    }
  }
  const folder = fs.mkdtempSync(path.join(require("node:os").tmpdir(), "dfs-"));
  process.on("exit", () => fs.rmSync(folder, { recursive: true, force: true }));
  return folder;
}

function prune(/** @type {string} */ folder) {
  for (const name of fs.readdirSync(folder)) {
    const file = path.join(folder, name);
    if (Date.now() - stampOf(file) > KEEP_MS) fs.rmSync(file, { recursive: true, force: true });
  }
}

/**
 * Returns the path of a build's output, and builds it only if one of its inputs has changed.
 * @param {string} name
 * @param {(folder: string) => Promise<Built>} build
 * @returns {Promise<string>}
 */
export async function cached(name, build) {
  for (const folder of cacheFolders()) {
    const output = findFresh(path.join(folder, `${name}.json`));
    if (output) return output;
  }
  const cache = writableFolder();
  const folder = path.join(cache, name);
  fs.mkdirSync(folder, { recursive: true });
  const startedAt = Date.now();
  const { output, inputs } = await build(folder);
  prune(folder);

  const manifests = ["package.json", "pnpm-lock.yaml"].map((file) => path.join(ROOT, file));
  const stamps = [...inputs, ...manifests].map(
    (file) => /** @type {const} */ ([file, stampOf(file)]),
  );
  // A file that was edited during the build may have been read before the edit.
  if (stamps.every(([, stamp]) => stamp < startedAt)) {
    const record = { root: ROOT, output, stamps: Object.fromEntries(stamps) };
    writeWhole(path.join(cache, `${name}.json`), JSON.stringify(record));
  }
  return output;
}
