import { isChromium } from "../platform/browser";

/** Long enough for the browser to ask where to save. */
const URL_LIFE_MS = 5 * 60_000;
/** What Chromium lets through from a plain HTTP page. */
const PASSES_UNASKED =
  /\.(txt|css|json|csv|tsv|jpe?g|png|gif|tiff?|ico|webp|aac|midi|ogg|wav|webm|mp3|mp4|mpeg|mov|wmv)$/i;

export interface ReadyFile {
  name: string;
  blob: Blob;
}

/**
 * Hands a file to the browser's downloads. The page cannot see what becomes of it. The result lets
 * go of the file early.
 */
export function download({ name, blob }: ReadyFile): () => void {
  const link = document.createElement("a");
  // This type keeps the browser from showing the file as a page, or changing its extension.
  link.href = URL.createObjectURL(blob.slice(0, blob.size, "application/octet-stream"));
  link.download = name;
  link.click();
  const release = () => URL.revokeObjectURL(link.href);
  setTimeout(release, URL_LIFE_MS);
  return release;
}

export function asksToKeep(name: string): boolean {
  return isChromium && !isSecureContext && !PASSES_UNASKED.test(name);
}
