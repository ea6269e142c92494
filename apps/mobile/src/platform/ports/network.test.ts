import { expect, it, onTestFinished, vi } from "vitest";
import { SYSTEMS, startPlatform } from "../../../rig/testing/phone";

const link = (name, address) => ({ name, address, prefixLength: 24 });
const waitFor = (check) => vi.waitFor(check, { timeout: 20_000, interval: 5 });

it.each([
  ["android", ["rndis0", "ap0", "wlan0"]],
  ["android", ["eth0", "swlan0", "wlan1"]],
  ["ios", ["en3", "bridge100", "en0"]],
])("offers Wi-Fi, then a hotspot, then a cable, and nothing else: %s %j", async (os, names) => {
  const interfaces = names.map((name, at) => link(name, `192.168.${at}.1`));
  const { network } = await startPlatform({ os, interfaces });
  expect(await network.addresses()).toEqual(["192.168.2.1", "192.168.1.1", "192.168.0.1"]);
});

it("reports a hotspot, which raises no event, and not a mere change of signal", async () => {
  const { network, handset, deviceEvents } = await startPlatform({ interfaces: [] });
  const onChange = vi.fn();
  onTestFinished(network.onChange(onChange));
  deviceEvents.emit("onNetworkStateChanged", {});
  expect(await network.addresses()).toEqual([]);
  handset.interfaces = [link("ap0", "192.168.43.1")];
  await waitFor(() => expect(onChange).toHaveBeenCalled());
  deviceEvents.emit("onNetworkStateChanged", {});
  await network.addresses();
  expect(onChange).toHaveBeenCalledTimes(1);
});

it.each(SYSTEMS)("reports a refused local-network permission on %s", async (os) => {
  const { discovery } = await startPlatform({ os, apiLevel: 37, localNetworkAllowed: false });
  const onDenied = vi.fn();
  onTestFinished(discovery.browse({ onSighting() {}, onDenied }));
  await waitFor(() => expect(onDenied).toHaveBeenCalled());
});

it("withdraws an announcement that was cancelled before the system had registered it", async () => {
  const { discovery } = await startPlatform();
  const txt = { id: crypto.randomUUID() };
  discovery.publish({ instance: txt.id, port: 4001, txt })();
  onTestFinished(discovery.publish({ instance: txt.id, port: 4002, txt }));
  const search = async () => {
    const ports = [];
    const onSighting = (sighting) => sighting.txt.id === txt.id && ports.push(sighting.port);
    const cancel = discovery.browse({ onSighting, onDenied() {} });
    await waitFor(() => expect(ports).toContain(4002)).finally(cancel);
    return ports;
  };
  await search();
  expect(await search()).toEqual([4002]);
});
