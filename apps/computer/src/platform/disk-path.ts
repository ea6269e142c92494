import { isUtf8 } from "node:buffer";
import { sep } from "node:path";

// On Linux a name is any bytes. A path that is not UTF-8 gets a uri that keeps those bytes.
const RAW = "raw-path:";

export function diskPath(uri: string): string | Buffer {
  return uri.startsWith(RAW) ? Buffer.from(uri.slice(RAW.length), "base64url") : uri;
}

export function readablePath(uri: string): string {
  return diskPath(uri).toString();
}

export function childUri(folder: string, name: Buffer): string {
  const parent = diskPath(folder);
  const separator = folder.endsWith(sep) ? "" : sep;
  if (typeof parent === "string" && isUtf8(name)) return parent + separator + name.toString();
  const path = Buffer.concat([Buffer.from(parent), Buffer.from(separator), name]);
  return RAW + path.toString("base64url");
}
