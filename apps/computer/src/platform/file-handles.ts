import fs from "node:fs";
import { promisify } from "node:util";
import { Failure } from "@dfs/core/failure";
import type { FileReader, FileWriter } from "@dfs/core/ports/files";
import { diskPath, readablePath } from "./disk-path";
import { countBuffer } from "./spent-buffers";
import { readFailure, writing } from "./system-error";

/** Below this, a trip through the thread pool costs more than the call. Above it, work overlaps. */
const INLINE_BYTES = 256 * 1024;

// Windows has neither of the last two. Without O_NONBLOCK, opening a pipe would wait for ever.
const { O_RDONLY, O_WRONLY, O_CREAT, O_NOFOLLOW = 0, O_NONBLOCK = 0 } = fs.constants;

const read = promisify(fs.read);
const write = promisify(fs.write);

/** A descriptor's number is reused once closed, so a late call must not reach another file. */
class Descriptor {
  private open = true;

  constructor(private readonly fd: number) {}

  get number(): number {
    if (!this.open) throw new Error("the file is closed");
    return this.fd;
  }

  close(before?: (fd: number) => void): void {
    if (!this.open) return;
    this.open = false;
    before?.(this.fd);
    fs.closeSync(this.fd);
  }
}

/** The change time catches an edit that puts the modified time back. */
function versionOf(stats: fs.Stats): string {
  return `${stats.ino}:${stats.size}:${stats.mtimeMs}:${stats.ctimeMs}`;
}

export function modifiedAtOf(stats: fs.Stats): number {
  return Math.round(stats.mtimeMs);
}

/** An inline read this slow went to a cold or remote disk, where reads should wait side by side. */
const SLOW_READ_MS = 0.5;
const READS_AFTER_SLOW = 64;
let pooledReadsLeft = 0;

async function readSome(fd: number, into: Uint8Array, position: number): Promise<number> {
  if (into.length >= INLINE_BYTES || pooledReadsLeft > 0) {
    pooledReadsLeft = Math.max(0, pooledReadsLeft - 1);
    return (await read(fd, into, 0, into.length, position)).bytesRead;
  }
  const startedAt = process.uptime();
  const count = fs.readSync(fd, into, 0, into.length, position);
  if ((process.uptime() - startedAt) * 1000 > SLOW_READ_MS) pooledReadsLeft = READS_AFTER_SLOW;
  return count;
}

async function readFully(file: Descriptor, offset: number, length: number): Promise<Uint8Array> {
  countBuffer(length);
  const bytes = Buffer.allocUnsafeSlow(length);
  let filled = 0;
  while (filled < length) {
    const count = await readSome(file.number, bytes.subarray(filled), offset + filled);
    if (count === 0) break;
    filled += count;
  }
  return new Uint8Array(bytes.buffer, bytes.byteOffset, filled);
}

async function writeFully(file: Descriptor, offset: number, bytes: Uint8Array): Promise<void> {
  for (let done = 0; done < bytes.length; ) {
    const left = bytes.length - done;
    done +=
      left < INLINE_BYTES
        ? fs.writeSync(file.number, bytes, done, left, offset + done)
        : (await write(file.number, bytes, done, left, offset + done)).bytesWritten;
  }
}

export async function openReader(uri: string): Promise<FileReader> {
  let opened: Descriptor | undefined;
  try {
    const file = new Descriptor(fs.openSync(diskPath(uri), O_RDONLY | O_NOFOLLOW | O_NONBLOCK));
    opened = file;
    const stats = fs.fstatSync(file.number);
    if (!stats.isFile()) throw new Failure("source-unreadable", readablePath(uri));
    const version = versionOf(stats);
    return {
      size: stats.size,
      modifiedAt: modifiedAtOf(stats),
      version,
      read: (offset, length) =>
        readFully(file, offset, length).catch((error) => {
          throw readFailure(error, readablePath(uri));
        }),
      isUnchanged: async () => versionOf(fs.fstatSync(file.number)) === version,
      close: async () => file.close(),
    };
  } catch (error) {
    opened?.close();
    throw readFailure(error, readablePath(uri));
  }
}

function setDate(fd: number, modifiedAt: number): void {
  try {
    fs.futimesSync(fd, new Date(), new Date(modifiedAt));
  } catch {
    // Some network and FAT disks refuse dates. The bytes matter more.
  }
}

export function openWriter(uri: string): Promise<FileWriter> {
  return writing(() => {
    const flags = O_WRONLY | O_CREAT | O_NOFOLLOW | O_NONBLOCK;
    const file = new Descriptor(fs.openSync(diskPath(uri), flags));
    return {
      write: (offset, bytes) => writing(() => writeFully(file, offset, bytes)),
      close: (modifiedAt) =>
        writing(() =>
          file.close(modifiedAt === undefined ? undefined : (fd) => setDate(fd, modifiedAt)),
        ),
    };
  });
}
