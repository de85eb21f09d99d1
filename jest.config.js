const TRANSFORMED_PACKAGES =
  "react-native|@react-native|@react-navigation|expo|@expo|standard-navigation|make-plural";

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src", "<rootDir>/test"],
    testMatch: ["**/*.test.{ts,tsx}"],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1", "^@test/(.*)$": "<rootDir>/test/$1" },
    setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/support/mocks.ts"],
    setupFilesAfterEnv: ["<rootDir>/test/support/setup.ts"],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES})`,
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  // The first test of a file also loads the app's modules.
  testTimeout: 60_000,
};
