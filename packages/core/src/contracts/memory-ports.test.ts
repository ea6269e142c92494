import { base64 } from "@scure/base";
import { onTestFinished } from "vitest";
import { World } from "../testing/world";
import { base64Contract } from "./base64";
import { clockContract } from "./clock";
import { appCryptoContract } from "./crypto";
import { databaseContract } from "./database";
import { discoveryContract } from "./discovery";
import { filesContract } from "./files";
import { secretsContract } from "./secrets";
import { socketsContract } from "./sockets";

/** Two devices whose fake time runs by itself until the test ends. */
function twoDevices() {
  const world = new World();
  const [first, second] = [world.addDevice("Blue phone"), world.addDevice("Kitchen laptop")];
  let isOver = false;
  const running = (async () => {
    while (!isOver) await world.clock.advance(10);
  })();
  onTestFinished(() => {
    isOver = true;
    return running;
  });
  return { one: first.newPlatform(), other: second.newPlatform(), host: first.station.host };
}

const name = "in memory";

base64Contract(name, () => ({ base64 }));
clockContract(name, () => twoDevices().one);
appCryptoContract(name, () => twoDevices().one.crypto);
databaseContract(name, () => twoDevices().one.database);
secretsContract(name, () => twoDevices().one.secrets);
filesContract(name, async () => {
  const { files, folders } = twoDevices().one;
  await files.ensureFolder(folders.inbox);
  return { files, folder: folders.inbox, setsDates: true };
});
socketsContract(name, () => {
  const { one, other, host } = twoDevices();
  return { server: one.sockets, client: other.sockets, host };
});
discoveryContract(name, () => {
  const { one, other, host } = twoDevices();
  return { publisher: one.discovery, browser: other.discovery, host };
});
