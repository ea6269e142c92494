import { Failure } from "@dfs/core/failure";
import type { Address, Listener, Socket, Sockets } from "@dfs/core/ports/sockets";
import { Platform } from "react-native";
import { nextDialId, nextListenerId, type TcpHandlers, tcp, tcpHandlers } from "./native-tcp";
import { withRouteTo } from "./network";
import { adoptSocket } from "./tcp-socket";
import { createTurns } from "./turns";

/** A dead address holds up every dial behind it, and a live one on the LAN answers far sooner. */
const ANDROID_DIAL_MS = 2000;

function dial({ host, port }: Address, connectTimeout: number): Promise<Socket> {
  return new Promise((resolve, reject) => {
    const id = nextDialId();
    const fail = () => {
      tcpHandlers.delete(id);
      reject(new Failure("unreachable", `${host}:${port}`));
    };
    const adopt = (remoteHost: string) => {
      resolve(adoptSocket(id, remoteHost));
      return tcpHandlers.get(id);
    };
    tcpHandlers.set(id, {
      connect: ({ connection }) => adopt(connection.remoteAddress),
      // Android starts reading before it reports the connection.
      data: (event) => adopt(host)?.data?.(event),
      end: (event) => adopt(host)?.end?.(event),
      error: fail,
      close: fail,
    });
    tcp.connect(id, host, port, { connectTimeout });
  });
}

function listen(port: number, onSocket: (socket: Socket) => void): Promise<Listener> {
  return new Promise((resolve, reject) => {
    const id = nextListenerId();
    let closing: Promise<void> | undefined;
    const close = () => {
      closing ??= new Promise((closed) => {
        const finish = () => {
          tcpHandlers.delete(id);
          closed();
        };
        // iOS answers with an error if the system has already closed the listener.
        tcpHandlers.set(id, { close: finish, error: finish });
        tcp.close(id);
      });
      return closing;
    };
    const connection: TcpHandlers["connection"] = ({ info }) =>
      onSocket(adoptSocket(info.id, info.connection.remoteAddress));

    tcpHandlers.set(id, {
      // Android starts accepting before it reports that it listens.
      connection,
      listening(event) {
        tcpHandlers.set(id, { connection });
        resolve({ port: event.connection.localPort, close });
      },
      error() {
        tcpHandlers.delete(id);
        reject(new Failure("port-taken", String(port)));
      },
    });
    tcp.listen(id, { host: "0.0.0.0", port, reuseAddress: true });
  });
}

const inTurn = createTurns();

export const sockets: Sockets =
  Platform.OS === "android"
    ? {
        // Dials block one of the two threads that also close sockets. A listener takes a turn too,
        // since one opened during a dial would be tied to that dial's network.
        listen: (port, onSocket) => inTurn(() => listen(port, onSocket)),
        connect: (address, timeoutMs) =>
          inTurn(() =>
            withRouteTo(address.host, () => dial(address, Math.min(timeoutMs, ANDROID_DIAL_MS))),
          ),
      }
    : {
        listen,
        // iOS rounds the timeout down to whole seconds.
        connect: (address, timeoutMs) => dial(address, Math.ceil(timeoutMs / 1000) * 1000),
      };
