// Generates the native projects in a temporary directory and checks what a release would declare.
import assert from "node:assert/strict";
import { execFileSync, spawnSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";

import { dependencies } from "../package.json";

const HOST = "asimon.example";
const PROJECT_PATHS = ["app.config.ts", "app.json", "package.json", "assets"];
const EXPO_CLI = resolve("node_modules/expo/bin/cli");
const ENVIRONMENT = { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

// docs/phones.md gives the use of each permission.
const ANDROID_PERMISSIONS = [
  "ACCESS_NETWORK_STATE",
  "INTERNET",
  "MODIFY_AUDIO_SETTINGS",
  "READ_EXTERNAL_STORAGE",
  "RECORD_AUDIO",
  "VIBRATE",
  "WRITE_EXTERNAL_STORAGE",
];
const IOS_USAGE_KEYS = ["NSMicrophoneUsageDescription", "NSPhotoLibraryUsageDescription"];
// expo-dev-launcher adds this key, and a build phase that strips it from release builds.
const IOS_DEBUG_USAGE_KEY = "NSLocalNetworkUsageDescription";

function readText(...pathSegments: string[]): string {
  return readFileSync(join(...pathSegments), "utf8");
}

/** Gradle merges the libraries' manifests into the app's, which can remove their permissions. */
function listMergedPermissions(appManifest: string): string[] {
  const libraryManifests = Object.keys(dependencies)
    .map((name) => join("node_modules", name, "android/src/main/AndroidManifest.xml"))
    .filter(existsSync)
    .map((path) => readText(path));
  const elements = [appManifest, ...libraryManifests].join().match(/<uses-permission[^>]*>/g) ?? [];
  const getName = (element: string): string => /name="[\w.]*?(\w+)"/.exec(element)?.[1] ?? element;
  const removedNames = elements.filter((text) => text.includes('tools:node="remove"')).map(getName);
  return [...new Set(elements.map(getName))].filter((name) => !removedNames.includes(name)).sort();
}

function listUsageKeys(text: string): string[] {
  return (text.match(/NS\w+UsageDescription/g) ?? []).sort();
}

function checkAndroidProject(directory: string): void {
  const manifest = readText(directory, "app/src/main/AndroidManifest.xml");
  assert.deepEqual(listMergedPermissions(manifest), ANDROID_PERMISSIONS);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:supportsRtl="true"/);
  assert.match(manifest, /android:scheme="asimon"/);
  assert.match(manifest, new RegExp(`android:host="${HOST}" android:pathPrefix="/a/"`));
}

function checkIosProject(directory: string): void {
  const infoPlist = readText(directory, "Asimon/Info.plist");
  assert.deepEqual(listUsageKeys(infoPlist), [IOS_DEBUG_USAGE_KEY, ...IOS_USAGE_KEYS]);
  const xcodeProject = readText(directory, "Asimon.xcodeproj/project.pbxproj");
  assert.match(xcodeProject, /Strip Local Network Keys/);
  assert.match(xcodeProject, /SOURCEMAP_FILE = /);
  assert.match(infoPlist, /<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.doesNotMatch(infoPlist, /UIBackgroundModes/);
  assert.match(infoPlist, /<string>asimon<\/string>/);
  assert.match(infoPlist, /<string>com\.googleusercontent\.apps\.1-ios<\/string>/);
  assert.match(readText(directory, "Asimon/Asimon.entitlements"), new RegExp(`applinks:${HOST}`));
  for (const language of ["en", "he"]) {
    const strings = readText(directory, `Asimon/Supporting/${language}.lproj/InfoPlist.strings`);
    assert.deepEqual(listUsageKeys(strings), IOS_USAGE_KEYS);
  }
}

function checkReleaseRefusesApiUrl(directory: string, apiUrl: string): void {
  const { status, stderr } = spawnSync(process.execPath, [EXPO_CLI, "export"], {
    cwd: directory,
    env: { ...ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl },
    encoding: "utf8",
  });
  assert.notEqual(status, 0);
  assert.match(stderr, /EXPO_PUBLIC_API_URL must be an https:\/\/ origin/);
}

const directory = mkdtempSync(join(tmpdir(), "asimon-prebuild-"));
try {
  PROJECT_PATHS.forEach((path) => cpSync(path, join(directory, path), { recursive: true }));
  symlinkSync(resolve("node_modules"), join(directory, "node_modules"));
  execFileSync(process.execPath, [EXPO_CLI, "prebuild", "--no-install"], {
    cwd: directory,
    env: {
      ...ENVIRONMENT,
      EXPO_PUBLIC_API_URL: `https://${HOST}`,
      EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: "1-ios.apps.googleusercontent.com",
    },
    stdio: "inherit",
  });
  checkAndroidProject(join(directory, "android"));
  checkIosProject(join(directory, "ios"));
  checkReleaseRefusesApiUrl(directory, "");
  checkReleaseRefusesApiUrl(directory, `http://${HOST}`);
  console.log("The native configuration is as expected.");
} finally {
  rmSync(directory, { recursive: true });
}
