const { execFileSync } = require("node:child_process");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativewind } = require("nativewind/metro");

// The phone serves the guest page itself, so the page is built into the bundle.
execFileSync(process.execPath, [require.resolve("@dfs/guest/embed")], { stdio: "inherit" });

const config = getDefaultConfig(__dirname);
config.resolver.sourceExts.push("po");
config.transformer.babelTransformerPath = require.resolve("@lingui/metro-transformer/expo");

module.exports = withNativewind(config, { disableTypeScriptGeneration: true });
