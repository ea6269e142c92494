import { closeSync, fstatSync, read, readSync, write, writeSync } from "node:fs";
import { promisify } from "node:util";

const readAt = promisify(read);
const writeAt = promisify(write);

export class FileHandle {
  private position = 0;
  private busy = false;
  private closed = false;

  constructor(
    private readonly descriptor: number,
    private readonly isPipe: boolean,
  ) {}

  get offset() {
    return this.isPipe ? null : this.position;
  }

  set offset(position) {
    this.expectIdle();
    this.position = position ?? this.position;
  }

  get size() {
    return this.isPipe ? 0 : fstatSync(this.descriptor).size;
  }

  readBytes(length: number): Promise<Uint8Array> {
    return this.alone(async () => {
      const bytes = new Uint8Array(Math.max(0, Math.min(length, this.size - this.position)));
      const { bytesRead } = await readAt(this.descriptor, bytes, 0, bytes.length, this.position);
      this.position += bytesRead;
      // The bridge copies the result into a buffer of JavaScript's.
      return bytes.slice(0, bytesRead);
    });
  }

  writeBytes(view: Uint8Array): Promise<void> {
    const bytes = new Uint8Array(view);
    return this.alone(async () => {
      for (let done = 0; done < bytes.length; ) {
        const rest = bytes.subarray(done);
        const { bytesWritten } = await writeAt(
          this.descriptor,
          rest,
          0,
          rest.length,
          this.position,
        );
        done += bytesWritten;
        this.position += bytesWritten;
      }
    });
  }

  readBytesSync(length: number): Uint8Array {
    this.expectIdle();
    const bytes = new Uint8Array(length);
    const bytesRead = readSync(this.descriptor, bytes, 0, length, this.position);
    this.position += bytesRead;
    return bytes.slice(0, bytesRead);
  }

  writeBytesSync(view: Uint8Array): void {
    this.expectIdle();
    for (let rest = new Uint8Array(view); rest.length > 0; ) {
      const written = writeSync(this.descriptor, rest, 0, rest.length, this.position);
      rest = rest.subarray(written);
      this.position += written;
    }
  }

  close() {
    if (this.closed) return;
    if (this.busy) throw new Error("A file handle was closed during a call");
    this.closed = true;
    closeSync(this.descriptor);
  }

  /** On a phone, calls that overlap run in any order, or block the JavaScript thread. */
  private expectIdle() {
    if (this.closed) throw new Error("file handle is closed");
    if (this.isPipe) throw new Error("lseek failed: ESPIPE (Illegal seek)");
    if (this.busy) throw new Error("Two calls overlap on one file handle");
  }

  private async alone<Result>(work: () => Promise<Result>): Promise<Result> {
    this.expectIdle();
    this.busy = true;
    try {
      return await work();
    } finally {
      this.busy = false;
    }
  }
}
