import { type AppClient, createApp } from "@dfs/core/app";
import { ignore } from "@dfs/core/util/ignore";
import { unpackPage } from "@dfs/guest/packed-page";
import { packedPage } from "@dfs/guest/page";
import { createArchives } from "./archives";
import { followAppLife } from "./life/app-life";
import { keepOutOfBackups } from "./ports/backups";
import { repairDatabase } from "./ports/database";
import { askForLocalNetwork } from "./ports/local-network-permission";
import { mediaTools, thumbnail } from "./ports/media-tools";
import { createPhonePlatform } from "./ports/phone-platform";

async function startApp(): Promise<AppClient> {
  await keepOutOfBackups();
  const platform = {
    ...createPhonePlatform(),
    media: mediaTools,
    thumbnail,
    archives: createArchives(),
  };
  const app = await createApp(platform, { guestPage: unpackPage(packedPage, platform.base64) });
  const stopFollowing = followAppLife(app, platform.clock);
  try {
    await app.start();
  } catch (error) {
    stopFollowing();
    await app.stop().catch(ignore);
    throw error;
  }
  // The screens do not wait for the answer: a refusal shows as `discoveryDenied`.
  askForLocalNetwork()
    .then((allowedNow) => (allowedNow ? app.api.devices.refresh() : undefined))
    .catch(ignore);
  return app;
}

let running: Promise<AppClient> | undefined;

/** Starts the engine on this phone, once. After a failure, a new call tries again. */
export function connectApp(): Promise<AppClient> {
  running ??= startApp().catch((error: unknown) => {
    running = undefined;
    throw error;
  });
  return running;
}

/** For a start that failed with `database-damaged`. Null in the window, whose command repairs. */
export const repairApp: (() => Promise<void>) | null = repairDatabase;
