import { Failure } from "../failure";
import type { FileInfo, Files, NameRules } from "../ports/files";
import { baseName, folderName } from "../transfer/paths";
import { concatBytes, NO_BYTES, toUtf8 } from "../util/bytes";
import type { Life } from "./life";

export interface DiskNode {
  kind: FileInfo["kind"];
  path: string;
  bytes: Uint8Array;
  modifiedAt: number;
  version: number;
  isUnreadable?: boolean;
}

/** An in-memory disk. Paths are absolute, and each operation takes a moment of fake time. */
export class MemoryDisk {
  capacity = Number.POSITIVE_INFINITY;
  rules: NameRules = { style: "posix", maxBytes: 255 };
  /** Treats names that differ in case or Unicode form as one. */
  foldsNames = false;
  operationMs = 0.05;
  /** Runs before each operation, and may throw. */
  onOperation: ((name: string, path: string) => void) | undefined;
  private readonly nodes = new Map<string, DiskNode>();
  private used = 0;

  get usedBytes(): number {
    return this.used;
  }

  node(path: string): DiskNode | undefined {
    return this.nodes.get(this.keyOf(path));
  }

  /** Writes a file, or with `kind` something else, and the folders above it. */
  put(path: string, content: Uint8Array | string, extra: Partial<DiskNode> = {}): void {
    this.putFolder(folderName(path));
    const node = this.node(path) ?? this.add(path, "file");
    this.resize(node, typeof content === "string" ? toUtf8(content) : content);
    Object.assign(node, { modifiedAt: node.modifiedAt + 1000 }, extra);
  }

  putFolder(path: string): void {
    if (!path || this.node(path)) return;
    this.putFolder(folderName(path));
    this.add(path, "folder");
  }

  delete(path: string): void {
    const node = this.node(path);
    for (const gone of node ? [node, ...(node.kind === "folder" ? this.below(path) : [])] : []) {
      this.used -= gone.bytes.length;
      this.nodes.delete(this.keyOf(gone.path));
    }
  }

  /** The files below a folder, by relative path. */
  tree(folder: string): Record<string, Uint8Array> {
    const files = this.below(folder).filter(({ kind }) => kind === "file");
    return Object.fromEntries(
      files.map(({ path, bytes }) => [path.slice(folder.length + 1), bytes]),
    );
  }

  below(folder: string): DiskNode[] {
    const prefix = `${this.keyOf(folder)}/`;
    return [...this.nodes].filter(([key]) => key.startsWith(prefix)).map(([, node]) => node);
  }

  filesFor(life: Life): Files {
    const operation = async <T>(name: string, path: string, run: () => T): Promise<T> => {
      await life.sleep(this.operationMs);
      this.onOperation?.(name, path);
      if (!life.isAlive) await life.sleep(0);
      return run();
    };
    const readable = (path: string, kind: FileInfo["kind"]) => {
      const node = this.node(path);
      if (!node) throw new Failure("source-missing", path);
      if (node.kind !== kind || node.isUnreadable) throw new Failure("source-unreadable", path);
      return node;
    };
    const infoOf = ({ kind, bytes, modifiedAt }: DiskNode) => ({
      kind,
      size: bytes.length,
      modifiedAt,
    });

    return {
      join: (folder, path) => `${folder}/${path}`,
      stagingRoot: (inbox) => `${inbox}/.dfs-staging`,
      nameRules: async () => this.rules,
      freeBytes: (path) => operation("freeBytes", path, () => this.capacity - this.used),
      stat: (path) =>
        operation("stat", path, () => {
          const node = this.node(path);
          return node ? infoOf(node) : null;
        }),
      list: (path) =>
        operation("list", path, () => {
          const folder = readable(path, "folder");
          return this.below(path)
            .filter((node) => this.node(folderName(node.path)) === folder)
            .map((node) => ({ ...infoOf(node), name: baseName(node.path), uri: node.path }));
        }),
      openReader: (path) =>
        operation("openReader", path, () => {
          const node = readable(path, "file");
          const { version } = node;
          const release = life.hold("reader");
          return {
            ...infoOf(node),
            version: String(version),
            read: (at, length) =>
              operation("read", path, () => concatBytes([node.bytes.subarray(at, at + length)])),
            isUnchanged: () => operation("isUnchanged", path, () => node.version === version),
            close: async () => release(),
          };
        }),
      openWriter: (path) =>
        operation("openWriter", path, () => {
          const node = this.node(path) ?? this.add(path, "file");
          if (node.kind !== "file") throw new Failure("write-failed", path);
          const release = life.hold("writer");
          return {
            write: (at, bytes) => operation("write", path, () => this.write(node, at, bytes)),
            close: (modifiedAt) => {
              release();
              return operation("close", path, () => {
                node.modifiedAt = modifiedAt ?? node.modifiedAt;
              });
            },
          };
        }),
      makeFolder: (path) =>
        operation("makeFolder", path, () => !this.node(path) && !!this.add(path, "folder")),
      ensureFolder: (path) => operation("ensureFolder", path, () => this.putFolder(path)),
      move: (from, to) =>
        operation("move", to, () => {
          const node = this.node(from);
          if (!node) throw new Failure("write-failed", from);
          if (this.node(to)) return false;
          this.add(to, "file");
          this.nodes.delete(this.keyOf(from));
          this.nodes.set(this.keyOf(to), Object.assign(node, { path: to }));
          return true;
        }),
      remove: (path) => operation("remove", path, () => this.delete(path)),
      removeIfEmpty: (path) =>
        operation("removeIfEmpty", path, () => {
          if (this.below(path).length === 0) this.delete(path);
        }),
    };
  }

  private keyOf(path: string): string {
    return this.foldsNames ? path.normalize("NFC").toLowerCase() : path;
  }

  private add(path: string, kind: DiskNode["kind"]): DiskNode {
    const parent = folderName(path);
    if (toUtf8(baseName(path)).length > this.rules.maxBytes)
      throw new Failure("path-too-long", path);
    if (parent && this.node(parent)?.kind !== "folder") throw new Failure("write-failed", path);
    const node = { kind, path, bytes: NO_BYTES, modifiedAt: Date.UTC(2026, 0, 1), version: 0 };
    this.nodes.set(this.keyOf(path), node);
    return node;
  }

  private write(node: DiskNode, at: number, bytes: Uint8Array): void {
    const length = Math.max(node.bytes.length, at + bytes.length);
    if (this.used + length - node.bytes.length > this.capacity) throw new Failure("no-space");
    let grown = node.bytes;
    if (length > grown.buffer.byteLength || grown.byteOffset > 0) {
      grown = new Uint8Array(length * 2);
      grown.set(node.bytes);
    }
    grown = new Uint8Array(grown.buffer, 0, length);
    grown.set(bytes, at);
    this.resize(node, grown);
  }

  private resize(node: DiskNode, bytes: Uint8Array): void {
    if (this.node(node.path) === node) this.used += bytes.length - node.bytes.length;
    node.bytes = bytes;
    node.version += 1;
  }
}
