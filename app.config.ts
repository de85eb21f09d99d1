import type { ConfigContext, ExpoConfig } from "expo/config";
import { withXcodeProject } from "expo/config-plugins";

const APPLICATION_ID = "app.asimon";
// Both stores require a higher number for each upload.
const BUILD_NUMBER = 1;
const HTTPS_ORIGIN = /^https:\/\/[^/?#\s]+\/?$/;
const PERMISSION_TEXTS = {
  en: {
    NSMicrophoneUsageDescription: "Asimon uses the microphone only while you speak an article.",
    NSPhotoLibraryUsageDescription: "Asimon opens your photos so you can add one to an article.",
  },
  he: {
    NSMicrophoneUsageDescription: "אסימון משתמש במיקרופון רק בזמן הקלטת מאמר.",
    NSPhotoLibraryUsageDescription: "אסימון פותח את התמונות שלך כדי להוסיף תמונה למאמר.",
  },
};

/** The server that hosts the API also hosts the article links, /a/{shortCode}. */
function getLinkHosts(): string[] {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? "";
  // Expo sets NODE_ENV to "production" when it bundles a release. A development build takes the
  // server's address from Metro.
  if (!apiUrl && process.env.NODE_ENV !== "production") return [];
  if (!HTTPS_ORIGIN.test(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// origin such as https://asimon.example, received "${apiUrl}"`,
    );
  }
  return [new URL(apiUrl).hostname];
}

/** The plugin assumes Firebase unless it receives iosUrlScheme, the reversed iOS client id. */
function getGooglePlugins(): [string, object][] {
  const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  if (!iosClientId) return [];
  const iosUrlScheme = iosClientId.split(".").reverse().join(".");
  return [["@react-native-google-signin/google-signin", { iosUrlScheme }]];
}

/** Makes an iOS build keep Hermes debug information in a source map, as an Android build does. */
function addIosSourceMap(config: ExpoConfig): ExpoConfig {
  return withXcodeProject(config, (mod) => {
    const sourceMapPath = '"$(DERIVED_FILE_DIR)/main.jsbundle.map"';
    mod.modResults.addBuildProperty("SOURCEMAP_FILE", sourceMapPath, "Release");
    return mod;
  });
}

/**
 * `config` is app.json, which the dev project shares. The environment is read on each call, since
 * Expo can load this module before it sets NODE_ENV and reads .env.
 */
export default function createConfig({ config }: ConfigContext): ExpoConfig {
  const linkHosts = getLinkHosts();
  return addIosSourceMap({
    ...(config as ExpoConfig),
    platforms: ["ios", "android"],
    orientation: "portrait",
    icon: "./assets/icon.png",
    locales: {
      en: { ios: { CFBundleDisplayName: "Asimon", ...PERMISSION_TEXTS.en } },
      he: {
        ios: { CFBundleDisplayName: "אסימון", ...PERMISSION_TEXTS.he },
        android: { app_name: "אסימון" },
      },
    },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: String(BUILD_NUMBER),
      icon: {
        light: "./assets/icon.png",
        dark: "./assets/icon-dark.png",
        tinted: "./assets/icon-tinted.png",
      },
      associatedDomains: linkHosts.map((host) => `applinks:${host}`),
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: BUILD_NUMBER,
      adaptiveIcon: {
        foregroundImage: "./assets/adaptive-icon.png",
        monochromeImage: "./assets/adaptive-icon-monochrome.png",
        backgroundColor: "#02756F",
      },
      // A backup would copy drafts and the cached journal to a third party.
      allowBackup: false,
      // Expo's template and netinfo declare these for features that the app does not use.
      blockedPermissions: [
        "android.permission.SYSTEM_ALERT_WINDOW",
        "android.permission.ACCESS_WIFI_STATE",
      ],
      intentFilters: linkHosts.map((host) => ({
        action: "VIEW",
        autoVerify: true,
        category: ["BROWSABLE", "DEFAULT"],
        data: [{ scheme: "https", host, pathPrefix: "/a/" }],
      })),
    },
    plugins: [
      "expo-font",
      // supportsRTL and forcesRTL stay unset: on iOS they override I18nManager.forceRTL.
      "expo-localization",
      ["expo-secure-store", { faceIDPermission: false }],
      [
        "expo-audio",
        {
          microphonePermission: PERMISSION_TEXTS.en.NSMicrophoneUsageDescription,
          enableBackgroundPlayback: false,
        },
      ],
      [
        "expo-image-picker",
        {
          photosPermission: PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription,
          cameraPermission: false,
        },
      ],
      [
        "expo-splash-screen",
        {
          image: "./assets/splash-icon.png",
          imageWidth: 120,
          backgroundColor: "#FAF9F6",
          dark: { image: "./assets/splash-icon-dark.png", backgroundColor: "#151718" },
        },
      ],
      ...getGooglePlugins(),
    ],
  });
}
