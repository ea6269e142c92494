import { Failure } from "@dfs/core/failure";
import type { Socket, SocketReader } from "@dfs/core/ports/sockets";
import { concatBytes } from "@dfs/core/util/bytes";
import { fromByteArray, toByteArray } from "react-native-quick-base64";
import { tcp, tcpHandlers } from "./native-tcp";

/** Takes over a native id that has just connected or been accepted. */
export function adoptSocket(id: number, remoteHost: string): Socket {
  /** Both platforms finish writes in order. */
  const writes: { resolve(): void; reject(failure: Failure): void }[] = [];
  const unread: Uint8Array[] = [];
  let reader: SocketReader | null = null;
  let state: "open" | "closed" | "reported" = "open";
  let paused = false;

  function deliver() {
    while (reader) {
      const bytes = unread.shift();
      if (!bytes) break;
      reader.onData(bytes);
    }
    if (reader && state === "closed") {
      state = "reported";
      reader.onClose();
    }
  }

  function forget() {
    state = "closed";
    tcpHandlers.delete(id);
    // Native code never answers the writes of a closed socket.
    for (const write of writes.splice(0)) write.reject(new Failure("connection-lost"));
    queueMicrotask(deliver);
  }

  function setPaused(wanted: boolean) {
    if (state !== "open" || paused === wanted) return;
    paused = wanted;
    if (paused) tcp.pause(id);
    else tcp.resume(id);
  }

  function close() {
    if (state !== "open") return;
    // Android's reading thread would otherwise wait forever.
    setPaused(false);
    tcp.destroy(id);
    forget();
  }

  tcpHandlers.set(id, {
    data({ data }) {
      unread.push(toByteArray(data));
      deliver();
    },
    written: ({ err }) => (err ? close() : writes.shift()?.resolve()),
    end: close,
    error: close,
    close: forget,
  });
  tcp.setNoDelay(id, true);

  return {
    remoteHost,
    read(next) {
      reader = next;
      deliver();
    },
    write: (parts) =>
      new Promise((resolve, reject) => {
        if (state !== "open") return reject(new Failure("connection-lost"));
        const bytes = concatBytes(parts);
        // iOS drops an empty write without an answer.
        if (bytes.length === 0) return resolve();
        writes.push({ resolve, reject });
        tcp.write(id, fromByteArray(bytes), 0);
      }),
    pause: () => setPaused(true),
    resume: () => setPaused(false),
    close,
  };
}
