import { setTimeout as sleep } from "node:timers/promises";
import type { Device } from "@dfs/core/api/devices";
import { EXIT, type ExitCode } from "../exit";
import { type Shell, withEngine } from "../shell";
import { printTable } from "../table";

export function listDevices(shell: Shell, { wait }: { wait: number }): Promise<ExitCode> {
  const { output } = shell;
  return withEngine(shell, async (engine) => {
    await engine.start({ listen: false, adopt: [] });
    await sleep(wait * 1000);
    const { devices, unreachable } = await engine.api.devices.nearby();

    for (const { publicKey: _, ...device } of devices) output.event("device", device);
    for (const name of unreachable) output.event("unreachable", { name });
    if (devices.length === 0) {
      output.note('No devices found. Open the app or run "dfs receive" on the other device.');
    } else if (!output.json) {
      printTable(output, ["NAME", "KIND", "STATE", "TRUST", "ADDRESS", "ID"], devices.map(toRow));
    }
    output.list("Seen, but not reachable:", unreachable, "warning");
    if (unreachable.length > 0) output.failure("unreachable");
    return EXIT.completed;
  });
}

function toRow(device: Device): string[] {
  const { name, platform, online, address, id } = device;
  return [
    name,
    platform,
    online ? "nearby" : "away",
    trustOf(device),
    address ?? "-",
    id.slice(0, 8),
  ];
}

function trustOf({ trusted, paired, oneTap }: Device): string {
  if (paired) return oneTap ? "paired, one-tap" : "paired";
  return trusted ? "trusted" : "new";
}
