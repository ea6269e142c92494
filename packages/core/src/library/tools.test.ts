import { readFileSync } from "node:fs";
import { expect, test, vi } from "vitest";
import { Failure } from "../failure";
import { phoneWith } from "../testing/library-scene";

const sample = (name) =>
  Uint8Array.from(readFileSync(new URL(`../media/samples/${name}`, import.meta.url)));

/** The codecs and the ZIP library are the phone's, so here they only record and write. */
async function setUp(inputs, unpacked = {}) {
  const write = async (_from, to) => disk.put(to, "made");
  let packed = [];
  const media = { toJpeg: vi.fn(write), toMp4: vi.fn(write) };
  const archives = {
    zip: vi.fn(async (folder, to) => {
      packed = Object.keys(disk.tree(folder));
      disk.put(to, "PK");
    }),
    unzip: vi.fn(async (_archive, folder, { checkSize }) => {
      await checkSize(1_000_000);
      for (const [path, content] of Object.entries(unpacked)) {
        disk.put(`${folder}/${path}`, content ?? "", content === null ? { kind: "other" } : {});
      }
    }),
  };
  const scene = await phoneWith({}, { media, archives });
  const { disk } = scene.phone;
  const picks = Object.entries(inputs).map(([name, content], at) => {
    disk.put(`/in/${at}`, content);
    return { uri: `/in/${at}`, name, temporary: true };
  });
  const originals = structuredClone(disk.tree("/in"));

  async function use(tool, options?) {
    const result = await scene.run(scene.api.tools.run(tool, picks, options));
    expect(disk.tree("/in")).toEqual(originals);
    expect(disk.below("/scratch")).toEqual([]);
    expect(await scene.paths()).toEqual(Object.keys(disk.tree("/inbox")).sort());
    return result;
  }
  return { ...scene, disk, media, archives, use, packed: () => packed };
}

const optionsOf = (codec) => codec.mock.calls.map((call) => call[2]);

test("without the phone's libraries only Strip is offered", async () => {
  const { api } = await phoneWith({});
  expect(await api.tools.available()).toEqual(["strip"]);
  await expect(api.tools.run("zip", [{ uri: "/a", name: "a" }])).rejects.toMatchObject({
    code: "unsupported-format",
  });
});

test("Compress asks for 2048 px at 0.8, and 1080p", async () => {
  const { use, media } = await setUp({
    "a.heic": sample("tagged.heic"),
    "b.mov": sample("tagged.mov"),
  });
  expect((await use("compress")).saved).toEqual(["a.jpg", "b.mp4"]);
  expect(optionsOf(media.toJpeg)).toEqual([{ longEdge: 2048, quality: 0.8 }]);
  expect(optionsOf(media.toMp4)).toEqual([{ longEdge: 1920 }]);
});

test("Convert keeps the full size, and names the cause for each input that fails", async () => {
  const { use, media } = await setUp({
    "a.heic": sample("tagged.heic"),
    "fake.heic": "no picture",
    "c.pdf": "%PDF",
    "b.webm": sample("tagged.webm"),
  });
  expect(await use("convert")).toMatchObject({
    saved: ["a.jpg", "b.mp4"],
    failed: [
      { name: "fake.heic", code: "damaged-file" },
      { name: "c.pdf", code: "unsupported-format" },
    ],
  });
  expect([optionsOf(media.toJpeg), optionsOf(media.toMp4)]).toEqual([[{ quality: 0.95 }], [{}]]);
});

test("Strip saves a clean copy beside a namesake", async () => {
  const { use, disk } = await setUp({
    "a.jpg": sample("tagged.jpg"),
    "b.dng": sample("tagged.tiff"),
  });
  await use("strip");
  expect(await use("strip")).toMatchObject({
    saved: ["a (1).jpg"],
    failed: [{ code: "unsupported-format" }],
  });
  expect(Buffer.from(disk.node("/inbox/a (1).jpg").bytes).includes("SECRET")).toBe(false);
});

test("Zip packs every input under a name that Windows allows", async () => {
  const { use, archives, packed } = await setUp({ "a:b?.txt": "1", "a_b_.txt": "2", CON: "3" });
  expect((await use("zip", { password: "open sesame" })).saved).toEqual(["Archive.zip"]);
  expect(packed()).toEqual(["a_b_.txt", "a_b_ (1).txt", "CON_"]);
  expect(optionsOf(archives.zip)).toEqual(["open sesame"]);
});

test("Unzip fills a new folder each time, and places no link", async () => {
  const { use } = await setUp(
    { "trip.zip": "PK" },
    { "a.txt": "1", "sub/b.txt": "2", link: null, "__MACOSX/._a": "" },
  );
  expect(await use("unzip")).toMatchObject({
    saved: ["trip/a.txt", "trip/sub/b.txt"],
    failed: [{ name: "trip/link", code: "unsafe-path" }],
  });
  expect((await use("unzip")).saved).toEqual(["trip (1)/a.txt", "trip (1)/sub/b.txt"]);
});

test("Unzip does not wrap a lone folder in another", async () => {
  const { use } = await setUp({ "download.zip": "PK" }, { "trip/a.txt": "1" });
  expect((await use("unzip")).saved).toEqual(["trip/a.txt"]);
});

test("Unzip writes nothing when it is too big, locked or no archive", async () => {
  const { use, disk, archives } = await setUp(
    { "a.zip": "PK", "b.zip": "PK", "c.zip": "?", "d.rar": "Rar!" },
    { x: "1" },
  );
  disk.capacity = 1000;
  archives.unzip.mockRejectedValueOnce(new Failure("wrong-password"));
  const { saved, failed } = await use("unzip");
  expect(saved).toEqual([]);
  expect(failed.map(({ code }) => code)).toEqual([
    "wrong-password",
    "no-space",
    "damaged-file",
    "unsupported-format",
  ]);
});

test("a scan is kept as a document", async () => {
  const { api, run, list } = await setUp({ "print.pdf": "%PDF" });
  expect(await run(api.tools.keep({ uri: "/in/0", name: "Scan.pdf" }))).toBe("Scan.pdf");
  expect(await list()).toMatchObject([{ name: "Scan.pdf", kind: "document", sizeBytes: 4 }]);
});

test.each(["compress", "strip"])("%s keeps a live photo as one", async (tool) => {
  const { api, disk, run, list, paths } = await setUp({});
  disk.put("/still", sample("tagged.heic"));
  disk.put("/clip", sample("tagged.mov"));
  const pick = { uri: "/still", name: "a.heic", clip: { uri: "/clip", name: "a.mov" } };
  expect((await run(api.tools.run(tool, [pick]))).saved).toHaveLength(2);
  await api.vault.setPasscode("246810");
  await run(api.vault.moveIn((await list({ kind: "photo" }))[0].id));
  expect(await paths()).toEqual([]);
});
