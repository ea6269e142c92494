export interface TreeEntry {
  /** Names with `/` between them. */
  relativePath: string;
  sizeBytes: number;
  /** `folder` marks an empty one. */
  type?: string;
}

export interface TreeFile<Entry> {
  kind: "file";
  /** Unique in its tree, even among files of one name. */
  key: string;
  name: string;
  depth: number;
  entry: Entry;
}

export interface TreeFolder<Entry> {
  kind: "folder";
  /** Its path, with a closing `/`. */
  key: string;
  name: string;
  depth: number;
  /** These two count everything below it. */
  fileCount: number;
  sizeBytes: number;
  children: TreeNode<Entry>[];
}

export type TreeNode<Entry> = TreeFile<Entry> | TreeFolder<Entry>;

/** The top-level nodes. Everything keeps the order in which it is first mentioned. */
export function buildTree<Entry extends TreeEntry>(entries: readonly Entry[]): TreeNode<Entry>[] {
  const top: TreeNode<Entry>[] = [];
  const folders = new Map<string, TreeFolder<Entry>>();

  entries.forEach((entry, index) => {
    const names = entry.relativePath.split("/");
    const fileName = entry.type === "folder" ? undefined : names.pop();
    let siblings = top;
    let key = "";
    names.forEach((name, depth) => {
      key += `${name}/`;
      let folder = folders.get(key);
      if (!folder) {
        folder = { kind: "folder", key, name, depth, fileCount: 0, sizeBytes: 0, children: [] };
        folders.set(key, folder);
        siblings.push(folder);
      }
      if (fileName !== undefined) folder.fileCount += 1;
      folder.sizeBytes += entry.sizeBytes;
      siblings = folder.children;
    });
    if (fileName === undefined) return;
    siblings.push({ kind: "file", key: String(index), name: fileName, depth: names.length, entry });
  });
  return top;
}

/** The rows of a virtualised list: each node, followed by its children if it is open. */
export function visibleRows<Entry>(
  nodes: readonly TreeNode<Entry>[],
  isOpen: (folder: TreeFolder<Entry>) => boolean,
): TreeNode<Entry>[] {
  const rows: TreeNode<Entry>[] = [];
  const visit = (node: TreeNode<Entry>) => {
    rows.push(node);
    if (node.kind === "folder" && isOpen(node)) node.children.forEach(visit);
  };
  nodes.forEach(visit);
  return rows;
}
