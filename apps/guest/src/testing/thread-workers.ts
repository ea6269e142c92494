import { fileURLToPath } from "node:url";
import { Worker as Thread, type Transferable } from "node:worker_threads";
import { buildSync } from "esbuild";
import { vi } from "vitest";

const WORKER_GLOBALS = `
  const { parentPort } = require("node:worker_threads");
  globalThis.addEventListener = (type, listener) => parentPort.addEventListener(type, listener);
  globalThis.postMessage = (data, moved) => parentPort.postMessage(data, moved);`;

const source = buildSync({
  entryPoints: [fileURLToPath(new URL("../worker/main.ts", import.meta.url))],
  bundle: true,
  write: false,
}).outputFiles[0]?.text;

/** Importing this runs the page's real worker on Node's threads, which have no IndexedDB. */
class ThreadWorker extends EventTarget {
  private readonly thread = new Thread(WORKER_GLOBALS + source, { eval: true });

  constructor() {
    super();
    this.thread.on("message", (data) => this.dispatchEvent(new MessageEvent("message", { data })));
  }

  postMessage(data: unknown, moved: Transferable[]): void {
    this.thread.postMessage(data, moved);
  }

  terminate(): void {
    void this.thread.terminate();
  }
}

vi.stubGlobal("WORKER_SOURCE", source);
vi.stubGlobal("Worker", ThreadWorker);
