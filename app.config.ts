import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "app.asimon";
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

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const googleIosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

// The server that hosts the API also hosts the article links, /a/{shortCode}.
const linkHosts = apiUrl ? [new URL(apiUrl).hostname] : [];

// The plugin assumes Firebase unless it receives iosUrlScheme, the reversed iOS client id.
const googlePlugins: [string, object][] = googleIosClientId
  ? [
      [
        "@react-native-google-signin/google-signin",
        { iosUrlScheme: googleIosClientId.split(".").reverse().join(".") },
      ],
    ]
  : [];

const config: ExpoConfig = {
  name: "Asimon",
  slug: "asimon",
  version: "0.1.0",
  scheme: "asimon",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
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
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon-monochrome.png",
      backgroundColor: "#02756F",
    },
    // A backup would copy drafts and the cached journal to a third party.
    allowBackup: false,
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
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
    ...googlePlugins,
  ],
};

export default config;
