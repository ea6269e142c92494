import { hostname } from "node:os";
import { join, resolve } from "node:path";
import { setImmediate } from "node:timers/promises";
import { Failure } from "@dfs/core/failure";
import { LIMITS } from "@dfs/core/limits";
import type { Platform } from "@dfs/core/ports/platform";
import { createSystemClock } from "@dfs/core/ports/system-clock";
import { base64 } from "./base64";
import { createNodeCrypto } from "./crypto";
import { openDatabase } from "./database";
import { createNodeDiscovery } from "./discovery";
import { createNodeFiles } from "./files";
import { createNodeNetwork, isOwnAddress } from "./network";
import { joinProcesses } from "./processes";
import { createNodeSecrets } from "./secrets";
import { createNodeSockets } from "./sockets";
import { writing } from "./system-error";
import { thumbnail } from "./thumbnail";
import { defaultDataFolder, defaultInbox } from "./user-folders";

const DATABASE = "dfs.db";

export interface NodePlatformOptions {
  /** Holds the identity, the database and the private folder. */
  data?: string;
  inbox?: string;
  /** The only address to listen, announce and connect from. */
  bind?: string;
  /** Sets a damaged database aside. */
  repair?: boolean;
}

export interface NodePlatform extends Platform {
  /** Call it after the engine has stopped. */
  close(): Promise<void>;
}

function computerName(): string {
  const [name] = hostname().split(".");
  return name?.slice(0, LIMITS.deviceNameLength) || "Computer";
}

export async function createNodePlatform(options: NodePlatformOptions = {}): Promise<NodePlatform> {
  const bind = options.bind === "0.0.0.0" ? undefined : options.bind;
  if (bind !== undefined && !isOwnAddress(bind)) throw new Failure("bad-address", bind);

  const data = resolve(options.data ?? defaultDataFolder());
  const files = createNodeFiles();
  await files.ensureFolder(data, true);
  const scratch = join(data, "scratch");
  // Joined first, so that a repair sees every process that could have the database open.
  const processes = await writing(() => joinProcesses(join(data, "running")));
  const store = await writing(async () => {
    if (options.repair) {
      const { repairDatabase } = await import("./repair-database");
      await repairDatabase(files, { folder: data, name: DATABASE, scratch }, processes.isAlone);
    }
    return openDatabase(join(data, DATABASE));
  }).catch((error) => {
    processes.leave();
    throw error;
  });

  return {
    kind: "computer",
    defaultName: computerName(),
    folders: {
      inbox: resolve(options.inbox ?? defaultInbox()),
      scratch,
      vault: join(data, "private"),
    },
    clock: createSystemClock(() => setImmediate()),
    crypto: createNodeCrypto(),
    base64,
    sockets: createNodeSockets(bind),
    network: createNodeNetwork(bind),
    discovery: createNodeDiscovery(bind),
    files,
    database: store.database,
    secrets: createNodeSecrets(data),
    processes,
    thumbnail,
    async close() {
      store.close();
      processes.leave();
    },
  };
}
