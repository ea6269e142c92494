import { basename, dirname, join } from "node:path";
import { expect } from "vitest";
import type { Device, DeviceOptions } from "./device.ts";
import { hashFile, hashTree, makeFile } from "./files.ts";
import type { Lab } from "./lab.ts";

export const status = (name: string) => ({ event: "status", status: name });

/** Two devices that trust each other, on loopback. */
export async function onLoopback(lab: Lab, receiving: DeviceOptions = {}) {
  const [sender, receiver] = [lab.device("Study desktop"), lab.device("Kitchen laptop", receiving)];
  await sender.trust(receiver);
  return { sender, receiver };
}

/** The same on a LAN of their own. The sender's link is slow enough to step in midway. */
export async function onLan(lab: Lab, megabits = 200) {
  const network = lab.network();
  const [from, to] = [network.addHost(), network.addHost()];
  const sender = lab.device("Study desktop", { host: from });
  const receiver = lab.device("Kitchen laptop", { host: to });
  await sender.trust(receiver);
  from.shape(megabits);
  return { network, from, to, sender, receiver };
}

export const makeVideo = (lab: Lab, bytes: number) =>
  makeFile(join(lab.folder(), "video.mp4"), bytes);

/** The inbox holds this one file, and nothing else: no second copy, nothing unfinished. */
export async function expectOnly({ inbox }: Device, file: string): Promise<void> {
  const [tree, hash] = await Promise.all([hashTree(inbox), hashFile(file)]);
  expect(tree).toEqual({ [basename(file)]: hash });
}

/** The inbox holds the same as the folder that `path` is in. */
export async function expectSameAsParent({ inbox }: Device, path: string): Promise<void> {
  expect(await hashTree(inbox)).toEqual(await hashTree(dirname(path)));
}
