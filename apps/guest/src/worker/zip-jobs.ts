import { makeZip } from "client-zip";

export interface ZipEntry {
  name: string;
  modifiedAt: number;
  /** Null for an empty folder. */
  content: Blob | null;
}

const READ_BYTES = 4 * 1024 * 1024;
/** A ZIP's dates run from 1980 to 2107. */
const FIRST_DATE = new Date(1980, 0, 1).getTime();
const LAST_DATE = new Date(2107, 11, 31).getTime();

export const zipJobs = {
  /**
   * A stored ZIP64. The files are read once, for their checksums, and the result refers to their
   * Blobs, so it takes no room of its own.
   */
  async zip(entries: ZipEntry[], onProgress: (bytes: number) => void): Promise<Blob> {
    const origins = new WeakMap<Uint8Array, Blob>();
    let bytesRead = 0;
    let reported = 0;

    async function* chunksOf(content: Blob) {
      for (let at = 0; at < content.size; at += READ_BYTES) {
        const slice = content.slice(at, at + READ_BYTES);
        const chunk = new Uint8Array(await slice.arrayBuffer());
        origins.set(chunk, slice);
        yield chunk;
        bytesRead += chunk.length;
        if (bytesRead - reported < READ_BYTES) continue;
        reported = bytesRead;
        onProgress(bytesRead);
      }
    }

    const inputs = entries.map(({ name, modifiedAt, content }) => {
      const lastModified = Math.min(LAST_DATE, Math.max(FIRST_DATE, modifiedAt));
      return content ? { name, lastModified, input: chunksOf(content) } : { name, lastModified };
    });
    const reader = makeZip(inputs).getReader();
    const parts: BlobPart[] = [];
    for (let next = await reader.read(); !next.done; next = await reader.read()) {
      parts.push(origins.get(next.value) ?? next.value.slice());
    }
    return new Blob(parts);
  },
};
