import { base64Contract } from "@dfs/core/contracts/base64";
import { clockContract } from "@dfs/core/contracts/clock";
import { appCryptoContract } from "@dfs/core/contracts/crypto";
import { databaseContract } from "@dfs/core/contracts/database";
import { discoveryContract } from "@dfs/core/contracts/discovery";
import { filesContract } from "@dfs/core/contracts/files";
import { secretsContract } from "@dfs/core/contracts/secrets";
import { socketsContract } from "@dfs/core/contracts/sockets";
import { onTestFinished } from "vitest";
import { tempFolder } from "../testing/temp-folder";
import { createNodePlatform } from "./node-platform";

const host = "127.0.0.1";

async function platform() {
  const created = await createNodePlatform({ data: tempFolder(), bind: host });
  onTestFinished(() => created.close());
  return created;
}

base64Contract("Node", platform);
clockContract("Node", platform);
appCryptoContract("Node", async () => (await platform()).crypto);
databaseContract("Node", async () => (await platform()).database);
secretsContract("Node", async () => (await platform()).secrets);
filesContract("Node", async () => {
  return { files: (await platform()).files, folder: tempFolder(), setsDates: true };
});
socketsContract("Node", async () => {
  const { sockets } = await platform();
  return { server: sockets, client: sockets, host };
});
discoveryContract("Node", async () => {
  const { discovery } = await platform();
  return { publisher: discovery, browser: discovery, host };
});
