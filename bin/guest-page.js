import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { cached, ROOT, writeWhole } from "./build-cache.js";

const SOURCE_FOLDERS = ["apps/guest/src", "packages/core/src", "packages/view/src"];

/** @returns {Promise<import("../apps/guest/src/packed-page").PackedPage>} */
export async function readPackedPage() {
  const file = await cached("guest-page", async (folder) => {
    const { buildGuestPage } = await import("../apps/guest/build.js");
    const output = join(folder, "page.json");
    writeWhole(output, JSON.stringify(await buildGuestPage()));
    const sources = SOURCE_FOLDERS.map((it) => join(ROOT, it)).flatMap((it) =>
      readdirSync(it, { recursive: true, encoding: "utf8" }).map((name) => join(it, name)),
    );
    return { output, inputs: [join(ROOT, "apps/guest/build.js"), ...sources] };
  });
  return JSON.parse(readFileSync(file, "utf8"));
}
