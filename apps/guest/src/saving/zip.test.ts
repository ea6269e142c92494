import "../testing/thread-workers";
import { execFileSync, spawnSync } from "node:child_process";
import { randomBytes } from "node:crypto";
import { mkdtemp, open, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { describe, expect, it, onTestFinished } from "vitest";
import { Journal } from "../spool/journal";
import { Spool } from "../spool/spool";
import { ZipPacker } from "./zip-packer";

const hasUnzip = spawnSync("unzip", ["-v"]).status === 0;
const AS_TEXT = {
  encoding: "utf8",
  env: { ...process.env, LC_ALL: "C.UTF-8" },
  maxBuffer: 2 ** 26,
};

async function setUp() {
  const folder = await mkdtemp(join(tmpdir(), "dfs-zip-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  const path = join(folder, "all.zip");
  const packer = new ZipPacker();
  const spool = new Spool(new Journal({ name: "save", secret: randomBytes(32) }), packer.leadOf);
  const sink = spool.sink((item) => item.path);
  const items = new Map();

  async function add(name, chunks, facts = {}) {
    const item = {
      type: "file",
      path: name,
      size: chunks.join("").length,
      modifiedAt: 0,
      ...facts,
    };
    items.set(name, item);
    packer.names.set(name, name);
    let at = 0;
    for (const chunk of chunks) {
      await (await sink.open(item)).write(at, Buffer.from(chunk));
      at += chunk.length;
    }
  }

  /** The file named `hole` has only a size, and takes no room. */
  async function pack() {
    const parts = packer.partsOf([...items]);
    const cut = parts.includes("hole") ? parts.indexOf("hole") : parts.length;
    const before = await (await spool.join(parts.slice(0, cut))).bytes();
    const after = await (await spool.join(parts.slice(cut + 1))).bytes();
    const handle = await open(path, "w");
    await handle.write(before);
    await handle.write(after, 0, after.length, before.length + (items.get("hole")?.size ?? 0));
    await handle.close();
    return (flags, ...names) => execFileSync("unzip", [flags, path, ...names], AS_TEXT);
  }
  return { add, pack };
}

describe.skipIf(!hasUnzip)("a ZIP as unzip reads it", () => {
  it("holds files, empty ones and folders, with their names, dates and modes", async () => {
    const { add, pack } = await setUp();
    await add("trip/ñ🙂.txt", ["Hello"], {
      modifiedAt: new Date(2001, 8, 9, 17, 46, 40).getTime(),
    });
    await add("empty", [""]);
    await add("trip/nothing", [], { type: "folder", modifiedAt: 8e15 });
    const unzip = await pack();
    expect(unzip("-p")).toBe("Hello");
    expect(unzip("-ZT").split("\n").slice(2, 5)).toEqual([
      expect.stringMatching(/^-rw-r--r-- .* 5 .* 20010909\.174640 trip\/ñ🙂\.txt$/),
      expect.stringMatching(/^-rw-r--r-- .* 0 .* 19800101\.000000 empty$/),
      expect.stringMatching(/^drwxr-xr-x .* 0 .* 21071231\.000000 trip\/nothing\/$/),
    ]);
  });

  it("holds the last version of a file that was sent afresh", async () => {
    const { add, pack } = await setUp();
    for (const name of ["longer", "shorter", "emptied"]) await add(name, ["old"]);
    await add("longer", ["in ", "three ", "chunks,"]);
    await add("shorter", ["1"]);
    await add("emptied", [""]);
    const unzip = await pack();
    expect(unzip("-tq")).toContain("No errors");
    expect(unzip("-p")).toBe("in three chunks,1");
  });

  it("holds small and large files that lie across the spool's streams", async () => {
    const { add, pack } = await setUp();
    const text = (length) => randomBytes(length / 2).toString("hex");
    const files = Array.from({ length: 300 }, (_, at) =>
      at % 100 === 7 ? [text(1 << 20), text(1 << 20), text(10)] : [text(20_000)],
    );
    for (const [at, chunks] of files.entries()) await add(String(at), chunks);
    expect((await pack())("-p") === files.flat().join("")).toBe(true);
  });

  it.each([2 ** 32 - 100, 2 ** 32, 5 * 2 ** 30])("goes on past a file of %d", async (size) => {
    const { add, pack } = await setUp();
    await add("a", ["first"]);
    await add("hole", [], { size });
    await add("b", ["ne", "xt"]);
    await add("c", ["last"]);
    const unzip = await pack();
    expect(unzip("-l")).toMatch(new RegExp(`${size} .* hole`));
    expect(unzip("-p", "a", "b", "c")).toBe("firstnextlast");
  });

  it("counts as many entries as a save may have", async () => {
    const { add, pack } = await setUp();
    for (let at = 0; at < 65_535; at++) await add(String(at), [], { type: "folder" });
    expect((await pack())("-Zt")).toContain("65535 files");
  });
});
