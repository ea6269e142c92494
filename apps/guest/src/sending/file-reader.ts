import { Failure } from "@dfs/core/failure";
import { CHUNK_BYTES } from "@dfs/core/limits";
import type { FileReader } from "@dfs/core/ports/files";
import { ignore } from "@dfs/core/util/ignore";
import { isFirefox } from "../platform/browser";

/** Each read is a round trip to another process, so it fetches several chunks. */
const BLOCK_BYTES = 4 * CHUNK_BYTES;

interface Block {
  start: number;
  bytes: Promise<ArrayBuffer>;
}

export function createFileReader(file: File): FileReader {
  // A slice costs Chromium more than reading a small file does.
  const isOneBlock = file.size <= BLOCK_BYTES;
  let current: Block | undefined;
  let upcoming: Block | undefined;

  const readBlock = (start: number): Block => {
    const block = isOneBlock ? file : file.slice(start, start + BLOCK_BYTES);
    const bytes = block.arrayBuffer().catch((error) => {
      const isGone = error instanceof DOMException && error.name === "NotFoundError";
      throw new Failure(isGone ? "source-missing" : "source-unreadable", file.name);
    });
    bytes.catch(ignore);
    return { start: isOneBlock ? 0 : start, bytes };
  };

  return {
    size: file.size,
    modifiedAt: file.lastModified,
    version: "",
    async read(offset, length) {
      if (!current || offset < current.start || offset + length > current.start + BLOCK_BYTES) {
        current = upcoming?.start === offset ? upcoming : readBlock(offset);
        upcoming = offset + BLOCK_BYTES < file.size ? readBlock(offset + BLOCK_BYTES) : undefined;
      }
      const at = offset - current.start;
      return new Uint8Array(await current.bytes).subarray(at, at + length);
    },
    // Other browsers refuse to read a file that changed after it was picked.
    async isUnchanged() {
      if (!isFirefox) return true;
      const size = isOneBlock && current ? (await current.bytes).byteLength : await sizeNow(file);
      return size === file.size;
    },
    close: async () => {},
  };
}

/** A picked file keeps the size that it had then, and so do its slices. */
async function sizeNow(file: File): Promise<number> {
  let size = 0;
  const write = (bytes: Uint8Array) => {
    size += bytes.length;
  };
  await file.stream().pipeTo(new WritableStream({ write }));
  return size;
}
