import { join, resolve } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import { build } from "esbuild";
import { ROOT, writeWhole } from "./build-cache.js";

const ENTRY = "apps/computer/src/cli/main.ts";
/** The bundle may lie in any cache folder, so it finds the installation through this file's URL. */
const ANCHOR = pathToFileURL(join(ROOT, "apps/computer/src/platform/installation.ts")).href;

/**
 * Importing a built-in module loads all of its lazy parts. Requiring it does not.
 * @type {import("esbuild").Plugin}
 */
const requireBuiltIns = {
  name: "require-built-ins",
  setup(bundler) {
    bundler.onResolve({ filter: /^node:/ }, ({ path, kind }) =>
      kind === "import-statement" ? { path, namespace: "built-in" } : undefined,
    );
    bundler.onLoad({ filter: /./, namespace: "built-in" }, ({ path }) => ({
      contents: `module.exports = require("${path}");`,
    }));
  },
};

/**
 * Files are named after their content, so processes that build at once write the same ones.
 * @param {string} folder
 * @returns {Promise<import("./build-cache.js").Built>}
 */
export async function bundleCommand(folder) {
  const { outputFiles, metafile } = await build({
    absWorkingDir: ROOT,
    entryPoints: [ENTRY],
    // An installed copy has no workspace links, and esbuild ignores tsconfig.json there.
    alias: {
      "@dfs/core": "./packages/core/src",
      "@dfs/view": "./packages/view/src",
      "@dfs/guest": "./apps/guest/src",
    },
    tsconfigRaw: {},
    define: { "import.meta.url": JSON.stringify(ANCHOR) },
    banner: {
      js: `import{createRequire as __createRequire}from"node:module";const require=__createRequire(${JSON.stringify(ANCHOR)});`,
    },
    plugins: [requireBuiltIns],
    platform: "node",
    target: "node20",
    format: "esm",
    bundle: true,
    splitting: true,
    minifySyntax: true,
    minifyWhitespace: true,
    lineLimit: 200,
    outdir: folder,
    entryNames: "[name]-[hash]",
    outExtension: { ".js": ".mjs" },
    metafile: true,
    write: false,
    logLevel: "error",
  });
  for (const file of outputFiles) writeWhole(file.path, file.contents);

  const [main] = Object.entries(metafile.outputs).find(([, it]) => it.entryPoint === ENTRY) ?? [];
  if (!main) throw new Error(`${ENTRY} was not bundled`);
  // Libraries change only with the manifests, which the cache checks anyway.
  const sources = Object.keys(metafile.inputs).filter(
    (file) => !/node_modules\/|^built-in:/.test(file),
  );
  return {
    output: resolve(ROOT, main),
    inputs: [fileURLToPath(import.meta.url), ...sources.map((file) => resolve(ROOT, file))],
  };
}
