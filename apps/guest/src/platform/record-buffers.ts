import { CHUNK_BYTES } from "@dfs/core/limits";
import { SpareBuffers } from "./spare-buffers";

/** A chunk with its messages and tag. */
export const RECORD_BYTES = CHUNK_BYTES + 4096;

/** The cipher seals records in these, and each comes back once it is copied into a POST. */
export const recordBuffers = new SpareBuffers(RECORD_BYTES);
