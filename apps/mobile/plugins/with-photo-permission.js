const { withAndroidManifest } = require("expo/config-plugins");

const NAME = "android.permission.READ_MEDIA_IMAGES";

// expo-screen-capture declares this for Android 13 alone. Merged into ours, that limit would
// lock the photo library on every later version.
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    manifest["uses-permission"] = [
      ...(manifest["uses-permission"] ?? []).filter(({ $ }) => $["android:name"] !== NAME),
      { $: { "android:name": NAME, "tools:node": "replace" } },
    ];
    return mod;
  });
