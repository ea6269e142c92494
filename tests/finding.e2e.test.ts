import { describe, expect } from "vitest";
import { canMakeNetworks } from "./support/machine.ts";
import { onLan } from "./support/outcomes.ts";
import { test } from "./support/test.ts";

const HELLO = ["--text", "Hello"];

describe.skipIf(!canMakeNetworks).concurrent("finding the receiver", () => {
  test("without multicast: a trusted device by name, a stranger by address", async ({ lab }) => {
    const { network, from, to, sender, receiver } = await onLan(lab);
    const strangerHost = network.addHost();
    for (const host of [from, to, strangerHost]) host.blockMulticast();
    const receiving = await receiver.receive(["--yes"], { input: "y\n" });
    await sender.send(receiving.address, HELLO).succeeded();

    await sender.send("  kitchen   LAPTOP ", HELLO).succeeded();

    const stranger = lab.device("Hall computer", { host: strangerHost });
    const byName = stranger.send(receiver.name, HELLO);
    expect(await byName.exited).toBe(4);
    expect(byName.stderr).toContain("Devices must be on the same network");
    await stranger.send(`http://${to.address}/`, HELLO, { input: "y\n" }).succeeded();
  });

  test("a router that isolates its clients is named as a cause", async ({ lab }) => {
    const { to, sender, receiver } = await onLan(lab);
    const receiving = await receiver.receive(["--yes"]);
    to.isolate();

    const sends = [receiver.name, receiving.address].map((target) => sender.send(target, HELLO));

    for (const sending of sends) {
      expect(await sending.exited).toBe(4);
      expect(sending.stderr).toMatch(
        /Devices must be on the same network.*VPN.*isolation.*hotspot/s,
      );
    }
  });

  test("of two devices with one name, the trusted one wins, and a stranger must choose", async ({
    lab,
  }) => {
    const { network, sender, receiver } = await onLan(lab);
    const namesake = lab.device(receiver.name, { host: network.addHost() });
    const [real, lookAlike] = await Promise.all([receiver.receive(["--yes"]), namesake.receive()]);

    await sender.send(receiver.name, HELLO).succeeded();
    const choosing = lab
      .device("Hall computer", { host: network.addHost() })
      .send(receiver.name, HELLO);

    expect(await choosing.exited).toBe(2);
    expect(choosing.stderr).toContain(real.address);
    expect(choosing.stderr).toContain(lookAlike.address);
    expect(lookAlike.statuses).toEqual([]);
  });

  test("a second receiver takes another port, unless the port was asked for", async ({ lab }) => {
    const { to, sender, receiver } = await onLan(lab);
    const first = await lab.device("Other account", { host: to }).receive();

    const insisting = receiver.run(["receive", "--out", receiver.inbox, "--port", "47800"]);
    expect(await insisting.exited).toBe(1);
    expect(insisting.all({ event: "error" })).toMatchObject([{ error: "port-taken" }]);

    const second = await receiver.receive(["--yes"]);
    expect([first.port, second.port === first.port]).toEqual([47800, false]);
    await sender.send(receiver.name, HELLO).succeeded();
  });

  test("the Wi-Fi address comes before those of a VPN and of containers", async ({ lab }) => {
    const host = lab.network().addHost();
    host.ip(
      "link add docker0 type veth peer name tun0",
      "address add 172.17.0.1/16 dev docker0",
      "address add 10.8.0.2/24 dev tun0",
      "link set docker0 up",
      "link set tun0 up",
    );

    const receiving = await lab.device("Kitchen laptop", { host }).receive();

    expect(receiving.events[0].hosts[0]).toBe(host.address);
  });
});
