import { base64urlnopad, hex } from "@scure/base";
import * as v from "valibot";
import { NameSchema } from "../channel/identity";
import { IdSchema } from "../channel/message";
import type { Self } from "../engine-context";
import type { Announcement, Sighting } from "../ports/discovery";
import type { Address } from "../ports/sockets";
import { fromUtf8, toUtf8 } from "../util/bytes";

/** A TXT entry holds 255 bytes, and a character takes up to four before base64. */
const NAME_CHARACTERS = 40;
const MAX_HOSTS = 4;

/** What an announcement claims. Nothing in it is believed until the key has answered. */
export interface Hint {
  id: string;
  name: string;
  addresses: Address[];
}

export function announcementOf(self: Self): Announcement {
  const name = [...self.profile.name].slice(0, NAME_CHARACTERS).join("");
  return {
    instance: `dfs-${hex.encode(self.crypto.randomBytes(8))}`,
    port: self.profile.port,
    // iOS reads TXT values as ASCII.
    txt: { id: self.id, name: base64urlnopad.encode(toUtf8(name)), fp: self.fingerprint },
  };
}

const SightingSchema = v.object({
  hosts: v.pipe(v.array(v.pipe(v.string(), v.nonEmpty(), v.maxLength(64))), v.nonEmpty()),
  port: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(65535)),
  txt: v.object({
    id: IdSchema,
    name: v.pipe(
      v.string(),
      v.maxLength(255),
      v.transform((name) => fromUtf8(base64urlnopad.decode(name))),
      NameSchema,
    ),
  }),
});

export function readSighting(sighting: Sighting): Hint | undefined {
  try {
    const { hosts, port, txt } = v.parse(SightingSchema, sighting);
    const ipv4First = [...hosts].sort((a, b) => Number(a.includes(":")) - Number(b.includes(":")));
    return { ...txt, addresses: ipv4First.slice(0, MAX_HOSTS).map((host) => ({ host, port })) };
  } catch {
    return undefined;
  }
}
