import { createWriteStream } from "node:fs";
import { mkdir, rm, utimes } from "node:fs/promises";
import type { IncomingMessage } from "node:http";
import { dirname, extname, join } from "node:path";
import { finished } from "node:stream/promises";
import { Failure } from "@dfs/core/failure";
import { writeFailure } from "../platform/system-error";

const UNSAFE_NAME = process.platform === "win32" ? /^\.{0,2}$|[\\:]/ : /^\.{0,2}$/;

/** Unlike a pipeline, this leaves the request open after a failed write, to be told why. */
async function save(request: IncomingMessage, path: string): Promise<void> {
  const file = createWriteStream(path, { flags: "wx" });
  request.on("error", (error) => file.destroy(error));
  if (request.errored) file.destroy(request.errored);
  await finished(request.pipe(file));
}

/** Saves one dropped file or empty folder, and returns the path of the pick that it belongs to. */
export async function stageUpload(
  request: IncomingMessage,
  query: URLSearchParams,
  scratch: string,
): Promise<string> {
  const id = query.get("id") ?? "";
  const path = query.get("path") ?? "";
  const names = path.split("/");
  if (!/^[\da-f-]{36}$/.test(id) || names.some((name) => UNSAFE_NAME.test(name))) {
    throw new Failure("unsafe-path", path);
  }
  const [top = "", ...rest] = names;
  // The extension tells a preview what kind of file it is.
  const pick = join(scratch, `dropped-${id}${extname(top).slice(0, 16)}`);
  const target = join(pick, ...rest);
  const isFolder = query.get("kind") === "folder";
  try {
    await mkdir(isFolder ? target : dirname(target), { recursive: true });
    if (!isFolder) await save(request, target);
    const modifiedAt = query.get("modifiedAt");
    if (modifiedAt) await utimes(target, new Date(), new Date(Number(modifiedAt)));
    return pick;
  } catch (error) {
    await rm(pick, { recursive: true, force: true }).catch(() => {});
    throw writeFailure(error);
  }
}
