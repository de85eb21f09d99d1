jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-reanimated", () => ({
  ...require("react-native-reanimated/mock"),
  useReducedMotion: () => true,
}));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-font", () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock("expo-linking", () => ({
  createURL: (path: string) => `asimon://${path}`,
  getInitialURL: jest.fn(async () => null),
  getLinkingURL: jest.fn(() => null),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
  openURL: jest.fn(),
  openSettings: jest.fn(),
}));
jest.mock("expo-localization", () => ({ getLocales: jest.fn(() => [{ languageCode: "en" }]) }));
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock("react-native-view-shot", () => ({
  captureRef: jest.fn(async () => "file:///cache/capture.png"),
  releaseCapture: jest.fn(),
}));

jest.mock("expo-audio", () => {
  const recorder = {
    uri: "file:///cache/recording.m4a",
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn(),
    getStatus: jest.fn(() => ({ isRecording: false, durationMillis: 0 })),
  };
  return {
    RecordingPresets: { HIGH_QUALITY: {}, LOW_QUALITY: {} },
    requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
    setAudioModeAsync: jest.fn(),
    useAudioRecorder: jest.fn(() => recorder),
    useAudioRecorderState: jest.fn(() => recorder.getStatus()),
  };
});

// A throttled write of the query cache would otherwise run during the next test.
jest.mock("@tanstack/query-async-storage-persister", () => ({
  createAsyncStoragePersister: (options: object) =>
    jest
      .requireActual("@tanstack/query-async-storage-persister")
      .createAsyncStoragePersister({ ...options, throttleTime: 0 }),
}));
