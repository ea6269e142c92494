import { sql } from "drizzle-orm";
import type { Platform } from "../ports/platform";
import { ignore } from "../util/ignore";
import { jsonRows } from "./database";

/** Copies made for sending. Each is deleted when the last process or transfer lets go of it. */
export class Temporaries {
  constructor(private readonly platform: Pick<Platform, "database" | "files">) {}

  hold(holder: string, uris: readonly string[]): void {
    if (uris.length === 0) return;
    this.platform.database.run(sql`
      insert or ignore into temporaries (uri, holder)
      select value ->> 0, ${holder} from ${jsonRows(uris.map((uri) => [uri]))}`);
  }

  holders(): string[] {
    return this.platform.database
      .values<[string]>(sql`select distinct holder from temporaries`)
      .flat();
  }

  /** Lets go of `uris`, or of all that the holder has. */
  async release(holder: string, uris?: readonly string[]): Promise<void> {
    const { database, files } = this.platform;
    const held = database.values<[string, number]>(sql`
      select uri, (select count(*) from temporaries other where other.uri = own.uri)
      from temporaries own where holder = ${holder}`);
    const chosen = uris && new Set(uris);
    const released = held.filter(([uri]) => !chosen || chosen.has(uri));
    if (released.length === 0) return;
    for (const [uri, holders] of released) if (holders === 1) await files.remove(uri).catch(ignore);
    database.run(sql`
      delete from temporaries
      where holder = ${holder} and uri in (select value ->> 0 from ${jsonRows(released)})`);
  }
}
