import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, it } from "vitest";
import { SYSTEMS, scratchFolder, startPhone } from "../../../rig/testing/phone";

// The stand-in codecs encode nothing. These tests show what reaches them and what is left on disk.
async function prepare(content, os = "android") {
  const phone = await startPhone({ os });
  const [from, to] = [join(scratchFolder(), "my input+1"), join(scratchFolder(), "output")];
  writeFileSync(from, content);
  const leftovers = () =>
    readdirSync(join(phone.resolvePath("app://cache"), ".."), {
      recursive: true,
      withFileTypes: true,
    }).filter((entry) => entry.isFile());
  return { ...phone, from, to, leftovers, read: (path) => readFileSync(path, "utf8") };
}

it("passes a photo's size and quality on, and frees the bitmaps", async () => {
  const { mediaTools, calls, from, to, read, leftovers } = await prepare("photo");
  await mediaTools.toJpeg(from, to, { quality: 0.8, longEdge: 2048 });
  expect(calls("loadImage")).toEqual([[{ maxWidth: 2048, maxHeight: 2048 }]]);
  expect(calls("saveImage")).toEqual([[{ format: "jpeg", compress: 0.8 }]]);
  expect(calls("releaseImage")).toHaveLength(2);
  expect([read(from), read(to), leftovers()]).toEqual(["photo", "JPEG of photo", []]);
});

it.each([
  [1920, 1920],
  [undefined, 16_384],
])("never leaves a video to the library's 640 pixels: %s", async (longEdge, maxSize) => {
  const { mediaTools, calls, from, to, read } = await prepare("video");
  await mediaTools.toMp4(from, to, { longEdge });
  expect(calls("compressVideo")).toMatchObject([[{ compressionMethod: "manual", maxSize }]]);
  expect([read(from), read(to)]).toEqual(["video", "MP4 of video"]);
});

it("encodes a content uri through a copy", async () => {
  const { mediaTools, contentUriOf, from, to, read, leftovers } = await prepare("video");
  await mediaTools.toMp4(contentUriOf(from, "numbered"), to, {});
  expect([read(to), leftovers()]).toEqual(["MP4 of video", []]);
});

it.each([
  ["", "damaged-file"],
  ["damaged", "unsupported-format"],
])("leaves the original alone when %j cannot be encoded", async (content, code) => {
  const { mediaTools, from, to, read } = await prepare(content);
  await expect(mediaTools.toMp4(from, to, {})).rejects.toMatchObject({ code });
  expect([read(from), existsSync(to)]).toEqual([content, false]);
});

it.each(SYSTEMS)("makes a video's thumbnail and leaves no files, on %s", async (os) => {
  const { thumbnail, calls, from, leftovers } = await prepare("video", os);
  const picked = `file://${encodeURI(from)}`;
  expect(new TextDecoder().decode(await thumbnail(picked, "video"))).toBe("JPEG of frame of video");
  expect(calls("loadImage")).toEqual([[{ maxWidth: 320, maxHeight: 320 }]]);
  writeFileSync(from, "damaged");
  expect(await thumbnail(from, "photo")).toBeNull();
  expect(leftovers()).toEqual([]);
});
