import { setTimeout as sleep } from "node:timers/promises";
import type { Device, Nearby } from "@dfs/core/api/devices";
import type { Engine } from "@dfs/core/engine";
import { formatAddress, parseAddress } from "@dfs/core/nearby/address";
import { foldText } from "@dfs/core/util/fold-text";
import { ignore } from "@dfs/core/util/ignore";
import { FAILURE_WORDING } from "@dfs/view/wording";
import { CommandError, EXIT } from "./exit";

const SEARCH_MS = 5000;
/** How long a second device of the same name gets to show up. */
const NAMESAKE_MS = 400;

const ADDRESS_SIGNS = /:\/\/|^localhost\/?$|^\d+([.,。]\d+){2,}\/?$|^\S+ ?: ?\d+\/?$/i;

/** `HOST:PORT`, or null if the user typed a name. A mistyped address throws `bad-address`. */
export function asAddress(typed: string): string | null {
  const isAddress = ADDRESS_SIGNS.test(typed.normalize("NFKC").trim());
  return isAddress ? formatAddress(parseAddress(typed)) : null;
}

/** Case, accents, spacing and the kind of apostrophe do not count. */
function comparable(name: string): string {
  return foldText(name).replace(/[‘’]/g, "'").replace(/\s+/g, " ").trim();
}

/** The devices that `typed` could mean. Trusted ones shut out strangers, who can take any name. */
export function matchDevices(devices: Device[], typed: string): Device[] {
  const wanted = comparable(typed).replace(/\.local\.?$/, "");
  const address = asAddress(typed);
  const named = devices.filter(
    (device) =>
      [wanted, comparable(typed)].includes(comparable(device.name)) ||
      (wanted.length >= 8 && device.id.startsWith(wanted)) ||
      (address !== null && device.address === address),
  );
  const trusted = named.filter((device) => device.trusted);
  return trusted.length > 0 ? trusted : named;
}

/** A device to talk to, by name, id or address. */
export async function findDevice(engine: Engine, typed: string): Promise<Device> {
  if (asAddress(typed)) return engine.api.devices.connect(typed);

  const online = ({ devices }: Nearby) => matchDevices(devices, typed).filter((d) => d.online);
  await engine.start({ listen: false, adopt: [] });
  await searchUntil(engine, (nearby) => online(nearby).length > 0);
  let nearby = await engine.api.devices.nearby();
  const matches = matchDevices(nearby.devices, typed);
  if (online(nearby).length > 0 && !(matches.length === 1 && matches[0]?.trusted)) {
    await sleep(NAMESAKE_MS);
    nearby = await engine.api.devices.nearby();
  }
  return onlyOne(online(nearby), typed, () => notNearby(nearby, typed));
}

/** A device that was verified before, whether or not it is nearby. */
export async function findTrusted(engine: Engine, typed: string): Promise<Device> {
  const { devices } = await engine.api.devices.nearby();
  const trusted = devices.filter((device) => device.trusted);
  return onlyOne(matchDevices(trusted, typed), typed, () => {
    return new CommandError(
      EXIT.usage,
      `No trusted device is named "${typed}".`,
      listed("Trusted", trusted),
    );
  });
}

/** Resolves once `found` holds, or the search time is over. */
async function searchUntil(engine: Engine, found: (nearby: Nearby) => boolean): Promise<void> {
  const over = new AbortController();
  const check = (nearby: Nearby) => found(nearby) && over.abort();
  const unsubscribe = engine.subscribe((event) => event.type === "nearby" && check(event.nearby));
  check(await engine.api.devices.nearby());
  await sleep(SEARCH_MS, null, { signal: over.signal }).catch(ignore);
  unsubscribe();
}

function onlyOne(devices: Device[], typed: string, none: () => Error): Device {
  const [first, second] = devices;
  if (!first) throw none();
  if (!second) return first;
  throw new CommandError(
    EXIT.usage,
    `${devices.length} devices are named "${typed}". Use the address or id of the one you mean:`,
    ...devices.map(
      ({ address, id, platform }) => `  ${address ?? "-"}  ${id.slice(0, 8)}  ${platform}`,
    ),
  );
}

function notNearby({ devices, unreachable }: Nearby, typed: string): CommandError {
  const { title, next } = FAILURE_WORDING.unreachable;
  const known =
    matchDevices(devices, typed).length > 0 ||
    unreachable.some((name) => comparable(name) === comparable(typed));
  return new CommandError(
    EXIT.unreachable,
    `${known ? `"${typed}" does not answer` : `No device named "${typed}" was found`}. ${title}.`,
    listed(
      "Nearby",
      devices.filter((device) => device.online),
    ),
    next,
    "You can also use the address that the other device shows, such as 192.168.1.20:47800.",
  );
}

function listed(heading: string, devices: Device[]): string {
  const names = devices.map(({ name, address }) => (address ? `${name} (${address})` : name));
  return `${heading}: ${names.join(", ") || "none"}`;
}
