import { queueItem } from "@dfs/core/transfer/item";
import { expect, it } from "vitest";
import { firstPortion } from "./portion";

function portionOf(drops, capacity, isFirst = true) {
  const wanted = drops.map((sizes) => {
    const items = Object.entries(sizes).map(([path, size], at) =>
      queueItem({ type: "file", path, size, isClip: path.endsWith(".MOV") }, at),
    );
    return { items, indexes: items.map(({ index }) => index + 10) };
  });
  const { now, laterCount, tooBig } = firstPortion(wanted, capacity, isFirst);
  return {
    now: now.map(({ items, indexes }) =>
      items.map(({ path, index }) => `${path} ${indexes[index]}`),
    ),
    laterCount,
    tooBig: tooBig.map(({ path }) => path),
  };
}

it("takes everything that fits together", () => {
  expect(portionOf([{ a: 60 }, { b: 40, c: 0 }], 100)).toEqual({
    now: [["a 10"], ["b 10", "c 11"]],
    laterCount: 0,
    tooBig: [],
  });
});

it("fills half otherwise, passes over what is too big, and never parts a live photo", () => {
  const drops = [{ film: 101 }, { a: 30, "b.HEIC": 10, "b.MOV": 20, c: 20 }, { d: 1 }];
  expect(portionOf(drops, 100)).toEqual({
    now: [["a 10", "c 13"]],
    laterCount: 3,
    tooBig: ["film"],
  });
});

it("fills half after a large save", () => {
  expect(portionOf([{ a: 40, b: 40 }], 100, false).now).toEqual([["a 10"]]);
});

it("takes a file of more than half by itself", () => {
  expect(portionOf([{ a: 100, b: 1 }], 100).now).toEqual([["a 10"]]);
});

it("leaves what is past a ZIP's count for later", () => {
  const many = Object.fromEntries(Array.from({ length: 65_540 }, (_, at) => [`f${at}`, 0]));
  expect(portionOf([many], 100).laterCount).toBe(5);
});

it("refuses when nothing fits", () => {
  expect(() => portionOf([{ film: 101 }], 100)).toThrow(
    expect.objectContaining({ code: "too-big-for-browser" }),
  );
});
