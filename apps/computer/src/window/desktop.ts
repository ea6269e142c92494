import { existsSync, realpathSync, statSync } from "node:fs";
import { dirname, sep } from "node:path";
import { Failure } from "@dfs/core/failure";
import type { Platform } from "@dfs/core/ports/platform";
import { readFailure } from "../platform/system-error";
import { listFolder, listPlaces, parseTypedPath } from "./browse-folders";
import { isHarmless, openInSystem, revealInSystem } from "./system-opener";
import type { DesktopApi } from "./window-api";

export interface Desktop {
  api: DesktopApi;
  /** Resolves links, and refuses what lies in the private folder while that is locked. */
  reach(path: string): Promise<string>;
}

export function createDesktop(
  { files, folders }: Pick<Platform, "files" | "folders">,
  isVaultOpen: () => Promise<boolean>,
): Desktop {
  const isPrivate = (path: string) =>
    existsSync(folders.vault) && (path + sep).startsWith(realpathSync.native(folders.vault) + sep);

  async function reach(path: string): Promise<string> {
    let real: string;
    try {
      real = realpathSync.native(path);
    } catch (error) {
      throw readFailure(error, path);
    }
    if (isPrivate(real) && !(await isVaultOpen())) throw new Failure("locked");
    return real;
  }

  const api: DesktopApi = {
    places: async () => listPlaces(folders.inbox),
    async browse(typed) {
      const path = await reach(parseTypedPath(typed));
      return listFolder(files, statSync(path).isDirectory() ? path : dirname(path));
    },
    async open(given) {
      const path = await reach(given);
      const harmless = isHarmless(path, statSync(path));
      await (harmless ? openInSystem(path) : revealInSystem(path));
      return harmless ? "opened" : "revealed";
    },
    reveal: async (path) => revealInSystem(await reach(path)),
  };
  return { api, reach };
}
