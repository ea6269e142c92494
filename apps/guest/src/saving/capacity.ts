import { isHandheld, isIos } from "../platform/browser";

/** Safari keeps a download in memory, and iOS ends a tab that holds much more. */
const IOS_BYTES = 500e6;

/**
 * Chromium keeps Blobs in memory up to 2 GiB (on Android, 1% of memory), which a private tab shares
 * between a download and its journal. Other tabs may also use 10% of the disk (on Android, 6%),
 * while their quota is 60% of it.
 */
const CHROMIUM = isHandheld
  ? { inMemoryBytes: 24e6, quotaPerByte: 10 }
  : { inMemoryBytes: 1e9, quotaPerByte: 6 };
/** Above a private tab's quota, where a trial that passed would really take the memory. */
const LEAST_TRIAL_BYTES = 5e9;
const TRIAL_STEP = 0.9;

const SURE_BYTES = isIos ? IOS_BYTES : CHROMIUM.inMemoryBytes;
/** A finished save of this size may be in the way of the next. */
export const BULKY_BYTES = SURE_BYTES / 10;

/** How many of these bytes one save can hold. */
export async function capacityFor(bytes: number): Promise<number> {
  for (let tried = bytes; !isIos && tried > SURE_BYTES; tried = Math.floor(tried * TRIAL_STEP)) {
    if (await quotaAllows(Math.max(tried * CHROMIUM.quotaPerByte, LEAST_TRIAL_BYTES))) return tried;
  }
  return Math.min(bytes, SURE_BYTES);
}

/**
 * Chromium states a false quota, but enforces the true one on an empty file that is made longer,
 * which takes no room. True in a browser that cannot be asked.
 */
async function quotaAllows(bytes: number): Promise<boolean> {
  const { webkitRequestFileSystem: request } = window;
  if (!request) return true;
  return new Promise((resolve) => {
    const unknown = () => resolve(true);
    const tryOn = (file: WritableFileEntry) =>
      file.createWriter((writer) => {
        writer.onwriteend = () => {
          const answer = () => resolve(writer.error?.name !== "QuotaExceededError");
          file.remove(answer, answer);
        };
        writer.truncate(bytes);
      }, unknown);
    request(0, 0, ({ root }) => root.getFile("trial", { create: true }, tryOn, unknown), unknown);
  });
}
