import { base64Contract } from "@dfs/core/contracts/base64";
import { clockContract } from "@dfs/core/contracts/clock";
import { appCryptoContract } from "@dfs/core/contracts/crypto";
import { databaseContract } from "@dfs/core/contracts/database";
import { discoveryContract } from "@dfs/core/contracts/discovery";
import { secretsContract } from "@dfs/core/contracts/secrets";
import { socketsContract } from "@dfs/core/contracts/sockets";
import { SYSTEMS, startPlatform } from "../../../rig/testing/phone";

const host = "127.0.0.1";

appCryptoContract("phone", async () => (await startPlatform()).crypto);
base64Contract("phone", () => startPlatform());
clockContract("phone", async () => ({
  clock: (await startPlatform()).clock,
}));
databaseContract("phone", async () => (await startPlatform()).database);
secretsContract("phone", async () => (await startPlatform()).secrets);

for (const os of SYSTEMS) {
  socketsContract(os, async () => {
    const { sockets } = await startPlatform({ os });
    return { server: sockets, client: sockets, host };
  });

  discoveryContract(os, async () => {
    const { discovery } = await startPlatform({ os });
    return { publisher: discovery, browser: discovery, host };
  });
}
