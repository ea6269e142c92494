const withAndroidResource = require("./with-android-resource");

// Android draws only a status icon's outline, so the launcher icon would be a blank disc.
const TWO_ARROWS = `<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
  <path android:pathData="M4,8h16l-4,-4M20,16H4l4,4" android:strokeColor="#FFFFFF"
    android:strokeWidth="2.5" android:strokeLineCap="round" android:strokeLineJoin="round" />
</vector>
`;

// The app names the icon only in JavaScript, which the resource shrinker does not read.
const KEEP = `<resources xmlns:tools="http://schemas.android.com/tools"
  tools:keep="@drawable/notification_icon" />
`;

module.exports = (config) =>
  withAndroidResource(
    withAndroidResource(config, "drawable/notification_icon.xml", TWO_ARROWS),
    "raw/notification_keep.xml",
    KEEP,
  );
