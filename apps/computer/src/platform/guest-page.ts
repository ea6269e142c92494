import { join } from "node:path";
import { pathToFileURL } from "node:url";
import type { GuestPage } from "@dfs/core/hosting/guest-page";
import { unpackPage } from "@dfs/guest/packed-page";
import { base64 } from "./base64";
import { INSTALL_ROOT } from "./installation";

/** Built on first use, and again when its sources change. */
export async function loadGuestPage(): Promise<GuestPage> {
  // By URL, so that the builder and esbuild stay out of the command's bundle.
  const url = pathToFileURL(join(INSTALL_ROOT, "bin", "guest-page.js")).href;
  const builder: typeof import("../../../../bin/guest-page.js") = await import(url);
  return unpackPage(await builder.readPackedPage(), base64);
}
