import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** One row, once a passcode is set. Kept apart from the settings, which shells can write. */
export const vaultLock = sqliteTable("vault_lock", {
  id: integer("id").primaryKey(),
  salt: text("salt").notNull(),
  passcodeHash: text("passcode_hash").notNull(),
  biometricsEnabled: integer("biometrics_enabled", { mode: "boolean" }).notNull().default(false),
  wrongEntries: integer("wrong_entries").notNull().default(0),
  retryAt: integer("retry_at"),
});
