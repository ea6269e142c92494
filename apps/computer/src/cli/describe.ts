import type { TransferItem } from "@dfs/core/api/transfers";
import type { Drop } from "@dfs/core/hosting/feed";
import { formatCount, formatSize } from "@dfs/view/format";

/** `"a.jpg" (3.2 MB)`, or `"Holiday" (200 items, 600 MB)`. */
export function describeItems(items: {
  title: string;
  itemCount: number;
  totalBytes: number;
}): string {
  const count = items.itemCount === 1 ? "" : `${formatCount(items.itemCount, "item")}, `;
  return `${items.title ? `"${items.title}" ` : ""}(${count}${formatSize(items.totalBytes)})`;
}

/** The same, but a message is `a text (30 B)`: its sender never named a file. */
export function describeDrop(drop: Drop): string {
  const isText = drop.itemCount === 1 && drop.preview[0]?.type === "text";
  return isText ? `a text (${formatSize(drop.totalBytes)})` : describeItems(drop);
}

/** Each file or folder that was saved under another name. A folder counts once, not for each file. */
export function renamesIn(
  items: Pick<TransferItem, "relativePath" | "savedAs">[],
): { from: string; to: string }[] {
  const fromOf = new Map<string, string>();
  for (const { relativePath, savedAs } of items) {
    if (savedAs === null || savedAs === relativePath) continue;
    const sent = relativePath.split("/");
    savedAs.split("/").forEach((name, depth, saved) => {
      if (name === sent[depth]) return;
      fromOf.set(saved.slice(0, depth + 1).join("/"), sent.slice(0, depth + 1).join("/"));
    });
  }
  return Array.from(fromOf, ([to, from]) => ({ from, to }));
}
