import { randomUUID } from "node:crypto";
import fs from "node:fs";
import { join } from "node:path";
import { Failure } from "@dfs/core/failure";
import type { Secrets } from "@dfs/core/ports/platform";
import { moveFile } from "./move-file";
import { writing } from "./system-error";

/** The file appears whole or not at all, and the first process to place one wins. */
async function place(file: string, secret: string): Promise<void> {
  const draft = `${file}.${randomUUID()}`;
  try {
    fs.writeFileSync(draft, secret, { mode: 0o600, flag: "wx", flush: true });
    await moveFile(draft, file);
  } finally {
    fs.rmSync(draft, { force: true });
  }
}

function read(file: string): string {
  try {
    const secret = fs.readFileSync(file, "utf8");
    if (secret) return secret;
  } catch {
    // Unreadable and empty get the same advice.
  }
  throw new Failure("identity-damaged", file);
}

export function createNodeSecrets(folder: string): Secrets {
  return {
    async getOrCreate(name, create) {
      const file = join(folder, `${name}.key`);
      if (!fs.existsSync(file)) await writing(() => place(file, create()));
      return read(file);
    },
  };
}
