import type { Fetch } from "@dfs/core/hosting/http/stream-client";
import { CHUNK_BYTES } from "@dfs/core/limits";
import { handOver } from "./hand-over";
import { RECORD_BYTES, recordBuffers } from "./record-buffers";
import { SpareBuffers } from "./spare-buffers";
import { createWorkerPool } from "./workers";

const nextPostWorker = createWorkerPool(1);
const postBuffers = new SpareBuffers(3 * RECORD_BYTES);

/** Starting a POST copies its body several times, so a worker does it. */
async function post(path: string, parts: readonly Uint8Array[]): Promise<number> {
  const joined = postBuffers.fill(parts);
  for (const part of parts) recordBuffers.giveBack(part);
  const { status, body } = await nextPostWorker().post(location.origin + path, handOver(joined));
  postBuffers.giveBack(body);
  return status;
}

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
  if (init) return { status: await post(path, init.body), body: null };
  const { status, body } = await fetch(path);
  return { status, body: body && { getReader: () => readerOf(body) } };
};
