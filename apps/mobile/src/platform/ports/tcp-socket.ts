import { Failure } from "@dfs/core/failure";
import { CHUNK_BYTES } from "@dfs/core/limits";
import type { Socket, SocketReader } from "@dfs/core/ports/sockets";
import { fromByteArray, toByteArray } from "react-native-quick-base64";
import { tcp, tcpHandlers } from "./native-tcp";
import { mustWait } from "./time-slice";
import { asWholeBuffer } from "./whole-buffer";

/** Native code reads on however far JavaScript is behind. No honest peer has this much under way. */
const MAX_UNREAD_LENGTH = 16 * CHUNK_BYTES;

/** Takes over a native id that has just connected or been accepted. */
export function adoptSocket(id: number, remoteHost: string): Socket {
  /** Both platforms finish writes in order. */
  const writes: { resolve(): void; reject(failure: Failure): void }[] = [];
  /** Base64, as it came. */
  const unread: string[] = [];
  let unreadLength = 0;
  let reader: SocketReader | null = null;
  let state: "open" | "closed" | "reported" = "open";
  let isWaiting = false;
  let wantsPause = false;
  let isPaused = false;

  function takeOldest(): Uint8Array {
    const base64 = unread.shift() ?? "";
    unreadLength -= base64.length;
    return toByteArray(base64);
  }

  function deliver() {
    while (reader && unread.length > 0 && !isWaiting) {
      const wait = mustWait();
      if (wait) void deliverAfter(wait);
      else reader.onData(takeOldest());
    }
    setPaused(wantsPause || unreadLength > MAX_UNREAD_LENGTH);
    if (reader && unread.length === 0 && state === "closed") {
      state = "reported";
      reader.onClose();
    }
  }

  async function deliverAfter(wait: Promise<void>) {
    isWaiting = true;
    await wait;
    isWaiting = false;
    deliver();
  }

  function setPaused(paused: boolean) {
    if (state !== "open" || isPaused === paused) return;
    isPaused = paused;
    if (paused) tcp.pause(id);
    else tcp.resume(id);
  }

  function forget() {
    state = "closed";
    tcpHandlers.delete(id);
    // Native code never answers the writes of a closed socket.
    for (const write of writes.splice(0)) write.reject(new Failure("connection-lost"));
    queueMicrotask(deliver);
  }

  function destroy() {
    if (state !== "open") return;
    // Android's reading thread would otherwise wait forever.
    setPaused(false);
    tcp.destroy(id);
    forget();
  }

  tcpHandlers.set(id, {
    data({ data }) {
      unread.push(data);
      unreadLength += data.length;
      deliver();
    },
    written: ({ err }) => (err ? destroy() : writes.shift()?.resolve()),
    end: destroy,
    error: destroy,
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
        const bytes = asWholeBuffer(...parts);
        // iOS drops an empty write without an answer.
        if (bytes.length === 0) return resolve();
        writes.push({ resolve, reject });
        tcp.write(id, fromByteArray(bytes), 0);
      }),
    pause() {
      wantsPause = true;
      setPaused(true);
    },
    resume() {
      wantsPause = false;
      setPaused(unreadLength > MAX_UNREAD_LENGTH);
    },
    close() {
      unread.length = 0;
      destroy();
    },
  };
}
