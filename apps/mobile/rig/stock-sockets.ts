import { Failure } from "@dfs/core/failure";
import type { Socket, SocketReader, Sockets } from "@dfs/core/ports/sockets";
import { concatBytes } from "@dfs/core/util/bytes";
import TcpSocket from "react-native-tcp-socket";
import { deviceEvents } from "./handset";

// The app's adapter would close the connections of a listener that it does not know.
deviceEvents.removeAllListeners("connection");

function wrap(stock: TcpSocket.Socket): Socket {
  const early: Uint8Array[] = [];
  let reader: SocketReader = { onData: (bytes) => early.push(bytes), onClose() {} };
  stock.setNoDelay(true);
  stock.on("data", (data) => typeof data !== "string" && reader.onData(data));
  stock.on("close", () => reader.onClose());
  return {
    remoteHost: stock.remoteAddress ?? "",
    read(next) {
      reader = next;
      for (const bytes of early.splice(0)) next.onData(bytes);
    },
    write: (parts) =>
      new Promise((resolve, reject) => {
        const lost = () => reject(new Failure("connection-lost"));
        if (stock.destroyed) return lost();
        stock.write(concatBytes(parts), undefined, (error) => (error ? lost() : resolve()));
      }),
    pause: () => stock.pause(),
    resume: () => stock.resume(),
    close: () => stock.destroy(),
  };
}

/** tcp-socket used as its README shows. It is only the benchmark's baseline. */
export const stockSockets: Sockets = {
  listen: (port, onSocket) =>
    new Promise((resolve, reject) => {
      const server = TcpSocket.createServer((socket) => onSocket(wrap(socket)));
      server.on("error", () => reject(new Failure("port-taken")));
      server.listen({ port, host: "0.0.0.0" }, () =>
        resolve({ port: server.address()?.port ?? port, close: async () => void server.close() }),
      );
    }),
  connect: (address, connectTimeout) =>
    new Promise((resolve, reject) => {
      const options = { ...address, connectTimeout };
      const socket = TcpSocket.createConnection(options, () => resolve(wrap(socket)));
      socket.on("error", () => reject(new Failure("unreachable")));
    }),
};
