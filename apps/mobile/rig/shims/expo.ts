import { imageManipulator } from "../native/codecs";
import { fileSystem, folders } from "../native/file-system";
import { sqlite } from "../native/sqlite";
import { device, expoNetwork, keepAwake, localNetwork, secureStore } from "../native/system";

const MODULES: Record<string, object> = {
  FileSystem: fileSystem,
  Folders: folders,
  ExpoSQLite: sqlite,
  ExpoSecureStore: secureStore,
  ExpoNetwork: expoNetwork,
  LocalNetwork: localNetwork,
  ExpoDevice: device,
  ExpoKeepAwake: keepAwake,
  ExpoImageManipulator: imageManipulator,
};

export function requireNativeModule(name: string): object {
  const module = MODULES[name];
  if (!module) throw new Error(`Cannot find native module '${name}'`);
  return module;
}

export class UnavailabilityError extends Error {}

/** A hook for screens, which the rig has none of. */
export const useReleasingSharedObject = undefined;
