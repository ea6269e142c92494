import type { Cancel } from "./clock";

/** Announced as `_dfs._tcp`. */
export const SERVICE_TYPE = "dfs";

export interface Announcement {
  /** Random and ASCII, unique to this run. */
  instance: string;
  port: number;
  /** ASCII keys and values. */
  txt: Record<string, string>;
}

/** An unchecked hint from the network. */
export interface Sighting {
  hosts: string[];
  port: number;
  txt: Record<string, unknown>;
}

export interface Browsing {
  /** May repeat, or come only once for a device that stays. */
  onSighting(sighting: Sighting): void;
  /** The user refused the local-network permission. */
  onDenied(): void;
}

/** Multicast DNS. Cancelling and calling again starts afresh, as after a network change. */
export interface Discovery {
  publish(announcement: Announcement): Cancel;
  browse(browsing: Browsing): Cancel;
}
