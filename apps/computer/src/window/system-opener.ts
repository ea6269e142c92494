import { execFile } from "node:child_process";
import type { Stats } from "node:fs";
import { dirname, extname } from "node:path";
import { pathToFileURL } from "node:url";
import { promisify } from "node:util";
import open from "open";

const run = promisify(execFile);

/** Kinds that open in a viewer. Pages, SVG, shortcuts and documents with macros are not here. */
const HARMLESS = new Set(
  `jpg jpeg png gif webp heic heif avif bmp tif tiff dng
  mp4 m4v mov mkv webm avi 3gp mp3 m4a aac wav flac ogg opus
  pdf txt docx xlsx pptx epub zip`.split(/\s+/),
);

/** On macOS a program is a folder with an extension, and elsewhere a mode bit can make one. */
export function isHarmless(path: string, stats: Stats): boolean {
  const extension = extname(path).slice(1).toLowerCase();
  if (stats.isDirectory()) return extension === "";
  return stats.isFile() && HARMLESS.has(extension) && (stats.mode & 0o111) === 0;
}

export async function openInSystem(target: string): Promise<void> {
  await open(target);
}

export async function revealInSystem(path: string): Promise<void> {
  if (process.platform === "darwin") {
    await run("open", ["-R", path]);
  } else if (process.platform === "win32") {
    // Explorer exits with 1 when all went well. A Windows path cannot hold a quote.
    const options = { windowsVerbatimArguments: true };
    await run("explorer.exe", [`/select,"${path}"`], options).catch(() => {});
  } else {
    await run("dbus-send", [
      "--session",
      "--print-reply",
      "--dest=org.freedesktop.FileManager1",
      "/org/freedesktop/FileManager1",
      "org.freedesktop.FileManager1.ShowItems",
      `array:string:${pathToFileURL(path).href.replaceAll(",", "%2C")}`,
      "string:",
    ]).catch(() => openInSystem(dirname(path)));
  }
}
