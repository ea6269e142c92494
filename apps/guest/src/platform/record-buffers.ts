import { CHUNK_BYTES } from "@dfs/core/limits";
import { SpareBuffers } from "./spare-buffers";

/** A chunk with its messages and tag. */
export const RECORD_BYTES = CHUNK_BYTES + 4096;

/** The cipher works in these. Each comes back once it is copied into a POST or a Blob. */
export const recordBuffers = new SpareBuffers(RECORD_BYTES);

/** For a received chunk that nobody reads again. Only a full one has its record to itself. */
export function releaseChunk(chunk: Uint8Array): void {
  if (chunk.length === CHUNK_BYTES) recordBuffers.giveBack(chunk);
}
