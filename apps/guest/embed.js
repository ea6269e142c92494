// Writes the built page as a module, for bundlers that cannot run esbuild: `node embed.js`.
import { randomUUID } from "node:crypto";
import { readFile, rename, writeFile } from "node:fs/promises";
import { buildGuestPage } from "./build.js";

const target = new URL("src/page.generated.js", import.meta.url);
const source = `export const packedPage = ${JSON.stringify(await buildGuestPage())};\n`;

// An unchanged file keeps Metro's cache, and the rename shows no reader half a file.
if ((await readFile(target, "utf8").catch(() => null)) !== source) {
  const draft = new URL(`src/${randomUUID()}.generated.js`, import.meta.url);
  await writeFile(draft, source);
  await rename(draft, target);
}
