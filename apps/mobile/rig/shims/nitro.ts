import { compressor } from "../native/codecs";
import { cryptoObjects } from "../native/crypto";

const OBJECTS: Record<string, () => object> = { ...cryptoObjects, Compressor: () => compressor };

export const NitroModules = {
  createHybridObject(name: string): object {
    const create = OBJECTS[name];
    if (!create) throw new Error(`The rig has no stand-in for the hybrid object "${name}"`);
    return create();
  },
};
