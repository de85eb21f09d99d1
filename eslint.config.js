const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

// Imports point one way: a directory imports only from its own layer and the layers after it.
const LAYERS = [
  ["screens"],
  ["features"],
  ["components"],
  ["api", "stores"],
  ["platform"],
  ["theme", "i18n"],
  ["utils", "constants"],
];

const toPaths = (directories) => directories.map((directory) => `./src/${directory}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toPaths(layer),
  from: toPaths(LAYERS.slice(0, index + 1).flat()),
}));

module.exports = defineConfig([
  globalIgnores(["server/", "src/api/generated/", "**/dist/", "**/.expo/", "playwright-report/"]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: { project: "./tsconfig.json" } } },
    rules: {
      // tsc reports these.
      "import/namespace": "off",
      "import/no-unresolved": "off",
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: {
      "@typescript-eslint/ban-ts-comment": "error",
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["index.ts", "src/**"],
    ignores: ["**/*.test.*"],
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            { target: ["./index.ts", "./src"], from: ["./dev", "./server", "./test", "./e2e"] },
            ...layerZones,
          ],
        },
      ],
      "no-restricted-globals": ["error", "__DEV__"],
    },
  },
  {
    files: ["*.config.js", "dev/*.config.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    // jest.mock factories and the dev entry load modules conditionally.
    files: ["test/support/mocks.ts", "dev/index.ts"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
]);
