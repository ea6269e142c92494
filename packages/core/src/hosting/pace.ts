import type { DevicePlatform } from "../api/devices";
import { CHUNK_BYTES } from "../limits";

const SMALLEST_CHUNK_BYTES = CHUNK_BYTES / 16;
/** Up to this many members, each moves files as fast as in a direct transfer. */
const FEW_MEMBERS = 8;

export interface Pace {
  chunkBytes: number;
  /** How much may be in flight on one lane. */
  windowBytes: number;
  isCrowded: boolean;
}

/**
 * The host holds a few chunks for every open lane. In a crowd they shrink, so that its memory
 * stays bounded without one member ever waiting for another. Its link is the limit then anyway.
 */
export function paceFor(onlineMembers: number): Pace {
  const halvings = Math.max(Math.ceil(Math.log2(onlineMembers / FEW_MEMBERS)), 0);
  const chunkBytes = Math.max(CHUNK_BYTES >> halvings, SMALLEST_CHUNK_BYTES);
  const windowBytes = Math.max((halvings === 0 ? 8 : 4) * chunkBytes, CHUNK_BYTES / 2);
  return { chunkBytes, windowBytes, isCrowded: halvings > 1 };
}

/** Credit is slow and dear for a browser to return, so outside a crowd it gives more at a time. */
export function downloadWindowFor(pace: Pace, platform: DevicePlatform): number {
  return pace.windowBytes * (platform === "browser" && !pace.isCrowded ? 4 : 1);
}
