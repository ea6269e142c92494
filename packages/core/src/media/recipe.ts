import { CHUNK_BYTES } from "../limits";
import type { FileWriter } from "../ports/files";
import type { ByteSource } from "./byte-source";

type Step =
  | { type: "copy"; start: number; length: number }
  | { type: "zeros"; length: number }
  | { type: "bytes"; bytes: Uint8Array; length: number };

/** A new file, described as parts of an old one with other bytes between them. */
export class Recipe {
  size = 0;
  private readonly steps: Step[] = [];

  copy(start: number, end: number): void {
    const last = this.steps.at(-1);
    const length = end - start;
    if (last?.type === "copy" && last.start + last.length === start) last.length += length;
    else this.steps.push({ type: "copy", start, length });
    this.size += length;
  }

  add(bytes: Uint8Array): void {
    this.steps.push({ type: "bytes", bytes, length: bytes.length });
    this.size += bytes.length;
  }

  zeroUpTo(offset: number): void {
    if (offset <= this.size) return;
    this.steps.push({ type: "zeros", length: offset - this.size });
    this.size = offset;
  }

  async write(source: ByteSource, writer: FileWriter): Promise<void> {
    let written = 0;
    let filled = 0;
    const nextBlock = () => new Uint8Array(Math.min(CHUNK_BYTES, this.size - written));
    let block = nextBlock();
    for (const step of this.steps) {
      for (let done = 0; done < step.length; ) {
        let length = Math.min(step.length - done, block.length - filled);
        if (step.type === "copy") {
          const bytes = (await source.readAhead(step.start + done, 1)).subarray(0, length);
          block.set(bytes, filled);
          length = bytes.length;
        } else if (step.type === "bytes") {
          block.set(step.bytes.subarray(done, done + length), filled);
        }
        done += length;
        filled += length;
        if (filled < block.length) continue;
        await writer.write(written, block);
        written += filled;
        filled = 0;
        block = nextBlock();
      }
    }
  }
}
