import { createHash } from "node:crypto";
import { expect, onTestFinished } from "vitest";
import { seededBytes } from "./test-crypto";
import { INBOX, type TestDevice, World } from "./world";

export const MIB = 1024 * 1024;

export const bytesOf = (length: number, seed: string | number = length) =>
  seededBytes(seed)(length);
export const sha256 = (bytes: Uint8Array | string) =>
  createHash("sha256").update(bytes).digest("hex");

/** A world that must end with nothing left open. */
export function newWorld(): World {
  const world = new World();
  onTestFinished(async () => expect(await world.end()).toEqual([]));
  return world;
}

export async function twoDevices() {
  const world = newWorld();
  const [sender, receiver] = await world.startPair();
  return { world, clock: world.clock, network: world.network, sender, receiver };
}

/** The hash of each file below a folder, by relative path. */
export function hashesIn(device: TestDevice, folder = INBOX): Record<string, string> {
  const files = Object.entries(device.disk.tree(folder));
  return Object.fromEntries(files.map(([path, bytes]) => [path, sha256(bytes)]));
}
