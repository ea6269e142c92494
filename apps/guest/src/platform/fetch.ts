import type { Fetch } from "@dfs/core/hosting/http/stream-client";
import { CHUNK_BYTES } from "@dfs/core/limits";
import { handOver } from "./hand-over";
import { createWorkerPool } from "./workers";

const nextPostWorker = createWorkerPool(1);

/** Reads into one buffer again and again, where the browser can. */
function readerOf(body: ReadableStream<Uint8Array>) {
  try {
    const reader = body.getReader({ mode: "byob" });
    let buffer = new ArrayBuffer(2 * CHUNK_BYTES);
    return {
      async read() {
        const result = await reader.read(new Uint8Array(buffer));
        if (result.done) return { done: true };
        buffer = result.value.buffer;
        return result;
      },
      cancel: () => reader.cancel(),
    };
  } catch {
    return body.getReader();
  }
}

export const browserFetch: Fetch = async (path, init) => {
  if (init) {
    // Starting a POST copies its body several times, so a worker does it.
    const status = await nextPostWorker().post(location.origin + path, handOver(init.body));
    return { status, body: null };
  }
  const { status, body } = await fetch(path);
  return { status, body: body && { getReader: () => readerOf(body) } };
};
