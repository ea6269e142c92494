import net from "node:net";
import { Failure, toFailure } from "@dfs/core/failure";
import type { Address, Listener, Socket, SocketReader, Sockets } from "@dfs/core/ports/sockets";
import { errorCode } from "./system-error";

/** Readers are done with the bytes when they return, so one buffer serves every socket. */
const readBuffer = new Uint8Array(1024 * 1024);

class NodeSocket implements Socket {
  remoteHost = "";
  readonly raw: net.Socket;
  private reader: SocketReader | undefined;
  private early: Uint8Array[] = [];
  private paused = false;
  private closeUntold = false;

  constructor(open: (onread: net.OnReadOpts) => net.Socket) {
    this.raw = open({ buffer: readBuffer, callback: (length) => this.receive(length) });
    this.raw.setNoDelay(true);
    this.raw.on("error", () => this.close());
    this.raw.on("end", () => this.close());
    this.raw.on("close", () => {
      this.closeUntold = true;
      this.deliver();
    });
  }

  read(reader: SocketReader): void {
    this.reader = reader;
    this.deliver();
    if (!this.paused) this.raw.resume();
  }

  write(parts: readonly Uint8Array[]): Promise<void> {
    const { raw } = this;
    return new Promise((resolve, reject) => {
      const lost = () => reject(new Failure("connection-lost"));
      // Resolving a turn later lets the caller gather small messages into one record.
      const taken = () => setImmediate(resolve);
      let wasTakenAtOnce = false;
      // Node reports success for a write that closing cut short.
      const settle = (error?: Error | null) =>
        error || (raw.destroyed && !wasTakenAtOnce) ? lost() : taken();
      if (raw.destroyed || parts.length === 0) return settle();
      raw.cork();
      for (const [index, part] of parts.entries()) {
        raw.write(part, index === parts.length - 1 ? settle : undefined);
      }
      raw.uncork();
      wasTakenAtOnce = raw.writableLength === 0;
    });
  }

  pause(): void {
    this.paused = true;
    this.raw.pause();
  }

  resume(): void {
    this.paused = false;
    if (this.reader) this.raw.resume();
  }

  close(): void {
    this.raw.destroy();
  }

  /** Returns whether to go on reading. */
  private receive(length: number): boolean {
    if (!this.reader) {
      this.early.push(readBuffer.slice(0, length));
      return false;
    }
    this.reader.onData(readBuffer.subarray(0, length));
    return !this.paused;
  }

  private deliver(): void {
    if (!this.reader) return;
    for (const bytes of this.early.splice(0)) this.reader.onData(bytes);
    if (!this.closeUntold) return;
    this.closeUntold = false;
    this.reader.onClose();
  }
}

/**
 * Node gives `onread` only to sockets that it constructs for us. An accepted one allocates for
 * every 64 KiB, so its handle moves to a new socket.
 */
function adopt(accepted: net.Socket): NodeSocket {
  const remoteHost = accepted.remoteAddress ?? "";
  const handle: unknown = Reflect.get(accepted, "_handle");
  Reflect.set(accepted, "_handle", null);
  accepted.destroy();
  const socket = new NodeSocket((onread) => {
    const options = { handle, onread, readable: true, writable: true };
    return new net.Socket(options);
  });
  socket.remoteHost = remoteHost;
  return socket;
}

function listen(host: string, port: number, onSocket: (socket: Socket) => void): Promise<Listener> {
  return new Promise((resolve, reject) => {
    const server = net.createServer({ pauseOnConnect: true }, (raw) => onSocket(adopt(raw)));
    server.on("error", (error) => {
      const taken = ["EADDRINUSE", "EACCES"].includes(errorCode(error));
      reject(taken ? new Failure("port-taken", String(port)) : toFailure(error, "no-network"));
    });
    server.listen({ host, port }, () =>
      resolve({
        port: portOf(server),
        close: () => new Promise((closed) => server.close(() => closed())),
      }),
    );
  });
}

export function portOf(server: net.Server): number {
  const address = server.address();
  if (typeof address !== "object" || !address) throw new Error("not listening on a port");
  return address.port;
}

function connect(address: Address, timeoutMs: number, localAddress?: string): Promise<Socket> {
  const { host, port } = address;
  return new Promise<Socket>((resolve, reject) => {
    const socket = new NodeSocket((onread) =>
      net.connect({ host, port, localAddress, family: 4, onread }),
    );
    const timer = setTimeout(() => socket.close(), timeoutMs);
    socket.raw.once("close", () => {
      clearTimeout(timer);
      reject();
    });
    socket.raw.once("connect", () => {
      clearTimeout(timer);
      socket.remoteHost = socket.raw.remoteAddress ?? host;
      resolve(socket);
    });
  }).catch(() => {
    throw new Failure("unreachable", `${host}:${port}`);
  });
}

/** With `bind`, connections come in at that address only, and go out from it. */
export function createNodeSockets(bind?: string): Sockets {
  return {
    listen: (port, onSocket) => listen(bind ?? "0.0.0.0", port, onSocket),
    connect: (address, timeoutMs) => connect(address, timeoutMs, bind),
  };
}
