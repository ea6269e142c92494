import { Failure } from "../failure";
import type { Address } from "../ports/sockets";

export const USUAL_PORT = 47800;

const ADDRESS =
  /^(?:[a-z]+:\/\/)?(?:\[([0-9a-f:.]+)\]|([a-z0-9_](?:[a-z0-9_.-]{0,252})))(?:\s*:\s*(\d{1,5}))?\/?(?:#([0-9a-f]{32}))?$/;

export interface TypedAddress extends Address {
  /** From a connect link: the key that must answer. */
  fingerprint: string | undefined;
}

/** Reads `HOST`, `HOST:PORT` or a connect link, as people type or paste them. */
export function parseAddress(typed: string): TypedAddress {
  const text = typed
    .normalize("NFKC")
    .replace(/[\u200b-\u200f\u202a-\u202e]/g, "")
    .replace(/[,。]/g, ".")
    .trim()
    .toLowerCase();
  const [, ipv6, name, digits, fingerprint] = ADDRESS.exec(text) ?? [];
  const host = ipv6 ?? (name && normalHost(name));
  const port = digits === undefined ? USUAL_PORT : Number(digits);
  if (!host || port < 1 || port > 65535) throw new Failure("bad-address", typed.slice(0, 80));
  return { host, port, fingerprint };
}

/** Router pages pad addresses with zeros, which a resolver would read as octal. */
function normalHost(name: string): string | undefined {
  if (!/^[\d.]+$/.test(name)) return name;
  const numbers = /^(\d{1,3}\.){3}\d{1,3}$/.test(name) ? name.split(".").map(Number) : [256];
  return numbers.every((number) => number < 256) ? numbers.join(".") : undefined;
}

export function formatAddress({ host, port }: Address): string {
  return host.includes(":") ? `[${host}]:${port}` : `${host}:${port}`;
}

export function connectLink(address: Address, fingerprint: string): string {
  return `dfs://${formatAddress(address)}#${fingerprint}`;
}
