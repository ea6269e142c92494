import manifest from "./package.json" with { type: "json" };

/** @type {import("knip").KnipConfig} */
export default {
  ignoreBinaries: ["micromamba", "unshare"],
  ignoreExportsUsedInFile: { interface: true, type: true },
  workspaces: {
    ".": {
      entry: [
        "bin/guest-page.js",
        "bench/{run.ts,*.js,cases/*.ts}",
        "tests/{soak/run,screenshots}.ts",
      ],
      ignoreDependencies: [
        // A global install has only these. The install test keeps them equal to the workspaces'.
        ...Object.keys(manifest.dependencies).filter(
          (name) => !["esbuild", "p-limit"].includes(name),
        ),
        // bench/list-files.js has esbuild find these.
        "@dfs/computer",
        "@dfs/core",
        // Run by scripts/test.js.
        "@biomejs/biome",
      ],
    },
    "apps/mobile": {
      // The rig's bundler puts its shims and native halves in place of libraries.
      entry: [
        "rig/{dfs.js,main.ts,holds.ts,stock-sockets.ts}",
        "rig/{shims,native}/*",
        "scripts/*",
      ],
      ignoreDependencies: [
        // Named in app.config.ts.
        "expo-build-properties",
        // Named in jest.config.js.
        "@babel/plugin-transform-dynamic-import",
        // These come with Expo and jest-expo, at the versions that they need.
        "babel-preset-expo",
        "babel-jest",
        "@expo/plist",
      ],
    },
    // Every file of these is exported, so only this finds exports that nothing imports.
    "packages/*": { includeEntryExports: true },
    "apps/computer": { includeEntryExports: true },
  },
};
