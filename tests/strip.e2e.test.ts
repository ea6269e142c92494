import { existsSync, readdirSync, readFileSync, statSync } from "node:fs";
import { basename, join } from "node:path";
import { fileURLToPath } from "node:url";
import { expect } from "vitest";
import { COMMAND, PHONE_RIG } from "./support/device.ts";
import { hashFile } from "./support/files.ts";
import { exec, findProgram } from "./support/machine.ts";
import { test } from "./support/test.ts";

const SAMPLES = fileURLToPath(new URL("../packages/core/src/media/samples", import.meta.url));
const CAMERA_PHOTOS = fileURLToPath(new URL("../../shared/data/photos", import.meta.url));
const hasCheckers = ["exiftool", "ffmpeg", "convert"].every(findProgram);

const filesIn = (folder, pattern = /./) =>
  readdirSync(folder)
    .filter((name) => pattern.test(name))
    .map((name) => join(folder, name));

/** Every tag that exiftool finds, in timed tracks and embedded pictures too, as `Group:Name`. */
function tagsOf(path) {
  const [tags] = JSON.parse(
    exec(["exiftool", "-j", "-a", "-G0", "-n", "-ee", "--File:all", "--Composite:all", path]),
  );
  return tags;
}

const TELLING =
  /^(XMP|IPTC|Photoshop|MakerNotes|MPF):|^EXIF:(?!Orientation|ColorSpace|InteropIndex)|^(?!ICC_Profile).*:(GPS|Location|Make|Model|Comment|Text$|Thumbnail(Image|Length)|CompressorName|HandlerDescription)/;
const tellingTags = (path) => Object.keys(tagsOf(path)).filter((tag) => TELLING.test(tag));

/** The decoded picture and sound, with the orientation and the colour profile. */
function appearance(path) {
  const looks = Object.entries(tagsOf(path)).filter(
    ([tag, value]) =>
      /^ICC_Profile:|^QuickTime:ColorPrimaries/.test(tag) ||
      (tag === "EXIF:Orientation" && value !== 1 && !/hei[cf]$/.test(path)),
  );
  const decoded = /\.(mp4|mov)$/.test(path)
    ? exec([
        "ffmpeg",
        "-v",
        "error",
        "-xerror",
        "-i",
        path,
        "-map",
        "0:v",
        "-map",
        "0:a?",
        "-f",
        "framemd5",
        "-",
      ])
    : exec(["convert", path, "-format", "%w %h %#", "info:"]);
  return { looks, decoded };
}

async function sendStripped(lab, paths, program = COMMAND) {
  const [sender, receiver] = [lab.device("Blue phone", { program }), lab.device("Kitchen laptop")];
  await sender.trust(receiver);
  const receiving = await receiver.receive(["--once", "--yes"]);
  const run = sender.send(receiving.address, ["--strip", ...paths]);
  return { run, arrived: (path) => join(receiver.inbox, basename(path)), inbox: receiver.inbox };
}

async function expectCleaned(lab, paths, program?) {
  const hashes = await Promise.all(paths.map(hashFile));
  const { run, arrived } = await sendStripped(lab, paths, program);
  await run.succeeded();
  for (const path of paths) {
    expect(tellingTags(path), path).not.toEqual([]);
    expect(tellingTags(arrived(path)), path).toEqual([]);
    expect(appearance(arrived(path)), path).toEqual(appearance(path));
    expect(Math.abs(statSync(arrived(path)).mtimeMs - statSync(path).mtimeMs)).toBeLessThan(2);
  }
  expect(await Promise.all(paths.map(hashFile))).toEqual(hashes);
}

test.skipIf(!hasCheckers)(
  "check 8: the copy that a phone sends has no GPS, and the original keeps it",
  async ({ lab }) => {
    const photo = join(SAMPLES, "tagged.jpg");
    await expectCleaned(lab, [photo], PHONE_RIG);
    expect(tagsOf(photo)["EXIF:GPSLatitude"]).toBeCloseTo(48.8584);
  },
);

test.skipIf(!hasCheckers)("every format arrives clean, and looks and sounds the same", ({ lab }) =>
  expectCleaned(lab, filesIn(SAMPLES, /^tagged.*(?<!tiff|webm)$/)),
);

test.skipIf(!hasCheckers || !existsSync(CAMERA_PHOTOS))(
  "so do photos from real cameras",
  ({ lab }) => expectCleaned(lab, filesIn(CAMERA_PHOTOS)),
);

test("a photo that cannot be cleaned is not sent unasked", async ({ lab }) => {
  const paths = [join(SAMPLES, "tagged.tiff"), join(SAMPLES, "tagged.png")];
  const { run, inbox } = await sendStripped(lab, paths);
  await run.printed(/tagged\.tiff/);
  await run.exited;
  const arrived = existsSync(inbox) ? filesIn(inbox, /^tagged/) : [];
  expect(arrived.filter((path) => readFileSync(path).includes("SECRET"))).toEqual([]);
});
