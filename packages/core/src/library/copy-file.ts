import { Failure } from "../failure";
import { CHUNK_BYTES } from "../limits";
import type { Files } from "../ports/files";

/** Writes the new file `to`, with the date of `from`. */
export async function copyFile(files: Files, from: string, to: string): Promise<void> {
  const reader = await files.openReader(from);
  try {
    const writer = await files.openWriter(to);
    try {
      for (let offset = 0; offset < reader.size; offset += CHUNK_BYTES) {
        const length = Math.min(CHUNK_BYTES, reader.size - offset);
        const bytes = await reader.read(offset, length);
        if (bytes.length < length) throw new Failure("source-changed");
        await writer.write(offset, bytes);
      }
    } finally {
      await writer.close(reader.modifiedAt);
    }
    if (!(await reader.isUnchanged())) throw new Failure("source-changed");
  } finally {
    await reader.close();
  }
}
