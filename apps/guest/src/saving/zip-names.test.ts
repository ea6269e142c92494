import { expect, it } from "vitest";
import { zipNames } from "./zip-names";

const group = (paths, folder = null) => ({
  folder,
  items: paths.map((path) => ({
    type: path.endsWith("/") ? "folder" : "file",
    path: path.replace(/\/$/, ""),
    isClip: path.endsWith(".MOV"),
  })),
});

it("changes only what Windows forbids", async () => {
  const paths = ["a:b?.txt", "<x>.txt", "ñ🙂.png", "CON", "aux.txt", "d./x", "d./empty/"];
  expect(await zipNames([group(paths)])).toEqual([
    "a_b_.txt",
    "_x_.txt",
    "ñ🙂.png",
    "CON_",
    "aux_.txt",
    "d_/x",
    "d_/empty",
  ]);
});

it("takes out direction marks, which could pass a program off as a photo", async () => {
  expect(await zipNames([group(["x/\u202egpj.exe"])])).toEqual(["x/\ufffdgpj.exe"]);
});

it("keeps both of two names that differ only in case or Unicode form", async () => {
  const names = await zipNames([group(["x/a.txt", "x/A.txt", "é", "e\u0301"])]);
  expect(names).toEqual(["x/a.txt", "x/A (1).txt", "é", "e\u0301 (1)"]);
});

it("keeps a folder sent twice whole, and a live photo paired", async () => {
  const drops = [group(["trip/1.jpg", "IMG.HEIC"]), group(["trip/1.jpg", "IMG.HEIC", "IMG.MOV"])];
  expect((await zipNames(drops)).slice(2)).toEqual([
    "trip (1)/1.jpg",
    "IMG (1).HEIC",
    "IMG (1).MOV",
  ]);
});

it("gives each sender a folder, whatever they call themselves", async () => {
  const drops = [group(["1.jpg"], "Blue phone"), group(["1.jpg"], "../x"), group(["1.jpg"], "..")];
  expect(await zipNames(drops)).toEqual(["Blue phone/1.jpg", ".._x/1.jpg", "_/1.jpg"]);
});

it("refuses a path that would leave the folder", async () => {
  await expect(zipNames([group(["../x"])])).rejects.toMatchObject({ code: "unsafe-path" });
});
