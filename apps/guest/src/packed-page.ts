import type { GuestPage } from "@dfs/core/hosting/guest-page";
import type { Base64 } from "@dfs/core/ports/base64";

/** The built page as JSON, for a cache file or a generated module. */
export type PackedPage = Omit<GuestPage, "gzipped"> & { gzipBase64: string };

export function unpackPage({ gzipBase64, ...hashes }: PackedPage, base64: Base64): GuestPage {
  return { ...hashes, gzipped: base64.decode(gzipBase64) };
}
