import { Failure, toFailure } from "@dfs/core/failure";
import type { FileInfo, FolderEntry } from "@dfs/core/ports/files";
import { type NativeFile, nativeFolders } from "./native-files";
import { inSlice } from "./time-slice";
import { fileAt, folderAt, resolveUri } from "./uris";

/** Stands for the date of a file whose provider has none. It must not differ between two looks. */
const STARTED_AT = Date.now();
const FOLDER: FileInfo = { kind: "folder", size: 0, modifiedAt: STARTED_AT };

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

export function listFolder(uri: string): Promise<FolderEntry[]> {
  return reading(async () => {
    if (!folderAt(uri).exists) throw new Failure("source-missing");
    const entries = await nativeFolders.listAsync(resolveUri(uri));
    for (const entry of entries) entry.modifiedAt ||= STARTED_AT;
    return entries;
  });
}
