import { expect, test } from "vitest";
import { buildTree, visibleRows } from "./folder-tree";

const tree = buildTree([
  { relativePath: "trip/day 1/a.jpg", sizeBytes: 3 },
  { relativePath: "clip.mp4", sizeBytes: 10 },
  { relativePath: "clip.mp4", sizeBytes: 20 },
  { relativePath: "trip/b.jpg", sizeBytes: 4 },
  { relativePath: "trip/empty", sizeBytes: 0, type: "folder" },
]);

test("folders total what is below them", () => {
  expect(tree[0]).toMatchObject({ name: "trip", fileCount: 2, sizeBytes: 7 });
});

test("only open folders show their children", () => {
  const rows = visibleRows(tree, (folder) => folder.key === "trip/");
  expect(rows.map((row) => `${row.depth} ${row.kind} ${row.name}`)).toEqual([
    "0 folder trip",
    "1 folder day 1",
    "1 file b.jpg",
    "1 folder empty",
    "0 file clip.mp4",
    "0 file clip.mp4",
  ]);
  expect(new Set(rows.map((row) => row.key)).size).toBe(rows.length);
});
