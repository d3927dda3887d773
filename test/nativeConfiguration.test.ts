// Checks the native projects that `expo prebuild` generates from app.json and plugins/.
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { AndroidConfig } from "expo/config-plugins";

const PROJECT_DIRECTORY = path.resolve(__dirname, "..");
let outputDirectory;

// Prebuild can edit package.json, so it runs on a copy of its inputs.
beforeAll(() => {
  outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "gramleaf-prebuild-"));
  for (const name of ["app.json", "package.json", "plugins", "assets"]) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), {
      recursive: true,
      filter: (source) => !path.basename(source).startsWith("generated"),
    });
  }
  fs.symlinkSync(
    path.join(PROJECT_DIRECTORY, "node_modules"),
    path.join(outputDirectory, "node_modules"),
    "junction",
  );
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "prebuild", "--no-install"], {
    cwd: outputDirectory,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "pipe",
  });
});

afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

const readFile = (filePath) => fs.readFileSync(path.join(outputDirectory, filePath), "utf8");

async function readManifest(sourceSet) {
  const manifestPath = path.join(
    outputDirectory,
    `android/app/src/${sourceSet}/AndroidManifest.xml`,
  );
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest;
}

/** The manifest merger drops a permission marked `tools:node="remove"` from every library too. */
async function listPermissions(sourceSet, mergeRule) {
  return (await readManifest(sourceSet))["uses-permission"]
    .filter(({ $ }) => $["tools:node"] === mergeRule)
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
    .sort();
}

describe("Android", () => {
  test("release builds remove INTERNET", async () => {
    expect(await listPermissions("release", "remove")).toEqual(["INTERNET"]);
  });

  test("the main manifest requests only the camera, vibration, and INTERNET for Metro", async () => {
    expect(await listPermissions("main")).toEqual(["CAMERA", "INTERNET", "VIBRATE"]);
  });

  test.each([
    "RECORD_AUDIO",
    "READ_EXTERNAL_STORAGE",
    "WRITE_EXTERNAL_STORAGE",
    "SYSTEM_ALERT_WINDOW",
    "com.google.android.c2dm.permission.RECEIVE",
  ])("all builds remove %s", async (permission) => {
    expect(await listPermissions("main", "remove")).toContain(permission);
  });

  test("release builds request no download from Play services", async () => {
    const [application] = (await readManifest("release")).application;
    expect(application["meta-data"]).toEqual([
      { $: { "android:name": "com.google.mlkit.vision.DEPENDENCIES", "tools:node": "remove" } },
    ]);
  });

  test("backup is off", async () => {
    const [application] = (await readManifest("main")).application;
    expect(application.$["android:allowBackup"]).toBe("false");
  });
});

describe("iOS", () => {
  test("the camera is the only protected resource", () => {
    expect(readFile("ios/Gramleaf/Info.plist").match(/NS\w+UsageDescription/g)).toEqual([
      "NSCameraUsageDescription",
    ]);
  });

  test("there is no entitlement", () => {
    expect(readFile("ios/Gramleaf/Gramleaf.entitlements")).not.toContain("<key>");
  });

  test("there is no background mode", () => {
    expect(readFile("ios/Gramleaf/Info.plist")).not.toContain("UIBackgroundModes");
  });

  test("the database directory is excluded from backups before React Native starts", () => {
    expect(readFile("ios/Gramleaf/AppDelegate.swift")).toMatch(
      /didFinishLaunchingWithOptions.*"SQLite".*isExcludedFromBackup = true.*startReactNative/s,
    );
  });

  test("the privacy manifest declares no tracking", () => {
    expect(readFile("ios/Gramleaf/PrivacyInfo.xcprivacy")).toMatch(
      /<key>NSPrivacyTracking<\/key>\s*<false\/>/,
    );
  });
});
