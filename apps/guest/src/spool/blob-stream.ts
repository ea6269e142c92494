import { Failure } from "@dfs/core/failure";
import { ignore } from "@dfs/core/util/ignore";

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
    const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>(
      {},
      new ByteLengthQueuingStrategy({ highWaterMark: QUEUE_BYTES }),
    );
    this.writer = writable.getWriter();
    this.blob = new Response(readable).blob().catch(() => {
      throw new Failure("too-big-for-browser");
    });
    this.blob.catch(ignore);
  }

  get isOpen(): boolean {
    return !this.isFinished;
  }

  /** Resolves when there is room for more. */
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
