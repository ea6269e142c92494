import { LIMITS } from "../limits";

const KIB = 1024;

export const USUAL_ROOM_PORT = 47801;

/** Every limit sits above real use. `docs/rooms.md` lists them for users. */
export const ROOM_LIMITS = {
  members: 200,
  drops: 20_000,
  /** In all drops together, withdrawn ones included. */
  items: LIMITS.itemsPerOffer,
  /** Separate stretches of items in one request. */
  runs: 10_000,
  thumbnailBytes: 32 * KIB,
  /** In one room. Later photos go without. */
  thumbnails: 20_000,
  /** Uploads, downloads and look-ups that one member has open at once. */
  lanesPerMember: 32,
  /** A QR session ends this long after its last use. */
  qrIdleMs: 15 * 60_000,
  /** A room whose app has not run for this long is closed instead of brought back. */
  dormantMs: 24 * 60 * 60_000,
  /** An upload whose sender is gone for this long is marked as abandoned. */
  abandonMs: 30_000,
  /** To send the list of a new drop. */
  listMs: 5 * 60_000,
  /** Silence for this long means a dead link. A crowded Wi-Fi can stall one for seconds. */
  patienceMs: 15_000,
  /** Sockets of every kind, of which a browser holds up to four. */
  connections: 1024,
  httpHeadBytes: 16 * KIB,
  httpBodyBytes: 8 * KIB * KIB,
  /** To send the head of a request. */
  httpRequestMs: 20_000,
  httpIdleMs: 60_000,
} as const;
