import type { Platform } from "@dfs/core/ports/platform";
import { newId } from "@dfs/core/util/ids";
import { deviceName, modelName } from "expo-device";
import { fromByteArray, toByteArray } from "react-native-quick-base64";
import { clock } from "./clock";
import { crypto } from "./crypto";
import { openDatabase } from "./database";
import { discovery } from "./discovery";
import { files } from "./files";
import { network } from "./network";
import { secrets } from "./secrets";
import { sockets } from "./sockets";
import { APP_FOLDERS, SCRATCH } from "./uris";
import { clearWorkingCopies } from "./working-copies";

/** All that transfers and rooms need. The codecs and archives are added by `connectApp`. */
export function createPhonePlatform(): Platform {
  clearWorkingCopies();
  const self = newId(crypto);
  // Since iOS 16 every iPhone calls itself "iPhone". Its model tells more.
  const ownName = /^(iPhone|iPad)$/.test(deviceName ?? "") ? null : deviceName;
  return {
    kind: "phone",
    defaultName: ownName || modelName || "Phone",
    folders: {
      inbox: APP_FOLDERS.inbox,
      scratch: SCRATCH,
      vault: `${APP_FOLDERS.private}/vault`,
    },
    clock,
    crypto,
    base64: { encode: fromByteArray, decode: toByteArray },
    sockets,
    network,
    discovery,
    files,
    database: openDatabase(),
    secrets,
    processes: { self, isAlive: (process) => process === self },
  };
}
