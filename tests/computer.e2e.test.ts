import { spawnSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect } from "vitest";
import { canMakeNetworks } from "./support/machine.ts";
import { test } from "./support/test.ts";

test("commands that start at once on a new data folder are one device", async ({ lab }) => {
  const device = lab.device("Kitchen laptop");
  const receivers = await Promise.all(Array.from({ length: 6 }, () => device.receive()));
  expect(new Set(receivers.map(({ port }) => port)).size).toBe(6);

  const other = lab.device("Study desktop");
  await other.trust(device);
  for (const receiver of [receivers[0], receivers[5]]) {
    const sending = other.send(receiver.address, ["--text", "Hello"]);
    await receiver.next({ event: "status", status: "offered" });
    receiver.answer("y");
    expect((await sending.succeeded()).all({ event: "code" })).toEqual([]);
  }
});

test.skipIf(!canMakeNetworks)("the LAN cannot reach the window", async ({ lab }) => {
  const network = lab.network();
  const [here, there] = [network.addHost(), network.addHost()];
  const screens = lab.folder();
  writeFileSync(join(screens, "index.html"), "");
  const device = lab.device("Kitchen laptop", { host: here, env: { DFS_WINDOW_DIR: screens } });
  const run = device.run(["window", "--no-open", "--out", device.inbox]);
  const { port } = new URL((await run.next({ event: "link" })).url);

  const connect = (host, address) => {
    const script = `net.connect(${port}, "${address}", process.exit).on("error", (e) => console.log(e.code))`;
    const [program, ...args] = host.wrap([process.execPath, "-e", script]);
    return spawnSync(program, args, { encoding: "utf8" }).stdout.trim();
  };
  expect(connect(here, "127.0.0.1")).toBe("");
  expect(connect(there, here.address)).toBe("ECONNREFUSED");
});

test.skipIf(!canMakeNetworks)("a bound command announces nowhere else", async ({ lab }) => {
  const network = lab.network();
  const [here, there] = [network.addHost(), network.addHost()];
  const bound = lab.device("Kitchen laptop", { host: here });
  await bound.receive(["--bind", "127.0.0.1"]);
  const counter = `dgram.createSocket({ type: "udp4", reuseAddr: true })
    .on("message", (_, from) => console.log(JSON.stringify({ event: "heard", from: from.address })))
    .bind(5353, function () { this.addMembership("224.0.0.251"); console.log("ready"); })`;
  const listener = lab.spawn([process.execPath, "-e", counter], { host: there });
  await listener.printed(/ready/);

  await lab.device("Study desktop", { host: there }).receive();
  const searching = await bound.run(["devices", "--bind", "127.0.0.1", "--wait", "2"]).succeeded();
  expect(searching.all({ event: "device" })).toEqual([]);
  await listener.next({ event: "heard", from: there.address });
  expect(listener.all((heard) => heard.from !== there.address)).toEqual([]);
});

test.skipIf(!canMakeNetworks)("a device that starts offline appears later", async ({ lab }) => {
  const network = lab.network();
  const [here, there] = [network.addHost(), network.addHost()];
  here.cut();
  await lab.device("Kitchen laptop", { host: here }).receive();
  here.restore();
  const searcher = lab.device("Study desktop", { host: there });
  await expect
    .poll(() => searcher.devices(1), { timeout: 60_000 })
    .toMatchObject([{ name: "Kitchen laptop" }]);
});
