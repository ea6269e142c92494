import type { Cancel } from "./clock";

export interface Address {
  host: string;
  port: number;
}

export interface SocketReader {
  /** The bytes are valid only during the call. */
  onData(bytes: Uint8Array): void;
  /** Called once, after the last data, whichever side closed. */
  onClose(): void;
}

/** An ordered byte stream. It has no half-close, and a dead link may give no event at all. */
export interface Socket {
  readonly remoteHost: string;
  /** Delivers data, including what came earlier. A later call replaces the reader. */
  read(reader: SocketReader): void;
  /**
   * Writes keep the order of the calls. Resolves once the system has taken the bytes, and
   * rejects with `connection-lost` if the socket closes first. The caller leaves them unchanged.
   */
  write(parts: readonly Uint8Array[]): Promise<void>;
  /** Stops reading soon: data already on its way is still delivered. */
  pause(): void;
  resume(): void;
  /** Closes at once and may drop unfinished writes. Safe to repeat. */
  close(): void;
}

export interface Listener {
  readonly port: number;
  /** Stops accepting. Accepted sockets stay open. */
  close(): Promise<void>;
}

export interface Sockets {
  /** Port 0 takes any free one. Rejects with `port-taken`. */
  listen(port: number, onSocket: (socket: Socket) => void): Promise<Listener>;
  /** Rejects with `unreachable`. */
  connect(address: Address, timeoutMs: number): Promise<Socket>;
}

export interface Network {
  /** This device's IPv4 addresses that others can reach, Wi-Fi first. Empty when offline. */
  addresses(): Promise<string[]>;
  onChange(listener: () => void): Cancel;
}
