import { execFileSync } from "node:child_process";
import { cpSync, existsSync, readdirSync, readFileSync } from "node:fs";
import { delimiter, join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import { describe, expect } from "vitest";
import { hashFile, makeFile } from "./support/files.ts";
import { test } from "./support/test.ts";

const ROOT = fileURLToPath(new URL("..", import.meta.url));
const manifest = (folder) => JSON.parse(readFileSync(join(ROOT, folder, "package.json"), "utf8"));
const exec = (cwd, ...[program, ...args]) => execFileSync(program, args, { cwd, encoding: "utf8" });

const nodes = process.env.PATH.split(delimiter).map((folder) => join(folder, "node"));
const findNode = (major) =>
  nodes.find((node) => existsSync(node) && exec(ROOT, node, "-v").startsWith(`v${major}.`));
const [NODE_20, NODE_24] = [findNode(20), findNode(24)];
const hasWindow = existsSync(join(ROOT, "apps/mobile/dist/index.html"));

/** Installs with the oldest Node at hand, and returns the installed command. */
async function install(lab, source) {
  const prefix = lab.folder();
  const PATH = [join(NODE_20 ?? process.execPath, ".."), process.env.PATH].join(delimiter);
  const command = ["npm", "install", "--global", "--prefix", prefix, "--prefer-offline", source];
  const env = { PATH, npm_config_loglevel: "error" };
  await lab.spawn(command, { cwd: prefix, env }).succeeded();
  const libraries = readdirSync(join(prefix, "lib/node_modules/device-file-sharing/node_modules"));
  expect(libraries.filter((name) => /expo|react-native|typescript/.test(name))).toEqual([]);
  return join(prefix, "bin", "dfs");
}

async function expectSharing(lab, program) {
  const sender = lab.device("Kitchen laptop", { program });
  const receiver = lab.device("Study desktop", { program });
  const file = await makeFile(join(lab.folder(), "clip.mp4"), 40_000_000);
  const receiving = await receiver.receive(["--once", "--yes"], { input: "y\n" });
  await sender.send(receiver.name, [file], { input: "y\n" }).succeeded();
  await receiving.succeeded();
  expect(await hashFile(join(receiver.inbox, "clip.mp4"))).toBe(await hashFile(file));

  const room = sender.run(["room", "host", "--out", sender.inbox]);
  const page = await fetch((await room.next({ event: "link" })).url);
  expect(await page.text()).toMatch(/<script>.{10000}/s);
}

const openWindow = (lab, program) =>
  lab
    .device("Kitchen laptop", { program, env: { DFS_WINDOW_DIR: "" } })
    .run(["--no-open", "--out", lab.folder()]);

test("the package declares what each part of the command needs at run time", () => {
  const root = manifest(".");
  for (const field of ["dependencies", "optionalDependencies"]) {
    const needed = ["apps/computer", "apps/guest", "packages/core", "packages/view"]
      .flatMap((folder) => Object.entries(manifest(folder)[field] ?? {}))
      .filter(([name]) => !name.startsWith("@dfs/"));
    const { esbuild: _, ...declared } = root[field];
    const { esbuild: __, ...expected } = Object.fromEntries(needed);
    expect(declared).toEqual(expected);
  }
});

describe.skipIf(process.platform === "win32")("npm install --global", { timeout: 400_000 }, () => {
  const programsOf = (dfs) =>
    [...new Set([NODE_20, NODE_24 ?? process.execPath])].flatMap((it) => (it ? [[it, dfs]] : []));

  test.skipIf(!hasWindow)("of the tarball shares, and opens the window", async ({ lab }) => {
    const folder = lab.folder();
    exec(ROOT, "npm", "pack", "--pack-destination", folder);
    const dfs = await install(lab, join(folder, readdirSync(folder)[0]));
    for (const program of programsOf(dfs)) {
      await expectSharing(lab, program);
      const { url } = await openWindow(lab, program).next({ event: "link" });
      const [, script] = /<script src="(.+?)"/.exec(await (await fetch(url)).text());
      expect((await fetch(new URL(script, url))).status).toBe(200);
    }
  });

  test.skipIf(!existsSync(join(ROOT, ".git")))(
    "of a git URL shares, and says how to get the window",
    async ({ lab }) => {
      // The work tree as it stands, committed or not.
      const repository = lab.folder();
      const files = exec(ROOT, "git", "ls-files", "-zco", "--exclude-standard").split("\0");
      for (const file of files.filter((it) => it && existsSync(join(ROOT, it)))) {
        cpSync(join(ROOT, file), join(repository, file));
      }
      const author = ["-c", "user.name=Test", "-c", "user.email=test@example.invalid"];
      for (const args of [
        ["init", "-q"],
        ["add", "."],
        ["commit", "-qm", "Test"],
      ]) {
        exec(repository, "git", ...author, ...args);
      }
      const dfs = await install(lab, `git+${pathToFileURL(repository)}`);
      for (const program of programsOf(dfs)) {
        await expectSharing(lab, program);
        const window = openWindow(lab, program);
        expect(await window.exited).toBe(1);
        expect(window.stderr.trim().split("\n")).toEqual([expect.stringContaining("npm start")]);
      }
    },
  );
});
