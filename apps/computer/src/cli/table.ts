import { safeText } from "@dfs/core/util/safe-text";
import stringWidth from "string-width";
import type { Output } from "./output";

/** Columns that line up, with emoji and wide scripts too. */
export function printTable(output: Output, headings: string[], rows: string[][]): void {
  const cells = [headings, ...rows].map((row) =>
    row.map(safeText).map((text) => ({ text, width: stringWidth(text) })),
  );
  const widths = headings.map((_, column) =>
    cells.reduce((widest, row) => Math.max(widest, row[column]?.width ?? 0), 0),
  );
  cells.forEach((row, index) => {
    const padded = row.map(({ text, width }, at) => text + " ".repeat((widths[at] ?? 0) - width));
    output.say(padded.join("  ").trimEnd(), index === 0 ? "neutral" : undefined);
  });
}
