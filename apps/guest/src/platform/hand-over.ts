import { transfer } from "comlink";

/** Moves the bytes' whole buffer to the other thread instead of copying it. */
export function handOver<Bytes extends Uint8Array>(bytes: Bytes): Bytes {
  return transfer(bytes, [bytes.buffer]);
}
