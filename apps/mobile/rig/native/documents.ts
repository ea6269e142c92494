import { basename } from "node:path";

/**
 * `storage` is the phone's own, with paths for ids. `numbered` has opaque ids, like Downloads.
 * `piped` streams its files and knows no dates, like a mail app.
 */
export type Provider = "storage" | "numbered" | "piped";

const STORAGE = "content://com.android.externalstorage.documents/tree/primary%3A/document/";
const numbered: string[] = [];

/** The `content://` uri under which Android would hand the app a file or folder of this machine. */
export function contentUriOf(path: string, provider: Provider): string {
  if (provider === "storage") return STORAGE + encodeURIComponent(`primary:${path.slice(1)}`);
  if (!numbered.includes(path)) numbered.push(path);
  return `content://rig.${provider}/tree/0/document/${1234 + numbered.indexOf(path)}`;
}

/** What `java.net.URI` accepts, which is less than a browser's `URL` does. */
const JAVA_URI = /^file:\/([\w\-.~!$&'()*+,;=:@/]|%[\da-f]{2})*$/i;

export interface Place {
  path: string;
  provider: Provider | null;
}

function pathOf(uri: string, provider: Provider | null): string {
  if (provider === "storage") return decodeURIComponent(basename(uri)).replace("primary:", "/");
  if (provider) return numbered[Number(basename(uri)) - 1234] ?? "/nowhere";
  if (!JAVA_URI.test(uri)) throw new Error(`Illegal character in path: ${uri}`);
  return decodeURIComponent(uri.replace(/^file:(\/\/)?/, ""));
}

export function locate(uri: string): Place {
  const other = (["numbered", "piped"] as const).find((it) =>
    uri.startsWith(`content://rig.${it}`),
  );
  const provider = uri.startsWith(STORAGE) ? "storage" : (other ?? null);
  return { path: pathOf(uri, provider), provider };
}
