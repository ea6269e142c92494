import type { GuestPage } from "@dfs/core/hosting/guest-page";
import { base64 } from "@scure/base";

/** The built page as JSON, for a cache file or a generated module. */
export type PackedPage = Omit<GuestPage, "gzipped"> & { gzipBase64: string };

export function unpackPage({ gzipBase64, ...hashes }: PackedPage): GuestPage {
  return { ...hashes, gzipped: base64.decode(gzipBase64) };
}
