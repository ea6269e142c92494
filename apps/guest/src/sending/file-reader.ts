import { Failure } from "@dfs/core/failure";
import { CHUNK_BYTES } from "@dfs/core/limits";
import type { FileReader } from "@dfs/core/ports/files";
import { ignore } from "@dfs/core/util/ignore";

/** Each read is a round trip to another process, so it fetches several chunks. */
const BLOCK_BYTES = 4 * CHUNK_BYTES;

interface Block {
  start: number;
  bytes: Promise<ArrayBuffer>;
}

export function createFileReader(file: File): FileReader {
  let current: Block | undefined;
  let upcoming: Block | undefined;

  const readBlock = (start: number): Block => {
    const bytes = file
      .slice(start, start + BLOCK_BYTES)
      .arrayBuffer()
      .catch((error) => {
        const isGone = error instanceof DOMException && error.name === "NotFoundError";
        throw new Failure(isGone ? "source-missing" : "source-unreadable", file.name);
      });
    bytes.catch(ignore);
    return { start, bytes };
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
    // The browser refuses to read a file that changed after it was picked.
    isUnchanged: async () => true,
    close: async () => {},
  };
}
