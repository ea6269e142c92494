import { v4 } from "uuid";
import type { Crypto } from "../ports/crypto";

/** From the first 16 bytes. */
export function uuidFrom(bytes: Uint8Array): string {
  return v4({ random: Uint8Array.from(bytes.subarray(0, 16)) });
}

export function newId(crypto: Pick<Crypto, "randomBytes">): string {
  return uuidFrom(crypto.randomBytes(16));
}

/** Derived, since drawing a uuid for each of 200,000 items would stall a phone. */
export function itemId(transferId: string, index: number): string {
  return transferId.slice(0, 28) + index.toString(16).padStart(8, "0");
}

export function itemIndex(id: string): number {
  return Number.parseInt(id.slice(-8), 16);
}
