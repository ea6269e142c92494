import { expect, test } from "vitest";
import { Failure } from "../failure";
import { bytesOf, MIB } from "../testing/scene";
import { World } from "../testing/world";
import { ignore } from "../util/ignore";
import { acceptChannel, openChannel } from "./handshake";
import { keyPairOf } from "./identity";
import { message } from "./message";

const Load = message("load", {});

/** The goodbye stands behind seven seconds of data. */
async function closeBehindData() {
  const world = new World();
  const { clock, crypto, network } = world;
  const profile = { name: "Phone", platform: "phone", port: 0 };
  const endpoint = () => ({ crypto, clock, keys: keyPairOf(crypto), profile });
  const [near, far] = [world.addDevice("Near"), world.addDevice("Far")];
  const accepting = [];
  const { port } = await far.newPlatform().sockets.listen(0, (socket) => {
    accepting.push(acceptChannel(socket, endpoint(), ["transfer"]));
  });
  const dialling = near.newPlatform().sockets.connect({ host: far.station.host, port }, 1000);
  const opening = openChannel(await clock.run(dialling), endpoint(), { mode: "transfer" });
  const [sender, receiver] = [await clock.run(opening), await clock.run(accepting[0])];
  receiver.allowLargeRecords();
  receiver.main.on(Load, ignore);
  network.bytesPerMs = 1000;
  for (let count = 0; count < 7; count++) sender.main.send(Load, {}, bytesOf(MIB));
  sender.close(new Failure("cancelled"));
  return { clock, far, sender, receiver };
}

test("a goodbye arrives over a slow link", async () => {
  const { clock, sender, receiver } = await closeBehindData();
  await clock.run(Promise.all([sender.closed, receiver.closed]));
  expect(receiver.main.failure.code).toBe("cancelled");
});

test("nobody waits long to say goodbye to a side that has gone silent", async () => {
  const { clock, far, sender } = await closeBehindData();
  const startedAt = clock.now();
  far.station.isUp = false;
  await clock.run(sender.closed);
  expect(clock.now() - startedAt).toBe(3000);
});
