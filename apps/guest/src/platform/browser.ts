const { userAgent, maxTouchPoints } = navigator;

/** An iPad calls itself a Mac. */
const isIPad = /iPad/.test(userAgent) || (/Macintosh/.test(userAgent) && maxTouchPoints > 1);

export const isIos = isIPad || /iPhone|iPod/.test(userAgent);
export const isHandheld = isIos || /Android/.test(userAgent);
export const isChromium = /Chrome\//.test(userAgent);
export const isFirefox = /Firefox\//.test(userAgent);

const DEVICE_NAMES: [RegExp, string][] = [
  [/iPhone/, "iPhone"],
  [/Android.*Mobile/, "Android phone"],
  [/Android/, "Android tablet"],
  [/Macintosh/, "Mac"],
  [/Windows/, "Windows PC"],
  [/CrOS/, "Chromebook"],
  [/Linux/, "Linux PC"],
];

export function deviceName(): string {
  if (isIPad) return "iPad";
  return DEVICE_NAMES.find(([pattern]) => pattern.test(userAgent))?.[1] ?? "Browser";
}
