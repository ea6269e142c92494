import { type Announcement, SERVICE_TYPE, type Sighting } from "@dfs/core/ports/discovery";
import type { Answer } from "dns-packet";

// DNS-based service discovery, RFC 6763.
export const SERVICE = `_${SERVICE_TYPE}._tcp.local`;
export const RECORD_SECONDS = 120;

export function sameName(a: string, b: string): boolean {
  return a.toLowerCase() === b.toLowerCase();
}

/** The host name is the run's own, so it never collides with the system's responder. */
export function recordsOf(announcement: Announcement, address: string, ttl: number): Answer[] {
  const { instance, port, txt } = announcement;
  const name = `${instance}.${SERVICE}`;
  const target = `${instance}.local`;
  const pairs = Object.entries(txt).map(([key, value]) => `${key}=${value}`);
  return [
    { type: "PTR", name: SERVICE, ttl, data: name },
    { type: "SRV", name, ttl, flush: true, data: { port, target } },
    { type: "TXT", name, ttl, flush: true, data: pairs },
    { type: "A", name: target, ttl, flush: true, data: address },
  ];
}

function readPairs(strings: (string | Buffer)[]): Record<string, string> {
  return Object.fromEntries(
    strings.map((pair) => {
      const [key = "", ...value] = pair.toString().split("=");
      return [key, value.join("=")];
    }),
  );
}

/** `incomplete` names the services that a responder mentioned without their details. */
export function readRecords(
  all: Answer[],
  sender: string,
): { sightings: Sighting[]; incomplete: string[] } {
  // A lifetime of zero is a goodbye.
  const records = all.filter((record) => "ttl" in record && record.ttl !== 0);
  const named = (name: string) => records.filter((record) => sameName(record.name, name));
  const instances = records
    .map((record) => (record.type === "PTR" ? record.data : record.name).toLowerCase())
    .filter((name) => name.endsWith(`.${SERVICE}`));

  const sightings: Sighting[] = [];
  const incomplete: string[] = [];
  for (const instance of new Set(instances)) {
    const place = named(instance).find((record) => record.type === "SRV");
    const text = named(instance).find((record) => record.type === "TXT");
    if (place && text) {
      const hosts = named(place.data.target).flatMap((it) => (it.type === "A" ? [it.data] : []));
      sightings.push({
        hosts: hosts.length > 0 ? hosts : [sender],
        port: place.data.port,
        txt: readPairs([text.data].flat()),
      });
    } else if (!place && !text) {
      incomplete.push(instance);
    }
  }
  return { sightings, incomplete };
}
