import { expect, it } from "vitest";
import { isOnLink, rankLinks } from "./network";
import { readRecords, recordsOf, SERVICE } from "./service-records";

const card = (address, more = {}) => [
  { address, cidr: `${address}/24`, family: "IPv4", mac: "02:00:00:00:00:01", ...more },
];
const addresses = (interfaces, bind) => rankLinks(interfaces, bind).map((link) => link.address);

it.each([
  ["Linux", "tun0", "wwan0", "docker0", "enp3s0", "wlp2s0"],
  ["Windows", "Tailscale", "Cellular", "vEthernet (WSL)", "Ethernet", "Wi-Fi"],
])("puts Wi-Fi first on %s", (_, vpn, mobile, container, cable, wifi) => {
  const interfaces = {
    lo: card("127.0.0.1", { internal: true }),
    [vpn]: card("10.8.0.2"),
    [mobile]: card("100.70.0.2"),
    [container]: card("172.17.0.1"),
    [cable]: card("192.168.2.5"),
    [wifi]: [...card("fe80::1", { family: "IPv6" }), ...card("192.168.1.5")],
  };
  expect(addresses(interfaces)).toEqual([
    "192.168.1.5",
    "192.168.2.5",
    "172.17.0.1",
    "10.8.0.2",
    "100.70.0.2",
  ]);
});

it("uses a container's only interface", () => {
  expect(rankLinks({ veth0: card("10.0.0.2") })).toEqual([
    { address: "10.0.0.2", prefix: 24, remote: false },
  ]);
});

it("keeps to the bound address, and has none while that is down", () => {
  const interfaces = { wlan0: card("192.168.1.5"), tun0: card("10.8.0.2") };
  expect(addresses(interfaces, "10.8.0.2")).toEqual(["10.8.0.2"]);
  expect(addresses(interfaces, "127.0.0.1")).toEqual(["127.0.0.1"]);
  expect(addresses(interfaces, "192.168.9.9")).toEqual([]);
});

it("knows which senders are on a link", () => {
  const link = { address: "192.168.1.5", prefix: 23 };
  expect(isOnLink(link, "192.168.0.9")).toBe(true);
  expect(isOnLink(link, "192.168.2.9")).toBe(false);
});

it("reads announcements, asks after bare pointers and ignores goodbyes", () => {
  const announcement = { instance: "Run", port: 4000, txt: { id: "a=b" } };
  const [pointer, place, text] = recordsOf(announcement, "10.0.0.2", 120);
  expect(readRecords([place, text], "10.0.0.3").sightings).toEqual([
    { hosts: ["10.0.0.3"], port: 4000, txt: { id: "a=b" } },
  ]);
  expect(readRecords([pointer], "10.0.0.3").incomplete).toEqual([`run.${SERVICE}`]);
  expect(readRecords(recordsOf(announcement, "10.0.0.2", 0), "10.0.0.2")).toEqual({
    sightings: [],
    incomplete: [],
  });
});
