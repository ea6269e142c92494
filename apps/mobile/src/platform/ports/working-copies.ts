import { Failure } from "@dfs/core/failure";
import { APP_FOLDERS, createFolders, fileAt, removeIfThere } from "./uris";

const FOLDER = `${APP_FOLDERS.cache}/copies`;
const PICKED = `${APP_FOLDERS.cache}/picked`;
let copies = 0;

/** For a `content://` file that a library cannot read in place. The caller removes the copy. */
export async function copyToCache(uri: string): Promise<string> {
  const copy = `${FOLDER}/${copies++}`;
  const source = fileAt(uri);
  try {
    createFolders(FOLDER);
    await source.copy(fileAt(copy));
    // A stream that breaks off looks like one that ended. A provider may also state no size.
    if (fileAt(copy).size < source.size) throw new Failure("source-unreadable");
    return copy;
  } catch (error) {
    removeIfThere(copy);
    throw error;
  }
}

/**
 * iOS empties the document picker's inbox when it likes, even while the app runs, and a later pick
 * of the same name replaces an earlier one. Moving a copy out costs nothing. Other uris pass.
 */
export function keepPickedCopy(uri: string): string {
  if (!/^file:.*\/tmp\/[^/]+-Inbox\//.test(uri)) return uri;
  // The video codec goes by the extension.
  const kept = `${PICKED}/${Date.now()}-${copies++}${/\.\w+$/.exec(uri)?.[0] ?? ""}`;
  createFolders(PICKED);
  fileAt(uri).moveSync(fileAt(kept));
  return kept;
}

/** Removes what a killed run left behind. */
export const clearWorkingCopies = () => removeIfThere(FOLDER);
