import type { BlobStream } from "./blob-stream";

/** Where a run of bytes lies. */
export interface Extent {
  stream: BlobStream;
  at: number;
  length: number;
}

/** Adds `next` to the list, as part of the last extent if it follows straight on. */
export function extend(list: (Extent | Uint8Array)[], next: Extent): void {
  const last = list.at(-1);
  const isExtent = last && "stream" in last;
  if (isExtent && last.stream === next.stream && last.at + last.length === next.at) {
    last.length += next.length;
  } else {
    list.push(next);
  }
}

/** Ends the extent's stream. */
export async function sliceOf({ stream, at, length }: Extent): Promise<Blob> {
  return (await stream.finish()).slice(at, at + length);
}
