import type { FilePick } from "@dfs/core/api/drafts";
import { Failure } from "@dfs/core/failure";
import type { FileInfo, FileReader, FolderEntry } from "@dfs/core/ports/files";
import { createFileReader } from "./file-reader";

/** A folder from the folder picker, which gives only its files and their paths. */
type ListedFolder = Map<string, Node>;
type Node = File | ListedFolder | FileSystemDirectoryEntry;

const isFileEntry = (entry: FileSystemEntry): entry is FileSystemFileEntry => entry.isFile;
const isFolderEntry = (entry: FileSystemEntry): entry is FileSystemDirectoryEntry =>
  entry.isDirectory;

/** What the user picked or dropped, behind the part of the core's file port that sending needs. */
export class PickedFiles {
  readonly picks: FilePick[] = [];
  /** By uri, which reads like a path, since that is how the core finds live photos. */
  private readonly nodes = new Map<string, Node>();
  private readonly timesPicked = new Map<string, number>();

  static fromInput(files: Iterable<File>): PickedFiles {
    const picked = new PickedFiles();
    const top: ListedFolder = new Map();
    for (const file of files) {
      if (file.webkitRelativePath) addToTree(top, file);
      else picked.pick(file.name, file);
    }
    for (const [name, folder] of top) picked.pick(name, folder);
    return picked;
  }

  /** Call it during the event, after which the browser empties the list. */
  static fromDrop({ items }: DataTransfer): PickedFiles {
    const picked = new PickedFiles();
    for (const item of items) {
      const entry = item.webkitGetAsEntry();
      const node = entry && isFolderEntry(entry) ? entry : item.getAsFile();
      if (node) picked.pick(node.name, node);
    }
    return picked;
  }

  fileAt(uri: string): File | null {
    const node = this.nodes.get(uri);
    return node instanceof File ? node : null;
  }

  async stat(uri: string): Promise<FileInfo> {
    const file = this.fileAt(uri);
    return file
      ? { kind: "file", size: file.size, modifiedAt: file.lastModified }
      : { kind: "folder", size: 0, modifiedAt: Date.now() };
  }

  async list(uri: string): Promise<FolderEntry[]> {
    const folder = this.nodes.get(uri);
    if (!folder || folder instanceof File) throw new Failure("source-unreadable");
    const children = folder instanceof Map ? [...folder] : await readFolder(folder);
    return Promise.all(
      children.map(async ([name, node]): Promise<FolderEntry> => {
        if (!node) return { name, uri: "", kind: "other", size: 0, modifiedAt: 0 };
        const inner = this.register(`${uri}/${name}`, node);
        return { name, uri: inner, ...(await this.stat(inner)) };
      }),
    );
  }

  async openReader(uri: string): Promise<FileReader> {
    const file = this.fileAt(uri);
    if (!file) throw new Failure("source-missing");
    return createFileReader(file);
  }

  private pick(name: string, node: Node): void {
    const times = (this.timesPicked.get(name) ?? 0) + 1;
    this.timesPicked.set(name, times);
    this.picks.push({ name, uri: this.register(`${times}/${name}`, node) });
  }

  private register(uri: string, node: Node): string {
    this.nodes.set(uri, node);
    return uri;
  }
}

function addToTree(top: ListedFolder, file: File): void {
  let folder = top;
  for (const name of file.webkitRelativePath.split("/").slice(0, -1)) {
    const known = folder.get(name);
    const inner: ListedFolder = known instanceof Map ? known : new Map();
    folder.set(name, inner);
    folder = inner;
  }
  folder.set(file.name, file);
}

async function readFolder(folder: FileSystemDirectoryEntry): Promise<[string, Node | null][]> {
  const reader = folder.createReader();
  const entries: FileSystemEntry[] = [];
  for (;;) {
    const batch = await new Promise<FileSystemEntry[]>((resolve, reject) =>
      reader.readEntries(resolve, () => reject(new Failure("source-unreadable", folder.name))),
    );
    if (batch.length === 0) break;
    entries.push(...batch);
  }
  return Promise.all(entries.map(async (entry) => [entry.name, await nodeOf(entry)]));
}

async function nodeOf(entry: FileSystemEntry): Promise<Node | null> {
  if (isFolderEntry(entry)) return entry;
  if (!isFileEntry(entry)) return null;
  return new Promise((resolve) => entry.file(resolve, () => resolve(null)));
}
