import { Worker } from "node:worker_threads";
import { deviceEvents, handset } from "../handset";

/** tcp-thread.ts, bundled. */
declare const TCP_THREAD_SOURCE: string;

let thread: Worker | undefined;

function startThread(): Worker {
  const workerData = { os: handset.os, bind: handset.bind };
  return new Worker(TCP_THREAD_SOURCE, { eval: true, workerData })
    .on("message", ([name, event]: [string, unknown]) => deviceEvents.emit(name, event))
    .on("error", (error) => {
      throw new Error(`Native code crashed the app: ${error.message}`);
    });
}

const call =
  (method: string) =>
  (...args: unknown[]) => {
    thread ??= startThread();
    thread.postMessage([method, args]);
  };

/** react-native-tcp-socket's native half. As on a phone, it runs beside the JavaScript thread. */
export const tcpSockets = {
  connect(id: number, host: string, port: number, options: object) {
    const isLost = handset.prefersCellular && handset.routedThrough === null;
    call("connect")(id, host, port, { ...options, isLost });
  },
  listen(id: number, options: object) {
    if (handset.routedThrough !== null) throw new Error("This listener would miss the hotspot");
    call("listen")(id, options);
  },
  write: call("write"),
  setNoDelay: call("setNoDelay"),
  pause: call("pause"),
  resume: call("resume"),
  end: call("end"),
  destroy: call("destroy"),
  close: call("close"),
};

/** What iOS may do to a suspended app: all its sockets go, and it is not told. */
export const reclaimSockets = call("reclaim");

export const stopTcpThread = () => thread?.terminate();
