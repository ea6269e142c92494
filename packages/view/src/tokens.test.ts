import { describe, expect, test } from "vitest";
import { COLORS, cssVariables } from "./tokens";

/** WCAG 2 relative luminance. */
function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const value = Number.parseInt(hex.slice(at, at + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const TONES = ["accent", "success", "warning", "danger", "info"];
const GROUNDS = ["page", "card", "quiet"];
const pairs = (inks, grounds) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));

describe.each(Object.entries(COLORS))("%s", (_scheme, palette) => {
  const below = (least, list) =>
    list.filter((pair) => {
      const [darker, lighter] = pair.map((name) => luminance(palette[name])).sort((a, b) => a - b);
      return (lighter + 0.05) / (darker + 0.05) < least;
    });

  test("text keeps a contrast of 4.5", () => {
    expect(
      below(4.5, [
        ...pairs(["text", "secondary"], [...GROUNDS, ...TONES.map((tone) => `${tone}Tint`)]),
        ...TONES.flatMap((tone) => pairs([`${tone}Text`], [...GROUNDS, `${tone}Tint`])),
        ["onAccent", "accent"],
        ["onDanger", "danger"],
      ]),
    ).toEqual([]);
  });

  test("bars, dots and outlines keep a contrast of 3", () => {
    expect(below(3, pairs([...TONES, "outline"], GROUNDS))).toEqual([]);
  });
});

test("variables are named in kebab case", () => {
  expect(cssVariables(COLORS.dark)["--color-accent-text"]).toBe(COLORS.dark.accentText);
});
