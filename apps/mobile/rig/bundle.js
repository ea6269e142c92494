import { createRequire } from "node:module";
import { join, resolve } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import { build } from "esbuild";
import { ROOT, writeWhole } from "../../../bin/build-cache.js";

const RIG = fileURLToPath(new URL(".", import.meta.url));
const require = createRequire(import.meta.url);
/** Where the command's own code expects to be, as in its usual bundle. */
const ANCHOR = JSON.stringify(
  pathToFileURL(join(ROOT, "apps/computer/src/platform/installation.ts")).href,
);

/** The libraries' doors to native code. All that lies before them runs as it is. */
const SHIMS = {
  "react-native": "react-native.ts",
  "react-native/Libraries/vendor/emitter/EventEmitter": "event-emitter.ts",
  expo: "expo.ts",
  "expo-modules-core": "expo.ts",
  "react-native-nitro-modules": "nitro.ts",
  "react-native-blob-util": "blob-util.ts",
};

/** @type {import("esbuild").Plugin} */
const asOnAPhone = {
  name: "as-on-a-phone",
  setup(bundler) {
    for (const [name, shim] of Object.entries(SHIMS)) {
      const path = join(RIG, "shims", shim);
      bundler.onResolve({ filter: new RegExp(`^${name}$`) }, () => ({ path }));
    }
    // A phone has no native Buffer: libraries get the one written in JavaScript.
    bundler.onResolve({ filter: /^buffer$/ }, ({ importer }) =>
      /react-native-/.test(importer) ? { path: createRequire(importer).resolve("buffer/") } : null,
    );
    // The computer's window, and what only development builds and screens load.
    bundler.onResolve({ filter: /\/open-window$|^expo\/devtools$|^expo-asset$/ }, () => ({
      path: join(RIG, "shims/absent.cjs"),
    }));
  },
};

/** @type {import("esbuild").BuildOptions} */
const COMMON = {
  absWorkingDir: ROOT,
  platform: "node",
  target: "node22",
  bundle: true,
  metafile: true,
  write: false,
  logLevel: "error",
};

/**
 * @param {string} entry A file of this folder.
 * @param {string} folder
 * @returns {Promise<import("../../../bin/build-cache.js").Built>}
 */
export async function bundleRig(entry, folder) {
  const thread = await build({ ...COMMON, entryPoints: [join(RIG, "native/tcp-thread.ts")] });
  const main = await build({
    ...COMMON,
    entryPoints: [join(RIG, entry)],
    format: "esm",
    mainFields: ["react-native", "main"],
    loader: { ".js": "jsx" },
    tsconfigRaw: {},
    plugins: [asOnAPhone],
    define: {
      __DEV__: "false",
      "import.meta.url": ANCHOR,
      TCP_THREAD_SOURCE: JSON.stringify(thread.outputFiles?.[0]?.text),
    },
    // Some libraries write to `module` beside their ES exports, which Metro allows.
    banner: {
      js: `import{createRequire as __createRequire}from"node:module";const require=__createRequire(${ANCHOR}),module={};`,
    },
    outdir: folder,
    entryNames: "[name]-[hash]",
    outExtension: { ".js": ".mjs" },
  });
  const [output] = main.outputFiles ?? [];
  if (!output) throw new Error(`${entry} was not bundled`);
  writeWhole(output.path, output.contents);

  const sources = Object.keys({ ...main.metafile?.inputs, ...thread.metafile?.inputs })
    .filter((file) => !file.includes("node_modules/"))
    .map((file) => resolve(ROOT, file));
  return { output: output.path, inputs: [require.resolve("./bundle.js"), ...sources] };
}
