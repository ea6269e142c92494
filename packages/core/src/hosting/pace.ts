import type { DevicePlatform } from "../api/devices";
import { CHUNK_BYTES } from "../limits";

const SMALLEST_CHUNK_BYTES = CHUNK_BYTES / 16;
/** Up to this many members, each moves files as fast as in a direct transfer. */
const FEW_MEMBERS = 8;

export interface Pace {
  chunkBytes: number;
  /** How much may be in flight on a lane that has brought this much so far. */
  windowAfter(arrivedBytes: number): number;
  isCrowded: boolean;
}

/**
 * The host holds a few chunks for every open lane. In a crowd they shrink, so that its memory
 * stays bounded without one member ever waiting for another. Its link is the limit then anyway.
 */
export function paceFor(online: readonly { busy: boolean }[], receiver: DevicePlatform): Pace {
  const busyCount = online.filter(({ busy }) => busy).length;
  return {
    chunkBytes: chunkAmong(online.length),
    // Everyone may start at once, so a lane grows into the room that idle members leave.
    windowAfter: (arrivedBytes) =>
      Math.min(
        windowAmong(online.length, receiver) + arrivedBytes,
        windowAmong(busyCount, receiver),
      ),
    isCrowded: online.length > 2 * FEW_MEMBERS,
  };
}

function chunkAmong(members: number): number {
  const halvings = Math.max(Math.ceil(Math.log2(members / FEW_MEMBERS)), 0);
  return Math.max(CHUNK_BYTES >> halvings, SMALLEST_CHUNK_BYTES);
}

function windowAmong(members: number, receiver: DevicePlatform): number {
  if (members > FEW_MEMBERS) return 2 * chunkAmong(members);
  // Credit is slow and dear for a browser to return, so it gives more at a time.
  return (receiver === "browser" ? 32 : 8) * CHUNK_BYTES;
}
