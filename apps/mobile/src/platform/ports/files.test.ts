import {
  existsSync,
  mkdirSync,
  readdirSync,
  renameSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from "node:fs";
import { dirname, join } from "node:path";
import { expect, it } from "vitest";
import { SYSTEMS, scratchFolder, startPlatform } from "../../../rig/testing/phone";

function put(path, content) {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
  return path;
}

async function textOf(files, uri) {
  const reader = await files.openReader(uri);
  const bytes = await reader.read(0, reader.size + 1).finally(reader.close);
  return new TextDecoder().decode(bytes);
}

it.each(["storage", "numbered"])("walks a folder picked from a %s provider", async (provider) => {
  const { files, contentUriOf } = await startPlatform();
  const folder = scratchFolder();
  put(join(folder, "a: 100%.pdf"), "first");
  put(join(folder, "ñ #2/inner.txt"), "second");
  const uri = contentUriOf(folder, provider);
  expect(await files.stat(uri)).toMatchObject({ kind: "folder" });

  const [file, inner] = (await files.list(uri)).sort((a, b) => a.name.localeCompare(b.name));
  expect(file).toMatchObject({ name: "a: 100%.pdf", kind: "file", size: 5 });
  expect(inner).toMatchObject({ name: "ñ #2", kind: "folder" });
  expect(await textOf(files, file.uri)).toBe("first");
  expect(await files.list(inner.uri)).toMatchObject([{ name: "inner.txt", size: 6 }]);
});

it.each(SYSTEMS)("tells the links in a folder from what they point to, on %s", async (os) => {
  const { files } = await startPlatform({ os });
  const [folder, elsewhere] = [scratchFolder(), scratchFolder()];
  symlinkSync(put(join(elsewhere, "secret.txt"), "secret"), join(folder, "to a file"));
  symlinkSync(elsewhere, join(folder, "to a folder"));
  expect((await files.list(folder)).map(({ kind }) => kind)).toEqual(["other", "other"]);
});

it("gives a listed file without a date the same one as its reader does", async () => {
  const { files, contentUriOf } = await startPlatform();
  const folder = dirname(put(join(scratchFolder(), "mail.txt"), "attachment"));
  const [{ uri, modifiedAt }] = await files.list(contentUriOf(folder, "piped"));
  expect(await files.stat(uri)).toMatchObject({ modifiedAt });
});

it("counts the space that iOS would purge as free", async () => {
  const { files, folders } = await startPlatform({ os: "ios", purgeableBytes: 2 ** 50 });
  expect(await files.freeBytes(folders.inbox)).toBeGreaterThan(2 ** 50);
});

it("reads a provider's pipe through a copy, and removes the copy", async () => {
  const { files, contentUriOf, resolvePath } = await startPlatform();
  const uri = contentUriOf(put(join(scratchFolder(), "mail.txt"), "attachment"), "piped");
  const reader = await files.openReader(uri);
  expect(new TextDecoder().decode(await reader.read(6, 10))).toBe("ment");
  expect(await reader.isUnchanged()).toBe(true);
  expect(await files.stat(uri)).toMatchObject({ size: 10, modifiedAt: reader.modifiedAt });
  expect(new Date(reader.modifiedAt).getFullYear()).toBeGreaterThan(2000);
  await reader.close();
  expect(readdirSync(resolvePath("app://cache/copies"))).toEqual([]);
});

it.each(SYSTEMS)("takes a file as a path or as a uri, encoded or not, on %s", async (os) => {
  const { files } = await startPlatform({ os });
  const path = put(join(scratchFolder(), "Trip [1] #2 50% ñ.jpg"), "photo");
  const encoded = path.split("/").map(encodeURIComponent).join("/");
  for (const uri of [path, `file://${path}`, `file://${encoded}`, `file:${encoded}`]) {
    expect(await textOf(files, uri)).toBe("photo");
  }
});

it("finds received files and a picker's copies after iOS has moved the app", async () => {
  const home = scratchFolder();
  const before = await startPlatform({ os: "ios", home, container: "OLD" });
  const container = join(home, "Containers/Data/Application/OLD");
  const received = before.files.join(before.folders.inbox, "a b.txt");
  put(before.resolvePath(received), "received");
  const picked = `file://${put(join(container, "Library/Caches/picked.jpg"), "picked")}`;
  const otherApp = put(join(container, "../OTHER/Documents/notes.txt"), "not ours");

  renameSync(container, join(container, "../NEW"));
  const { files } = await startPlatform({ os: "ios", home, container: "NEW" });
  expect(await textOf(files, received)).toBe("received");
  expect(await textOf(files, picked)).toBe("picked");
  expect(await textOf(files, `file://${otherApp}`)).toBe("not ours");
});

it("keeps documents picked on iOS, namesakes too, after the system empties its inbox", async () => {
  const { files, handset, keepPickedCopy } = await startPlatform({ os: "ios" });
  const inbox = join(
    handset.home,
    "Containers/Data/Application",
    handset.container,
    "tmp/app-Inbox",
  );
  const pick = (content) =>
    keepPickedCopy(encodeURI(`file://${put(join(inbox, "a b.mov"), content)}`));
  const [first, second] = [pick("first"), pick("second")];
  rmSync(inbox, { recursive: true });
  expect([await textOf(files, first), await textOf(files, second)]).toEqual(["first", "second"]);
  expect(first).toMatch(/\.mov$/);
});

it("keeps all but received files out of the folder that iOS's Files app shows", async () => {
  const { files, folders, resolvePath } = await startPlatform({ os: "ios" });
  const hidden = [folders.vault, folders.scratch, files.stagingRoot(folders.inbox)];
  for (const uri of hidden) expect(resolvePath(uri)).toContain("/Library/Application Support/");
  expect(existsSync(resolvePath("app://private/dfs.db"))).toBe(true);
  expect(resolvePath(folders.inbox)).toContain("/Documents/");
});

it("names the cause of a failed write, though native code does not", async () => {
  const { files, folders } = await startPlatform();
  await files.ensureFolder(folders.inbox);
  const failure = (path) => files.openWriter(files.join(folders.inbox, path)).catch((e) => e.code);
  expect(await failure("n".repeat(256))).toBe("path-too-long");
  expect(await failure("missing/file")).toBe("write-failed");
});
