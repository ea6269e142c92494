const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");
const withAndroidResource = require("./with-android-resource");

// Since Android 12, `allowBackup: false` still lets a new phone copy the private folder.
const EXCLUDE_ALL = ["root", "file", "database", "sharedpref", "external"]
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join("\n");

const RULES = `<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ALL}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_ALL}
  </device-transfer>
</data-extraction-rules>
`;

module.exports = (config) =>
  withAndroidManifest(withAndroidResource(config, "xml/no_backup.xml", RULES), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:dataExtractionRules"] = "@xml/no_backup";
    return mod;
  });
