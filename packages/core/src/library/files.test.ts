import { expect, test } from "vitest";
import { LIMITS } from "../limits";
import { phoneWith } from "../testing/library-scene";

const MIXED = {
  "Trip/Día 1/Café.JPG": "a",
  "Trip/cafe\u0301 menu.pdf": "b",
  "clip.mp4": "c",
  "100%_done.zip": "d",
  "notes.txt": "e",
  "data.bin": "f",
};

test("check 1: a fresh install has no files and no history", async () => {
  const { phone, list } = await phoneWith({});
  expect([await list(), await phone.api.transfers.history()]).toEqual([[], []]);
});

test("groups files, with counts that follow the search but not the chosen group", async () => {
  const { api } = await phoneWith(MIXED);
  const page = { offset: 0, limit: 10 };
  expect((await api.files.list({}, page)).counts).toEqual({
    photo: 1,
    video: 1,
    document: 1,
    archive: 1,
    text: 1,
    other: 1,
  });
  expect(await api.files.list({ search: "cafe", kind: "photo" }, page)).toMatchObject({
    files: [{ name: "Café.JPG", mimeType: "image/jpeg", senderName: "Kitchen laptop" }],
    counts: { photo: 1, document: 1, video: 0 },
  });
});

test.each([
  ["CAFÉ", ["Trip/Día 1/Café.JPG", "Trip/cafe\u0301 menu.pdf"]],
  ["  dia   jpg ", ["Trip/Día 1/Café.JPG"]],
  ["trip documents", ["Trip/cafe\u0301 menu.pdf"]],
  ["video", ["clip.mp4"]],
  ["%", ["100%_done.zip"]],
  ["_", ["100%_done.zip"]],
  ["' or 1=1 --", []],
  ["nothing ".repeat(5000), []],
])("search %#", async (search, expected) => {
  expect(await (await phoneWith(MIXED)).paths({ search })).toEqual(expected);
});

test("pages hold each file once, newest first", async () => {
  const { api, phone, laptop } = await phoneWith(MIXED);
  await laptop.send(phone, { text: "hello" });
  await laptop.ended();
  const pages = await Promise.all(
    [0, 3, 6].map((offset) => api.files.list({}, { offset, limit: 3 })),
  );
  const files = pages.flatMap((page) => page.files);
  expect(new Set(files.map(({ id }) => id)).size).toBe(7);
  expect(files[0]).toMatchObject({ isMessage: true, kind: "text" });
});

test("reads a text, and only the start of a huge one", async () => {
  const { api, list, run } = await phoneWith({
    "a.txt": "\ufeffñ🙂",
    "b.txt": "x".repeat(LIMITS.textBytes + 1),
  });
  const read = async (search) => run(api.files.readText((await list({ search }))[0].id));
  expect(await read("a.txt")).toEqual({ text: "ñ🙂", isComplete: true });
  const { text, isComplete } = await read("b.txt");
  expect([text.length, isComplete]).toEqual([LIMITS.textBytes, false]);
});

test("deleting removes the file and its emptied folders, and nothing else", async () => {
  const { api, list, paths, run, phone } = await phoneWith({
    "a/b/one.txt": "1",
    "a/two.txt": "2",
  });
  const [one] = await list({ search: "one" });
  await run(api.files.remove(one.id));
  expect(await paths()).toEqual(["a/two.txt"]);
  expect(phone.disk.below("/inbox/a").map(({ path }) => path)).toEqual(["/inbox/a/two.txt"]);
  await expect(api.files.get(one.id)).rejects.toMatchObject({ code: "not-found" });
});

test("deleting spares a folder that has taken the file's place", async () => {
  const { api, list, run, phone } = await phoneWith({ a: "1" });
  phone.disk.delete("/inbox/a");
  phone.disk.put("/inbox/a/mine.txt", "2");
  await run(api.files.remove((await list())[0].id));
  expect([await list(), Object.keys(phone.disk.tree("/inbox"))]).toEqual([[], ["a/mine.txt"]]);
});

test("clearing History deletes no file", async () => {
  const { phone, paths, run } = await phoneWith({ "a.txt": "1" });
  await run(phone.api.transfers.clearHistory());
  expect([await paths(), Object.keys(phone.disk.tree("/inbox"))]).toEqual([["a.txt"], ["a.txt"]]);
});
