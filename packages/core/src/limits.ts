const MIB = 1024 * 1024;

export const CHUNK_BYTES = MIB;

/** Every limit sits above real use. `docs/reliability.md` lists them for users. */
export const LIMITS = {
  /** The messages of one record, as JSON. Payload bytes come on top, up to one chunk. */
  messageBytes: MIB,
  itemsPerOffer: 500_000,
  /** All paths of one offer together, in UTF-16 units. */
  offerPathLength: 64 * MIB,
  pathDepth: 128,
  pathLength: 4096,
  textBytes: 4 * MIB,
  deviceNameLength: 64,
  /** Connections that have not finished the handshake. */
  handshakes: 64,
  handshakeMs: 10_000,
  /** Open connections from devices that are not trusted. */
  strangerConnections: 256,
  /** Codes shown and never confirmed, across all devices and both roles. */
  codeAttempts: 20,
  codeAttemptWindowMs: 10 * 60_000,
  codeMs: 120_000,
  /** Offers from one device that wait for an answer. */
  openOffersPerDevice: 16,
  offerMs: 60_000,
} as const;
