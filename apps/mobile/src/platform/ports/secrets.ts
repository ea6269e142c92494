import type { Secrets } from "@dfs/core/ports/platform";
import * as SecureStore from "expo-secure-store";
import { APP_FOLDERS, createFolders, fileAt } from "./uris";

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
/** The iOS keychain outlives an uninstall. An empty file here marks a secret as this install's. */
const MARKS = `${APP_FOLDERS.private}/secrets`;

async function load(name: string, create: () => string): Promise<string> {
  const mark = fileAt(`${MARKS}/${name}`);
  const stored = mark.exists ? await SecureStore.getItemAsync(name, OPTIONS) : null;
  if (stored !== null) return stored;
  const secret = create();
  await SecureStore.setItemAsync(name, secret, OPTIONS);
  createFolders(MARKS);
  if (!mark.exists) mark.create();
  return secret;
}

let last: Promise<unknown> = Promise.resolve();

export const secrets: Secrets = {
  getOrCreate(name, create) {
    const run = () => load(name, create);
    const secret = last.then(run, run);
    last = secret;
    return secret;
  },
};
