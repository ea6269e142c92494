import { Failure, toFailure } from "@dfs/core/failure";
import type { FileInfo, FolderEntry } from "@dfs/core/ports/files";
import type { NativeFile, NativeFolder } from "./native-files";
import { inSlice } from "./time-slice";
import { fileAt, folderAt } from "./uris";

/** Stands for the date of a file whose provider has none. It must not differ between two looks. */
const STARTED_AT = Date.now();
const FOLDER: FileInfo = { kind: "folder", size: 0, modifiedAt: STARTED_AT };
const OTHER: FileInfo = { ...FOLDER, kind: "other" };
/** Uris whose last part is the path. Other providers use ids such as `1234`. */
const ENDS_IN_PATH = /^(file:|content:\/\/com\.android\.externalstorage\.documents\/)/;

export function reading<Result>(run: () => Result | Promise<Result>): Promise<Result> {
  return inSlice(run).catch((error: unknown) => {
    throw toFailure(error, "source-unreadable");
  });
}

export function describeFile(file: NativeFile): FileInfo {
  return { kind: "file", size: file.size, modifiedAt: file.modificationTime || STARTED_AT };
}

export function describe(uri: string): FileInfo | null {
  const file = fileAt(uri);
  if (file.exists) return describeFile(file);
  return folderAt(uri).exists ? FOLDER : null;
}

function describeEntry(uri: string): FileInfo {
  const file = fileAt(uri);
  return file.exists ? describeFile(file) : OTHER;
}

function namesOf(folder: NativeFolder, uris: string[]): string[] {
  if (uris.every((uri) => ENDS_IN_PATH.test(uri))) {
    return uris.map((uri) => {
      const lastPart = uri.replace(/\/$/, "").replace(/^.*\//, "");
      // A document id is `volume:path`, encoded as one part.
      const prefix = uri.startsWith("file:") ? "" : /^[^:]*:(.*\/)?/s;
      return decodeURIComponent(lastPart).replace(prefix, "");
    });
  }
  // The display names come from a second listing, so they pair up only if nothing changed.
  const names = folder.info().files ?? [];
  const again = folder.listAsRecords();
  const isSame = again.length === uris.length && again.every(({ uri }, at) => uri === uris[at]);
  if (!isSame || names.length !== uris.length) throw new Failure("source-unreadable");
  return names;
}

export function listFolder(uri: string): Promise<FolderEntry[]> {
  return reading(async () => {
    const folder = folderAt(uri);
    if (!folder.exists) throw new Failure("source-missing");
    const records = folder.listAsRecords();
    const names = namesOf(
      folder,
      records.map((record) => record.uri),
    );
    const entries: FolderEntry[] = [];
    for (const [at, record] of records.entries()) {
      const info = record.isDirectory ? FOLDER : await inSlice(() => describeEntry(record.uri));
      entries.push({ ...info, name: names[at] ?? "", uri: record.uri });
    }
    return entries;
  });
}
