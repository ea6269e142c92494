import { execFileSync } from "node:child_process";
import fs from "node:fs";
import { join } from "node:path";
import { filesContract } from "@dfs/core/contracts/files";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { tempFolder } from "../testing/temp-folder";
import { createNodeFiles } from "./files";

const files = createNodeFiles();

function failWith(call, code) {
  const spy = vi.spyOn(fs, call).mockImplementation(() => {
    throw Object.assign(new Error(code), { code });
  });
  onTestFinished(() => spy.mockRestore());
}

filesContract("Node, on a disk without hard links", () => {
  failWith("linkSync", "EPERM");
  return { files, folder: tempFolder(), setsDates: true };
});

it.each([
  ["ENOSPC", "no-space"],
  ["EDQUOT", "no-space"],
  ["EIO", "write-failed"],
])("reports a write that ends in %s as %s", async (systemCode, code) => {
  const writer = await files.openWriter(join(tempFolder(), "a"));
  failWith("writeSync", systemCode);
  await expect(writer.write(0, Uint8Array.of(1))).rejects.toMatchObject({ code });
  await writer.close();
});

it("never reaches another file through a closed writer", async () => {
  const folder = tempFolder();
  const closed = await files.openWriter(join(folder, "a"));
  await closed.close();
  const other = await files.openWriter(join(folder, "b"));
  await expect(closed.write(0, Uint8Array.of(1))).rejects.toThrow();
  await closed.close();
  await other.write(0, Buffer.from("b"));
  await other.close();
  expect(fs.readFileSync(join(folder, "b"), "utf8")).toBe("b");
});

it("describes the disk of an inbox that does not exist yet", async () => {
  const inbox = join(tempFolder(), "not", "yet");
  expect(await files.freeBytes(inbox)).toBeGreaterThan(0);
  expect((await files.nameRules(inbox)).maxBytes).toBeGreaterThan(100);
  expect(fs.existsSync(inbox)).toBe(false);
});

describe.runIf(process.platform === "linux")("on Linux", () => {
  it.each([true, false])("follows no link (hard links: %s)", async (hardLinks) => {
    if (!hardLinks) failWith("linkSync", "EPERM");
    const [folder, outside] = [tempFolder(), tempFolder()];
    const at = (name) => join(folder, name);
    fs.writeFileSync(join(outside, "kept"), "kept");
    fs.writeFileSync(at("new"), "new");
    fs.symlinkSync(join(outside, "kept"), at("link"));
    fs.symlinkSync(join(outside, "none"), at("dangling"));
    fs.symlinkSync(outside, at("folder"));

    for (const name of ["link", "dangling", "folder"]) {
      expect(await files.stat(at(name))).toMatchObject({ kind: "other" });
      expect(await files.move(at("new"), at(name))).toBe(false);
      expect(await files.makeFolder(at(name))).toBe(false);
      await expect(files.openWriter(at(name))).rejects.toMatchObject({ code: "write-failed" });
      await expect(files.openReader(at(name))).rejects.toMatchObject({ code: "source-unreadable" });
      await files.remove(at(name));
    }
    expect(fs.readdirSync(folder)).toEqual(["new"]);
    expect(fs.readdirSync(outside)).toEqual(["kept"]);
    expect(fs.readFileSync(join(outside, "kept"), "utf8")).toBe("kept");
  });

  it("refuses a pipe without waiting for it", async () => {
    const pipe = join(tempFolder(), "pipe");
    execFileSync("mkfifo", [pipe]);
    await expect(files.openReader(pipe)).rejects.toMatchObject({ code: "source-unreadable" });
  });

  it("reads files and folders whose names are not UTF-8", async () => {
    const folder = tempFolder();
    fs.mkdirSync(Buffer.from(`${folder}/caf\xe9`, "latin1"));
    fs.writeFileSync(Buffer.from(`${folder}/caf\xe9/a.txt`, "latin1"), "inside");
    const [odd] = await files.list(folder);
    expect(odd).toMatchObject({ name: "caf\ufffd", kind: "folder" });
    const [file] = await files.list(odd.uri);
    const reader = await files.openReader(file.uri);
    expect(Buffer.from(await reader.read(0, 10)).toString()).toBe("inside");
    await reader.close();
  });

  it("moves between disks, with the date, and still never overwrites", async () => {
    const [from, to] = [join(tempFolder(), "a"), tempFolder("/dev/shm")];
    fs.writeFileSync(from, "moved");
    fs.utimesSync(from, 1000, 1000);
    fs.writeFileSync(join(to, "taken"), "kept");
    expect(await files.move(from, join(to, "taken"))).toBe(false);
    expect(await files.move(from, join(to, "a"))).toBe(true);
    expect(await files.list(to)).toMatchObject([
      { name: "a", size: 5, modifiedAt: 1_000_000 },
      { name: "taken", size: 4 },
    ]);
    expect(fs.existsSync(from)).toBe(false);
  });

  it("notices an edit that puts the size and date back", async () => {
    const file = join(tempFolder(), "a");
    const write = (text) => {
      fs.writeFileSync(file, text);
      fs.utimesSync(file, 1000, 1000);
    };
    write("one");
    const reader = await files.openReader(file);
    await vi.waitFor(async () => {
      write("two");
      expect(await reader.isUnchanged()).toBe(false);
    });
    await reader.close();
  });

  it.each([
    [0x4d44, "fat"],
    [0xfe534d42, "windows"],
    [0xef53, "posix"],
  ])("knows the name rules of disk type %i", async (type, style) => {
    const spy = vi.spyOn(fs, "statfsSync").mockReturnValue({ type });
    onTestFinished(() => spy.mockRestore());
    expect(await files.nameRules(tempFolder())).toMatchObject({ style });
  });
});
