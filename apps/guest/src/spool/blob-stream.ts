import { Failure } from "@dfs/core/failure";
import { NO_BYTES } from "@dfs/core/util/bytes";
import { ignore } from "@dfs/core/util/ignore";
import { releaseChunk } from "../platform/record-buffers";

const QUEUE_BYTES = 4 * 1024 * 1024;

/**
 * A Blob that grows. Chromium and Firefox write a streamed one to a temporary file, which has no
 * name that a later page could open and goes away with the last reference.
 */
export class BlobStream {
  length = 0;
  private readonly writer: WritableStreamDefaultWriter<Uint8Array>;
  private readonly blob: Promise<Blob>;
  private isFinished = false;

  constructor() {
    let previous = NO_BYTES;
    const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>(
      {
        transform(chunk, controller) {
          // By the Streams standard, a body's reader copies each chunk before it asks for the next.
          releaseChunk(previous);
          previous = chunk;
          controller.enqueue(chunk);
        },
      },
      new ByteLengthQueuingStrategy({ highWaterMark: QUEUE_BYTES }),
    );
    this.writer = writable.getWriter();
    this.blob = collect(readable, () => this.length);
    this.blob.catch(ignore);
  }

  get isOpen(): boolean {
    return !this.isFinished;
  }

  /** Takes the bytes for good. Resolves when there is room for more. */
  append(bytes: Uint8Array): Promise<void> {
    this.length += bytes.length;
    this.writer.write(bytes).catch(ignore);
    // A browser that runs out of room may just stop reading.
    return new Promise((resolve, reject) => {
      this.blob.catch(reject);
      this.writer.ready.then(resolve, ignore);
    });
  }

  finish(): Promise<Blob> {
    if (!this.isFinished) this.writer.close().catch(ignore);
    this.isFinished = true;
    return this.blob;
  }
}

export async function collect(readable: ReadableStream<Uint8Array>, size: () => number) {
  const blob = await new Response(readable).blob().catch(ignore);
  if (!blob) throw new Failure("too-big-for-browser");
  // A chunk that was used again too soon would have gone to a worker, and be missing here.
  if (blob.size !== size()) throw new Failure("write-failed");
  return blob;
}
