import type { MemoryDisk } from "./memory-disk";

/** What a power cut does to files that were never flushed. */
export function loseStagedBytes(disk: MemoryDisk, staging: string, amount: number): void {
  for (const { path, kind, bytes } of disk.below(staging)) {
    if (kind !== "file") continue;
    const kept = amount % (bytes.length + 1);
    if (amount % 3 === 0) disk.delete(path);
    else disk.put(path, amount % 3 === 1 ? bytes.slice(0, kept) : bytes.slice().fill(0, kept));
  }
}
