import { CHUNK_BYTES } from "@dfs/core/limits";
import { SpareBuffers } from "./spare-buffers";

/** A chunk with its messages and tag. */
export const RECORD_BYTES = CHUNK_BYTES + 4096;

/** The cipher works in these. Each comes back once it is copied into a POST or a Blob. */
export const recordBuffers = new SpareBuffers(RECORD_BYTES);

/** Only a full chunk is sure to have its record to itself. */
export const fillsRecord = (chunk: Uint8Array) => chunk.length === CHUNK_BYTES;

/** For a received chunk that nobody reads again. */
export function releaseChunk(chunk: Uint8Array): void {
  if (fillsRecord(chunk)) recordBuffers.giveBack(chunk);
}
