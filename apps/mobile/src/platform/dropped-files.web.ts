import type { Dropped } from "@dfs/computer/window/window-api";

/** Everything in a drop or a paste, folders included. Call it inside the event: the items do not outlive it. */
export async function readDropped(transfer: DataTransfer): Promise<Dropped[]> {
  const sources = [...transfer.items].map((item) => ({
    entry: item.webkitGetAsEntry(),
    file: item.getAsFile(),
  }));
  const found: Dropped[] = [];
  for (const { entry, file } of sources) {
    if (entry?.isDirectory) await walk(entry, entry.name, found);
    else if (file) found.push({ path: file.name, file });
  }
  return found;
}

const isFolder = (entry: FileSystemEntry): entry is FileSystemDirectoryEntry => entry.isDirectory;
const isFile = (entry: FileSystemEntry): entry is FileSystemFileEntry => entry.isFile;

async function walk(entry: FileSystemEntry, path: string, found: Dropped[]): Promise<void> {
  if (isFile(entry)) {
    found.push({
      path,
      file: await new Promise<File>((resolve, reject) => entry.file(resolve, reject)),
    });
  }
  if (!isFolder(entry)) return;
  const reader = entry.createReader();
  const nextBatch = () =>
    new Promise<FileSystemEntry[]>((resolve, reject) => reader.readEntries(resolve, reject));
  let batch = await nextBatch();
  if (batch.length === 0) found.push({ path, file: null });
  for (; batch.length > 0; batch = await nextBatch()) {
    for (const child of batch) await walk(child, `${path}/${child.name}`, found);
  }
}
