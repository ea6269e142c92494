import { hex } from "@scure/base";
import * as v from "valibot";
import type { DeviceLabel } from "../api/devices";
import { LIMITS } from "../limits";
import type { Crypto } from "../ports/crypto";
import { uuidFrom } from "../util/ids";
import { safeText } from "../util/safe-text";

export interface KeyPair {
  privateKey: Uint8Array;
  publicKey: Uint8Array;
}

export function keyPairOf(crypto: Crypto, privateKey = crypto.randomBytes(32)): KeyPair {
  return { privateKey, publicKey: crypto.publicKey(privateKey) };
}

export function deviceIdOf(crypto: Crypto, publicKey: Uint8Array): string {
  return uuidFrom(crypto.sha256(publicKey));
}

/** 128 bits, as 32 hex digits. */
export function fingerprintOf(crypto: Crypto, publicKey: Uint8Array): string {
  return hex.encode(crypto.sha256(publicKey).subarray(16));
}

/** A device's or member's name, made fit to show anywhere. It may come out empty. */
export function cleanName(name: string): string {
  const oneLine = safeText(name.trim().replace(/\s+/g, " "));
  return [...oneLine].slice(0, LIMITS.deviceNameLength).join("");
}

export const NameSchema = v.pipe(
  v.string(),
  v.maxLength(1024),
  v.transform(cleanName),
  v.nonEmpty(),
);

/** What each side says about itself inside the handshake. */
export const ProfileSchema = v.object({
  name: NameSchema,
  platform: v.picklist(["phone", "computer", "browser"]),
  /** Where it listens, or 0. */
  port: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(65535)),
});

export type Profile = v.InferOutput<typeof ProfileSchema>;

/** The other end of a channel. Its key is proven; its name is only its own claim. */
export interface Peer extends DeviceLabel, Profile {
  publicKey: Uint8Array;
  fingerprint: string;
  host: string;
}
