const path = require("node:path");
const { AndroidConfig, withDangerousMod } = require("expo/config-plugins");

const createRemoval = (name) => ({ $: { "android:name": name, "tools:node": "remove" } });

const RELEASE_MANIFEST = {
  manifest: {
    $: {
      "xmlns:android": "http://schemas.android.com/apk/res/android",
      "xmlns:tools": "http://schemas.android.com/tools",
    },
    // With this permission, the scanner's ML Kit sends diagnostics to Google.
    "uses-permission": [createRemoval("android.permission.INTERNET")],
    // This entry makes Play services download a scanner UI that the app never opens.
    application: [{ "meta-data": [createRemoval("com.google.mlkit.vision.DEPENDENCIES")] }],
  },
};

/**
 * Writes the manifest of the release source set, which overrides the main and library manifests.
 * `blockedPermissions` would also apply to debug builds, which need INTERNET to reach Metro.
 */
module.exports = function withOfflineAndroidRelease(config) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const manifestPath = path.join(platformProjectRoot, "app/src/release/AndroidManifest.xml");
      await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, RELEASE_MANIFEST);
      return modConfig;
    },
  ]);
};
