export type DevicePlatform = "phone" | "computer" | "browser";

export interface DeviceLabel {
  id: string;
  name: string;
  platform: DevicePlatform;
}

export interface Device extends DeviceLabel {
  /** Base64. */
  publicKey: string;
  fingerprint: string;
  lastSeenAt: number;
  /** Verified by code. Its offers still ask. */
  trusted: boolean;
  /** Both owners agreed that it is their own device. */
  paired: boolean;
  /** Paired devices only: one tap sends, and its offers are accepted without asking. */
  oneTap: boolean;
  online: boolean;
  /** `HOST:PORT`, where it last listened. */
  address: string | null;
}

export interface ThisDevice extends DeviceLabel {
  fingerprint: string;
  /** Null while not listening. */
  port: number | null;
  /** Wi-Fi first. Empty when there is no network. */
  hosts: string[];
  /** For a QR code that another app scans. Null while unreachable. */
  connectLink: string | null;
}

export interface Nearby {
  self: ThisDevice;
  /** Those online and those trusted: paired first, then online, then by name. */
  devices: Device[];
  /** Names that were announced but cannot be reached, as when a router isolates its clients. */
  unreachable: string[];
  discoveryDenied: boolean;
}

export interface DevicesApi {
  nearby(): Promise<Nearby>;
  /** Reaches a device by `HOST`, `HOST:PORT` or connect link, so that it can be sent to. */
  connect(address: string): Promise<Device>;
  /** Asks the other owner, after the code if needed. Rejects with `declined` if they refuse. */
  pair(deviceId: string): Promise<void>;
  /** Forgets all trust, and cancels its unfinished transfers. */
  unpair(deviceId: string): Promise<void>;
  /** An empty name goes back to the device's own. */
  rename(deviceId: string, name: string): Promise<void>;
  setOneTap(deviceId: string, on: boolean): Promise<void>;
  renameSelf(name: string): Promise<void>;
  /** Listens, announces and searches afresh, and retries transfers at once. */
  refresh(): Promise<void>;
}
