import { describe, expect, it } from "vitest";
import type { Files } from "../ports/files";
import { expectBytes, expectFailure, MIB, pattern, type SetUp } from "./helpers";

export interface FilesSubject {
  files: Files;
  /** An empty folder that the app may write to. */
  folder: string;
  /** False where the platform cannot set a file's date. */
  setsDates: boolean;
}

export function filesContract(name: string, setUp: SetUp<FilesSubject>): void {
  async function prepare() {
    const subject = await setUp();
    const { files, folder } = subject;
    const at = (path: string) => files.join(folder, path);
    const put = async (path: string, bytes: Uint8Array, modifiedAt?: number) => {
      const writer = await files.openWriter(at(path));
      await writer.write(0, bytes);
      await writer.close(modifiedAt);
    };
    const get = async (uri: string) => {
      const reader = await files.openReader(uri);
      return reader.read(0, reader.size + 1).finally(() => reader.close());
    };
    return { ...subject, at, put, get };
  }

  describe(`files: ${name}`, () => {
    it.each([0, 1, MIB + 1])("reads back %i bytes", async (size) => {
      const { files, at, put, get } = await prepare();
      await put("a", pattern(size + 3).subarray(3));
      expect(await files.stat(at("a"))).toMatchObject({ kind: "file", size });
      expectBytes(await get(at("a")), pattern(size + 3).subarray(3));
    });

    it("reads at any offset, into fresh bytes, and short only at the end", async () => {
      const { files, at, put } = await prepare();
      const bytes = pattern(100);
      await put("a", bytes);
      const reader = await files.openReader(at("a"));
      const middle = await reader.read(40, 10);
      expectBytes(await reader.read(0, 10), bytes.subarray(0, 10));
      expectBytes(await reader.read(95, 10), bytes.subarray(95));
      expect(await reader.read(100, 10)).toHaveLength(0);
      expectBytes(middle, bytes.subarray(40, 50));
      await reader.close();
    });

    it("keeps a file's bytes when it is opened again to write", async () => {
      const { files, at, put, get } = await prepare();
      await put("a", Uint8Array.of(1, 2, 3));
      const writer = await files.openWriter(at("a"));
      await writer.write(2, Uint8Array.of(8, 9));
      await writer.close();
      expect([...(await get(at("a")))]).toEqual([1, 2, 8, 9]);
    });

    it("keeps the date through a move", async ({ skip }) => {
      const { files, at, put, setsDates } = await prepare();
      skip(!setsDates, "this platform cannot set dates");
      const modifiedAt = Date.UTC(2001, 1, 3, 4, 5, 6, 789);
      await put("a", pattern(1), modifiedAt);
      await files.move(at("a"), at("b"));
      expect(await files.stat(at("b"))).toMatchObject({ modifiedAt });
    });

    it("notices a change while a file is open, and between opens", async () => {
      const { files, at, put } = await prepare();
      await put("a", pattern(10));
      const [first, same] = [await files.openReader(at("a")), await files.openReader(at("a"))];
      expect(same.version).toBe(first.version);
      expect(await first.isUnchanged()).toBe(true);
      await put("a", pattern(11));
      const later = await files.openReader(at("a"));
      expect(await first.isUnchanged()).toBe(false);
      expect(later.version).not.toBe(first.version);
      for (const reader of [first, same, later]) await reader.close();
    });

    it("lists names as they are, with uris that open", async () => {
      const { files, folder, at, put, get } = await prepare();
      const names = ["100% a#b.txt", "a%20b", "ñ🙂.png"];
      for (const each of names) await put(each, pattern(each.length));
      await files.ensureFolder(at("x/y"));
      const entries = await files.list(folder);
      expect(entries.map((entry) => entry.name).sort()).toEqual([...names, "x"].sort());
      for (const entry of entries) {
        expect(entry.kind).toBe(entry.name === "x" ? "folder" : "file");
        if (entry.kind === "file") expectBytes(await get(entry.uri), pattern(entry.name.length));
        else expect(await files.list(entry.uri)).toMatchObject([{ name: "y", kind: "folder" }]);
      }
    });

    it("says what is missing", async () => {
      const { files, at } = await prepare();
      expect(await files.stat(at("none/none"))).toBeNull();
      await expectFailure(files.openReader(at("none")), "source-missing");
      await expectFailure(files.list(at("none")), "source-missing");
      await expectFailure(files.move(at("none"), at("b")), "write-failed");
      expect(await files.stat(at("b"))).toBeNull();
    });

    it("makes a folder only where the name is free", async () => {
      const { files, at, put } = await prepare();
      await put("file", pattern(1));
      expect(await files.makeFolder(at("a"))).toBe(true);
      expect(await files.makeFolder(at("a"))).toBe(false);
      expect(await files.makeFolder(at("file"))).toBe(false);
      await files.ensureFolder(at("a"), true);
      expect(await files.stat(at("file"))).toMatchObject({ kind: "file", size: 1 });
    });

    it("never moves onto a name that is taken", async () => {
      const { files, at, put, get } = await prepare();
      await put("a", Uint8Array.of(1));
      await put("b", Uint8Array.of(2));
      await files.makeFolder(at("folder"));
      expect(await files.move(at("a"), at("b"))).toBe(false);
      expect(await files.move(at("a"), at("folder"))).toBe(false);
      expect([...(await get(at("b")))]).toEqual([2]);
      expect(await files.move(at("a"), at("folder/c"))).toBe(true);
      expect([...(await get(at("folder/c")))]).toEqual([1]);
      expect(await files.stat(at("a"))).toBeNull();
    });

    it("gives a name to only one of two moves at once", async () => {
      const { files, folder, at, put } = await prepare();
      await put("a", Uint8Array.of(1));
      await put("b", Uint8Array.of(2));
      const moved = await Promise.all(["a", "b"].map((from) => files.move(at(from), at("c"))));
      expect(moved.sort()).toEqual([false, true]);
      expect(await files.list(folder)).toHaveLength(2);
    });

    it("removes trees, and empty folders only when asked so", async () => {
      const { files, folder, at, put } = await prepare();
      await files.ensureFolder(at("a/b"));
      await files.ensureFolder(at("empty"));
      await put("a/b/c", pattern(1));
      for (const path of ["a/b", "empty", "none"]) await files.removeIfEmpty(at(path));
      expect(await files.stat(at("a/b/c"))).not.toBeNull();
      for (const path of ["a", "none"]) await files.remove(at(path));
      expect(await files.list(folder)).toEqual([]);
    });

    it("describes the disk, and takes a name as long as it says", async () => {
      const { files, folder, at, put } = await prepare();
      expect(await files.freeBytes(folder)).toBeGreaterThan(MIB);
      const longest = "n".repeat((await files.nameRules(folder)).maxBytes);
      await put(longest, pattern(1));
      expect(await files.stat(at(longest))).toMatchObject({ size: 1 });
    });

    it("moves a file from staging to the inbox", async () => {
      const { files, folder, at } = await prepare();
      const staging = files.stagingRoot(folder);
      await files.ensureFolder(staging, true);
      await (await files.openWriter(files.join(staging, "0"))).close();
      expect(await files.move(files.join(staging, "0"), at("a"))).toBe(true);
      expect(await files.stat(at("a"))).toMatchObject({ kind: "file", size: 0 });
    });
  });
}
