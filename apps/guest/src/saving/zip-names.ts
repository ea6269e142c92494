import type { FileInfo } from "@dfs/core/ports/files";
import { InboxPlacer } from "@dfs/core/transfer/inbox-placer";
import type { OfferedItem } from "@dfs/core/transfer/item";
import { localName, offeredName } from "@dfs/core/transfer/paths";
import { safeText } from "@dfs/core/util/safe-text";

const WINDOWS_NAMES = { style: "windows", maxBytes: 255 } as const;

/** The path as any system can hold and show it. */
export function portablePath(path: string): string {
  return safeText(path)
    .split("/")
    .map((name) => localName(name, WINDOWS_NAMES))
    .join("/");
}

/** The items of one drop. With a `folder`, they go inside it. */
export interface ZipGroup {
  folder: string | null;
  items: readonly Pick<OfferedItem, "type" | "path" | "isClip">[];
}

/** The names that a Windows or Mac disk would hold, which tells apart neither case nor accents' forms. */
function createEmptyDisk() {
  const kinds = new Map<string, FileInfo["kind"]>();
  const fold = (uri: string) => uri.normalize("NFC").toLowerCase();
  const create = async (uri: string, kind: FileInfo["kind"]) => {
    const isFree = !kinds.has(fold(uri));
    if (isFree) kinds.set(fold(uri), kind);
    return isFree;
  };
  return {
    join: (folder: string, path: string) => (folder ? `${folder}/${path}` : path),
    async stat(uri: string) {
      const kind = kinds.get(fold(uri));
      return kind ? { kind, size: 0, modifiedAt: 0 } : null;
    },
    makeFolder: (uri: string) => create(uri, "folder"),
    ensureFolder: async (uri: string) => void (await create(uri, "folder")),
    move: (_from: string, to: string) => create(to, "file"),
    nameRules: async () => WINDOWS_NAMES,
  };
}

/** A path for each item, in order, under which the ZIP unpacks whole on any system. */
export async function zipNames(groups: readonly ZipGroup[]): Promise<string[]> {
  const disk = createEmptyDisk();
  const names: string[] = [];
  for (const { folder, items } of groups) {
    const root = folder === null ? "" : localName(offeredName(folder), WINDOWS_NAMES, 0, true);
    const placer = await InboxPlacer.open(disk, root);
    for (let at = 0; at < items.length; ) {
      const together = items.slice(at, at + (items[at + 1]?.isClip ? 2 : 1));
      const paths = together.map((item) => safeText(item.path));
      const isFolder = together[0]?.type === "folder";
      const chosen = isFolder
        ? await Promise.all(paths.map((path) => placer.folderFor(path)))
        : await placer.choose(paths, true);
      for (const path of chosen) {
        names.push(disk.join(root, path));
        await disk.move("", disk.join(root, path));
      }
      at += together.length;
    }
  }
  return names;
}
