import type { Hasher } from "@dfs/core/ports/crypto";
import { createSHA256 } from "hash-wasm";
import { handOver } from "../platform/hand-over";
import { createScriptHasher } from "../platform/script-hasher";

type Running = Pick<Hasher, "update" | "digest">;

const running = new Map<number, Promise<Running>>();

async function createWasmHasher(): Promise<Running> {
  const hash = await createSHA256();
  return { update: (bytes) => void hash.update(bytes), digest: () => hash.digest() };
}

function hasherFor(id: number): Promise<Running> {
  // Lockdown Mode has no WebAssembly.
  const hasher = running.get(id) ?? createWasmHasher().catch(createScriptHasher);
  running.set(id, hasher);
  return hasher;
}

export const hashJobs = {
  /** Returns the bytes, so that their buffer can be used again. */
  async hash(id: number, bytes: Uint8Array): Promise<Uint8Array> {
    (await hasherFor(id)).update(bytes);
    return handOver(bytes);
  },

  async digest(id: number): Promise<string> {
    const hasher = await hasherFor(id);
    running.delete(id);
    return hasher.digest();
  },
};
