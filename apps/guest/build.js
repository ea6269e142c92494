// Plain JavaScript, so that Node 20 and Metro's config can load it unbundled.
import { createHash } from "node:crypto";
import { readFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import { gzipSync } from "node:zlib";
import { build } from "esbuild";

/** @param {string} path */
const here = (path) => fileURLToPath(new URL(path, import.meta.url));

/**
 * @param {string} entry
 * @param {Record<string, string>} [define]
 */
async function bundle(entry, define) {
  const { outputFiles } = await build({
    entryPoints: [here(entry)],
    // An installed copy has no workspace links, and esbuild ignores tsconfig.json there.
    alias: {
      "@dfs/core": here("../../packages/core/src"),
      "@dfs/view": here("../../packages/view/src"),
    },
    tsconfigRaw: { compilerOptions: { jsx: "react-jsx", jsxImportSource: "preact" } },
    target: ["chrome100", "firefox102", "safari15.4"],
    bundle: true,
    minify: true,
    legalComments: "none",
    write: false,
    define,
  });
  return outputFiles.map((file) => file.text).join("");
}

/** @param {string} text */
const hash = (text) => createHash("sha256").update(text).digest("base64");

/**
 * Makes the page that a QR code opens: one document, with its script, style and workers inline.
 * @returns {Promise<import("./src/packed-page").PackedPage>}
 */
export async function buildGuestPage() {
  const [worker, style, template] = await Promise.all([
    bundle("src/worker/main.ts"),
    bundle("src/styles/main.css"),
    readFile(here("src/index.html"), "utf8"),
  ]);
  const script = await bundle("src/main.tsx", { WORKER_SOURCE: JSON.stringify(worker) });
  const html = template
    .replace("<!-- style -->", () => `<style>${style}</style>`)
    .replace("<!-- script -->", () => `<script>${script}</script>`);
  return {
    gzipBase64: gzipSync(html, { level: 9 }).toString("base64"),
    scriptHashes: [hash(script)],
    styleHashes: [hash(style)],
  };
}
