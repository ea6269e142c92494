const { withGradleProperties } = require("expo/config-plugins");

const SETTINGS = {
  // The template's 512 MB of metaspace runs out with this many native modules.
  "org.gradle.jvmargs": "-Xmx4096m -XX:MaxMetaspaceSize=1024m",
  // Several libraries reach classes by name or from C, and bring no rules that keep them.
  "android.enableMinifyInReleaseBuilds": "false",
};

module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = [
      ...mod.modResults.filter((line) => !(line.key in SETTINGS)),
      ...Object.entries(SETTINGS).map(([key, value]) => ({ type: "property", key, value })),
    ];
    return mod;
  });
