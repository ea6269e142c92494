import { eq } from "drizzle-orm";
import type { Database } from "../ports/platform";
import { inTransaction } from "./database";
import { settings } from "./schema";

/** Small named values. */
export class Settings {
  constructor(private readonly database: Database) {}

  read(key: string): string | null {
    return this.database.select().from(settings).where(eq(settings.key, key)).get()?.value ?? null;
  }

  write(key: string, value: string | null): void {
    if (value === null) {
      this.database.delete(settings).where(eq(settings.key, key)).run();
    } else {
      const onConflict = { target: settings.key, set: { value } };
      this.database.insert(settings).values({ key, value }).onConflictDoUpdate(onConflict).run();
    }
  }

  /** Reads and writes in one step, which other processes cannot interleave. */
  change(key: string, next: (value: string | null) => string | null): void {
    inTransaction(this.database, () => this.write(key, next(this.read(key))));
  }
}
