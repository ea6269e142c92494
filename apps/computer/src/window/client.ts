import type { FilePick } from "@dfs/core/api/drafts";
import type { AppApi, AppEvent } from "@dfs/core/app";
import { Failure } from "@dfs/core/failure";
import pLimit from "p-limit";
import { PageConnection } from "./page-connection";
import type { DesktopApi, Dropped, WindowClient } from "./window-api";
import { deserialize, ROUTES, signPath } from "./wire";

const TOKEN_KEY = "dfs-window-token";
const UPLOADS_AT_ONCE = 4;

/**
 * Moves the token from the address into storage, and says whether there was one. A cookie would
 * also go to every other port of this computer.
 */
function takeToken(): boolean {
  const token = new URLSearchParams(location.hash.slice(1)).get("token");
  if (!token) return false;
  localStorage.setItem(TOKEN_KEY, token);
  history.replaceState(history.state, "", location.pathname + location.search);
  return true;
}

/** An object whose members are made on first use, and then stay the same. */
function lazyMembers<T extends object>(make: (name: string) => unknown): T {
  return new Proxy(Object.create(null), {
    get(members, name) {
      if (typeof name === "symbol" || name === "then") return undefined;
      members[name] ??= make(name);
      return members[name];
    },
  });
}

/** Returns the uri of the top-level file or folder that this belongs to. */
async function upload(token: string, id: string, dropped: Dropped): Promise<string> {
  const { path, file, modifiedAt = file instanceof File ? file.lastModified : undefined } = dropped;
  const query = new URLSearchParams({ token, id, path, kind: file ? "file" : "folder" });
  if (modifiedAt !== undefined) query.set("modifiedAt", String(modifiedAt));
  const response = await fetch(`${location.origin}${ROUTES.stage}?${query}`, {
    method: "POST",
    body: file,
  }).catch(() => null);
  if (!response) throw new Failure("source-unreadable", path);
  const answer = deserialize(await response.text());
  if (answer instanceof Failure) throw answer;
  return answer;
}

async function stage(
  token: string,
  api: AppApi,
  dropped: Dropped[],
  onProgress?: (bytesDone: number) => void,
): Promise<FilePick[]> {
  const roots = new Map<string, { id: string; name: string; uri?: string }>();
  const limit = pLimit(UPLOADS_AT_ONCE);
  let bytesDone = 0;
  let failure: unknown;
  await limit.map(dropped, async (entry, index) => {
    if (failure) return;
    const [name = "", ...rest] = entry.path.split("/");
    // Two loose files may share a name.
    const key = rest.length > 0 ? name : `${index}/`;
    const root = roots.get(key) ?? { id: crypto.randomUUID(), name };
    roots.set(key, root);
    try {
      root.uri = await upload(token, root.id, entry);
      bytesDone += entry.file?.size ?? 0;
      onProgress?.(bytesDone);
    } catch (error) {
      failure ??= error;
    }
  });
  const picks = [...roots.values()].flatMap(({ uri, name }) =>
    uri ? [{ uri, name, temporary: true }] : [],
  );
  if (!failure) return picks;
  await api.drafts.release(picks);
  throw failure;
}

/** Call it before a router reads the address, which holds the token at first. */
export function connectWindow(): WindowClient {
  takeToken();
  // Pasting the printed address over an open page does not load it again.
  addEventListener("hashchange", () => takeToken() && location.reload());
  const token = localStorage.getItem(TOKEN_KEY) ?? "";

  const listeners = new Set<(event: AppEvent) => void>();
  const connection = new PageConnection(token, (event) => {
    for (const listener of listeners) listener(event);
  });
  const remote = <T extends object>(group: string) =>
    lazyMembers<T>(
      (method) =>
        (...args: unknown[]) =>
          connection.call(group, method, args),
    );
  const api = lazyMembers<AppApi>(remote);

  return {
    api,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    desktop: remote<DesktopApi>("desktop"),
    connection: {
      state: () => connection.state,
      subscribe: (listener) => connection.subscribe(listener),
    },
    stage: (dropped, onProgress) => stage(token, api, dropped, onProgress),
    fileUrl(path, { downloadAs } = {}) {
      const query = new URLSearchParams({ path, key: signPath(token, path) });
      if (downloadAs) query.set("downloadAs", downloadAs);
      return `${location.origin}${ROUTES.file}?${query}`;
    },
  };
}
