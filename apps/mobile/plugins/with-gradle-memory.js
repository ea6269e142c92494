const { withGradleProperties } = require("expo/config-plugins");

const KEY = "org.gradle.jvmargs";

// The template's 512 MB of metaspace runs out with this many native modules.
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = [
      ...mod.modResults.filter((line) => line.key !== KEY),
      { type: "property", key: KEY, value: "-Xmx4096m -XX:MaxMetaspaceSize=1024m" },
    ];
    return mod;
  });
