import { readdirSync, readFileSync } from "node:fs";
import * as fc from "fast-check";
import { describe, expect, test, vi } from "vitest";
import { CHUNK_BYTES } from "../limits";
import { newWorld } from "../testing/scene";
import { prepareItems } from "./prepare-items";

const SAMPLES = new URL("./samples/", import.meta.url);
const sample = (name) => readFileSync(new URL(name, SAMPLES));
const cleanable = readdirSync(SAMPLES).filter((name) => /^tagged.*(?<!tiff|webm)$/.test(name));
const holdsSecret = (bytes) =>
  /SECRET|48\.8584|GPSLatitude/.test(Buffer.from(bytes).toString("latin1"));

function setUp(media?) {
  const world = newWorld();
  const device = world.addDevice("Blue phone");
  const { disk } = device;
  const { files } = device.newPlatform();

  async function prepare(contents, options = { strip: true }) {
    disk.delete("/scratch");
    const sources = Object.entries(contents).map(([path, bytes]) => {
      disk.put(`/in/${path}`, Uint8Array.from(Buffer.from(bytes)));
      return {
        type: "file",
        path,
        source: `/in/${path}`,
        size: bytes.length,
        modifiedAt: 7,
        isClip: false,
      };
    });
    const result = await world.clock.run(
      prepareItems({ files, media: media?.(disk) }, sources, options, "/scratch", () => {}),
    );
    return {
      ...result,
      sources,
      bytes: result.items.map(({ source }) => Buffer.from(disk.node(source).bytes)),
    };
  }
  return { disk, prepare };
}

function replaced(bytes, from, to) {
  const copy = Buffer.from(bytes);
  copy.write(to, copy.indexOf(from), "latin1");
  return copy;
}

describe("Strip", () => {
  test.each(cleanable)("cleans a copy of %s, whatever it is named", async (name) => {
    const { disk, prepare } = setUp();
    const { items, bytes, uncleaned } = await prepare({ "notes.txt": sample(name) });
    expect(uncleaned).toEqual([]);
    expect([holdsSecret(sample(name)), holdsSecret(bytes[0])]).toEqual([true, false]);
    expect(items[0]).toMatchObject({ path: "notes.txt", size: bytes[0].length, modifiedAt: 7 });
    expect(sample(name).equals(disk.node("/in/notes.txt").bytes)).toBe(true);
    expect((await prepare({ again: bytes[0] })).bytes[0].equals(bytes[0])).toBe(true);
  });

  test("reports what it cannot clean, and leaves other files alone", async () => {
    const { prepare } = setUp();
    const { items, sources, uncleaned } = await prepare({
      "scan.dat": sample("tagged.tiff"),
      "clip.bin": sample("tagged.webm"),
      "raw.cr3": replaced(sample("tagged.mp4"), "isom", "crx "),
      "old.bmp": "BM and so on",
      "cut.jpg": sample("tagged.jpg").subarray(0, -10),
      "cut.mp4": sample("tagged.mp4").subarray(0, -10),
      "fake.png": "not a picture",
      "essay.txt": "The free software movement",
      "module.mts": "export {};",
      "song.m4a": replaced(sample("tagged.mp4"), "isom", "M4A "),
      empty: "",
    });
    expect(items).toEqual(sources);
    expect(uncleaned).toEqual([
      ...[0, 1, 2, 3].map((index) => ({ index, reason: "unsupported-format" })),
      ...[4, 5, 6].map((index) => ({ index, reason: "damaged-file" })),
    ]);
  });

  test("refuses a camcorder's video, whose frames hold the location", async () => {
    const video = Buffer.from(sample("tagged.mp4"));
    video.write("\x8c\xd6\x08\x00\x20\x0c\x9a\x66MDPM", video.indexOf("x264 - core"), "latin1");
    const { uncleaned } = await setUp().prepare({ "a.mp4": video });
    expect(uncleaned).toEqual([{ index: 0, reason: "unsupported-format" }]);
  });

  test.each([-2, -1, 0, 1])("finds a JPEG's end %i bytes from the end of a read", async (shift) => {
    const picture = sample("tagged.jpg").subarray(0, -2);
    const padding = Buffer.alloc(CHUNK_BYTES - picture.length + shift, 1);
    const end = Buffer.from([0xff, 0xd9]);
    const { bytes } = await setUp().prepare({
      "a.jpg": Buffer.concat([picture, padding, end, Buffer.from("SECRET")]),
    });
    expect(bytes[0].subarray(-padding.length - 2).equals(Buffer.concat([padding, end]))).toBe(true);
  });

  test("stops when the disk is full or a source cannot be read", async () => {
    const { disk, prepare } = setUp();
    disk.capacity = sample("tagged.jpg").length + 10;
    await expect(prepare({ "a.jpg": sample("tagged.jpg") })).rejects.toMatchObject({
      code: "no-space",
    });
    disk.node("/in/a.jpg").isUnreadable = true;
    await expect(prepare({ "a.jpg": "x" })).rejects.toMatchObject({
      code: "source-unreadable",
      detail: "a.jpg",
    });
  });

  test.each(cleanable)("never passes the metadata of a damaged %s as clean", async (name) => {
    const { prepare } = setUp();
    const original = sample(name);
    const place = fc.nat(original.length - 1);
    const damage = fc.record({
      flips: fc.array(fc.tuple(fc.oneof(place, fc.nat(700)), fc.nat(255)), { maxLength: 3 }),
      length: fc.option(place, { nil: undefined, freq: 2 }),
    });
    await fc.assert(
      fc.asyncProperty(damage, async ({ flips, length }) => {
        const damaged = Buffer.from(original);
        for (const [at, value] of flips) damaged[at] = value;
        const { bytes, uncleaned } = await prepare({ [name]: damaged.subarray(0, length) });
        expect(uncleaned.length === 1 || !holdsSecret(bytes[0])).toBe(true);
        expect(bytes[0].length).toBeLessThanOrEqual(original.length);
      }),
      { seed: 7, numRuns: Number(process.env.DFS_DAMAGE_RUNS ?? 300) },
    );
  });
});

describe("with the phone's codecs", () => {
  const toJpeg = vi.fn();
  const toMp4 = vi.fn();
  const codecs = (disk) => ({
    toJpeg: toJpeg.mockImplementation(async (_, to) =>
      disk.put(to, Uint8Array.from(sample("tagged-progressive.jpg"))),
    ),
    toMp4: toMp4.mockImplementation(async (_, to) =>
      disk.put(to, Uint8Array.from(sample("tagged-fragments.mp4"))),
    ),
  });

  test("Compress shrinks photos and videos, and keeps what would only grow or be spoilt", async () => {
    const { disk, prepare } = setUp(codecs);
    const { items, sources } = await prepare(
      {
        "a.jpeg": sample("tagged.jpg"),
        "b.mov": sample("tagged.mov"),
        "small.png": sample("tagged.png"),
        "moving.gif": sample("tagged.gif"),
        "c.pdf": "%PDF",
      },
      { compress: true },
    );
    expect(toJpeg).toHaveBeenCalledWith("/in/a.jpeg", items[0].source, {
      longEdge: 2048,
      quality: 0.8,
    });
    expect(toMp4).toHaveBeenCalledWith("/in/b.mov", items[1].source, { longEdge: 1920 });
    expect(items.slice(0, 2).map(({ path }) => path)).toEqual(["a.jpg", "b.mp4"]);
    expect(items.slice(2)).toEqual(sources.slice(2));
    expect(Object.keys(disk.tree("/scratch"))).toHaveLength(2);
  });

  test("Strip also cleans what Compress made, since the video encoder keeps the location", async () => {
    const { disk, prepare } = setUp(codecs);
    const { bytes } = await prepare(
      { "b.mov": sample("tagged.mov") },
      { compress: true, strip: true },
    );
    expect(holdsSecret(bytes[0])).toBe(false);
    expect(Object.keys(disk.tree("/scratch"))).toHaveLength(1);
  });

  test("a HEIC that cannot be cleaned as it is becomes a JPEG, and is named", async () => {
    const unusual = replaced(sample("tagged.heic"), "hvc1", "jpeg");
    const { items, bytes, converted } = await setUp(codecs).prepare({ "a.heic": unusual });
    expect([items[0].path, converted, holdsSecret(bytes[0])]).toEqual(["a.jpg", ["a.heic"], false]);
    expect((await setUp().prepare({ "a.heic": unusual })).uncleaned).toHaveLength(1);
  });
});
