const { mkdirSync, writeFileSync } = require("node:fs");
const { dirname, join } = require("node:path");
const { withDangerousMod } = require("expo/config-plugins");

/** Writes one file under the Android project's `res` folder. */
module.exports = function withAndroidResource(config, path, xml) {
  return withDangerousMod(config, [
    "android",
    (mod) => {
      const file = join(mod.modRequest.platformProjectRoot, "app/src/main/res", path);
      mkdirSync(dirname(file), { recursive: true });
      writeFileSync(file, xml);
      return mod;
    },
  ]);
};
