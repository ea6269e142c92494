import { listPicks } from "@dfs/core/transfer/listing";
import { expect, it } from "vitest";
import { PickedFiles } from "./picked-files";

async function list(contents) {
  const files = PickedFiles.fromInput(
    contents.map(([path, content]) =>
      Object.assign(new File([content], path.split("/").at(-1)), {
        webkitRelativePath: path.includes("/") ? path : "",
      }),
    ),
  );
  const { items } = await listPicks({ files }, files.picks);
  return Promise.all(
    items.map(async ({ path, source, isClip }) => [
      path,
      await files.fileAt(source).text(),
      isClip,
    ]),
  );
}

it("pairs a live photo's still and clip, within one folder only", async () => {
  const paths = ["IMG.MOV", "IMG.HEIC", "trip/1.jpg", "trip/1.mov", "trip/2.jpg", "trip/x/2.mov"];
  const items = await list(paths.map((path) => [path, ""]));
  expect(items.map(([path, , isClip]) => [path, isClip])).toEqual([
    ["IMG.HEIC", false],
    ["IMG.MOV", true],
    ["trip/1.jpg", false],
    ["trip/1.mov", true],
    ["trip/2.jpg", false],
    ["trip/x/2.mov", false],
  ]);
});

it("keeps each file of one name with its own bytes", async () => {
  const clips = ["first", "second", "third"].map((content) => ["clip.mp4", content]);
  expect(await list(clips)).toEqual(clips.map((clip) => [...clip, false]));
});
