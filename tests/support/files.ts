import { createCipheriv, createHash, randomBytes } from "node:crypto";
import { createReadStream, existsSync } from "node:fs";
import { mkdir, readdir, writeFile } from "node:fs/promises";
import { dirname, join, relative } from "node:path";

export const KIB = 1024;
export const MIB = 1024 * KIB;
export const GIB = 1024 * MIB;

const ZEROS = Buffer.alloc(4 * MIB);

/** Incompressible bytes, made about as fast as a disk takes them. */
function* noise(size: number): Generator<Buffer> {
  const cipher = createCipheriv("aes-128-ctr", randomBytes(16), randomBytes(16));
  for (let left = size; left > 0; left -= ZEROS.length) {
    yield cipher.update(ZEROS.subarray(0, left));
  }
}

/** A number makes that many random bytes, a string that text, and null an empty folder. */
export type Content = number | string | null;

/** Returns the path. */
export async function makeFile(path: string, content: Content): Promise<string> {
  await mkdir(content === null ? path : dirname(path), { recursive: true });
  if (content !== null)
    await writeFile(path, typeof content === "string" ? content : noise(content));
  return path;
}

/** Returns the folder. */
export async function makeTree(folder: string, tree: Record<string, Content>): Promise<string> {
  await inParallel(Object.entries(tree), ([path, content]) =>
    makeFile(join(folder, path), content),
  );
  return folder;
}

export async function hashFile(path: string): Promise<string> {
  const hash = createHash("sha256");
  for await (const bytes of createReadStream(path, { highWaterMark: 256 * KIB }))
    hash.update(bytes);
  return hash.digest("hex");
}

/** Everything below a folder, hidden or not: a file's SHA-256, "folder" or "other", by path. */
export async function hashTree(folder: string): Promise<Record<string, string>> {
  const tree: Record<string, string> = {};
  if (!existsSync(folder)) return tree;
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  await inParallel(entries, async (entry) => {
    const path = join(entry.parentPath, entry.name);
    const kind = entry.isDirectory() ? "folder" : "other";
    tree[relative(folder, path)] = entry.isFile() ? await hashFile(path) : kind;
  });
  return tree;
}

async function inParallel<Item>(items: Item[], work: (item: Item) => Promise<unknown>) {
  const queue = items.values();
  const worker = async () => {
    for (const item of queue) await work(item);
  };
  await Promise.all(Array.from({ length: 8 }, worker));
}
