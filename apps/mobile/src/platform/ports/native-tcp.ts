import { NativeEventEmitter, NativeModules } from "react-native";

/**
 * The native half of react-native-tcp-socket. Its JavaScript half is left out: it converts base64
 * byte by byte, and it crashes Android by destroying sockets that never connected.
 */
interface TcpModule {
  addListener(event: string): void;
  removeListeners(count: number): void;
  connect(id: number, host: string, port: number, options: { connectTimeout: number }): void;
  listen(id: number, options: { host: string; port: number; reuseAddress: boolean }): void;
  write(id: number, base64: string, messageId: number): void;
  setNoDelay(id: number, on: boolean): void;
  pause(id: number): void;
  resume(id: number): void;
  /** For connected sockets only. Android crashes on any other id. */
  destroy(id: number): void;
  /** For listeners only, and once. Android crashes otherwise. */
  close(id: number): void;
}

interface Ends {
  localPort: number;
  remoteAddress: string;
}

interface TcpEvents {
  connect: { connection: Ends };
  listening: { connection: Ends };
  connection: { info: { id: number; connection: Ends } };
  data: { data: string };
  written: { err?: string | null };
  end: object;
  close: object;
  error: { error: string | null };
}

export type TcpHandlers = { [Name in keyof TcpEvents]?: (event: TcpEvents[Name]) => void };

export const tcp: TcpModule = NativeModules.TcpSockets;

/** Who hears the events of each native id. */
export const tcpHandlers = new Map<number, TcpHandlers>();

const emitter = new NativeEventEmitter<{
  [Name in keyof TcpEvents]: [TcpEvents[Name] & { id: number }];
}>(tcp);

emitter.addListener("connect", (event) => tcpHandlers.get(event.id)?.connect?.(event));
emitter.addListener("listening", (event) => tcpHandlers.get(event.id)?.listening?.(event));
emitter.addListener("data", (event) => tcpHandlers.get(event.id)?.data?.(event));
emitter.addListener("written", (event) => tcpHandlers.get(event.id)?.written?.(event));
emitter.addListener("end", (event) => tcpHandlers.get(event.id)?.end?.(event));
emitter.addListener("close", (event) => tcpHandlers.get(event.id)?.close?.(event));
emitter.addListener("error", (event) => tcpHandlers.get(event.id)?.error?.(event));
emitter.addListener("connection", (event) => {
  const accept = tcpHandlers.get(event.id)?.connection;
  if (accept) accept(event);
  else tcp.destroy(event.info.id);
});

// Native code numbers accepted sockets upwards: from 5000 on iOS, and from (listener + 1) × 1000
// on Android. These ids are out of its way, leave a million for each listener, and fit 32 bits.
let listeners = 0;
let dials = 0;
export const nextListenerId = () => -1_000_000 - 1000 * (listeners++ % 1000);
export const nextDialId = () => -3_000_000 - dials++;
