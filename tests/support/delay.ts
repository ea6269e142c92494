import { join } from "node:path";
import type { Lab } from "./lab.ts";
import { exec } from "./machine.ts";
import type { Host } from "./network.ts";
import { until } from "./until.ts";

/** From the packages vde-switch and vde-wirefilter, since not every kernel has netem. */
export const DELAY_PROGRAMS = ["vde_switch", "wirefilter"];

/** Takes two hosts off their switch, and joins them by a wire that delays every packet. */
export async function joinWithDelay(
  lab: Lab,
  hosts: [Host, Host],
  { roundTripMs, megabits }: { roundTripMs: number; megabits: number },
): Promise<void> {
  const folder = lab.folder();
  for (const host of hosts) {
    host.cut();
    // The wire's own queues must not be what drops packets.
    exec(host.wrap(["sh", "-c", "echo 4096 > /proc/sys/net/unix/max_dgram_qlen"]));
    lab.spawn(["vde_switch", "--sock", join(folder, host.name), "--tap", "wlan1"], { host });
    await until(() => exec(host.wrap(["ip", "link"])).includes("wlan1"), "the tap device");
    host.ip(`address add ${host.address}/24 dev wlan1`, "link set wlan1 up");
    host.shapeLink("wlan1", megabits);
  }
  const ends = hosts.map((host) => join(folder, host.name)).join(":");
  const wire = ["wirefilter", "--vde-plug", ends, "--delay", String(roundTripMs / 2)];
  await lab.spawn(wire, { host: hosts[0] }).printed(/starting/);
}
