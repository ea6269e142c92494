// Turns drizzle-kit's SQL files into a module, which Metro and esbuild can bundle as it is.
import { writeFileSync } from "node:fs";
import { readMigrationFiles } from "drizzle-orm/migrator";

const migrations = readMigrationFiles({ migrationsFolder: "migrations" }).map(({ sql }) =>
  sql.map((statement) => statement.trim()),
);

writeFileSync(
  "src/storage/migrations.generated.ts",
  "// Written by `pnpm --filter @dfs/core migrations`.\n" +
    `export const MIGRATIONS: string[][] = ${JSON.stringify(migrations, null, 2)};\n`,
);
