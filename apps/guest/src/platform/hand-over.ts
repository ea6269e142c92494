import { transfer } from "comlink";

/** Moves the bytes' whole buffer to the other thread instead of copying it. */
export function handOver(bytes: Uint8Array): Uint8Array {
  return transfer(bytes, [bytes.buffer]);
}
