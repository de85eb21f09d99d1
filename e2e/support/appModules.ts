import { createRequire } from "node:module";

// Node treats src/ as CommonJS and cannot detect the named exports of a TypeScript file, so values
// from the app are loaded with require. Its types can be imported directly.
const requireModule = createRequire(import.meta.url);

export const { createTranslator }: typeof import("../../src/i18n/translator.ts") = requireModule(
  "../../src/i18n/translator.ts",
);

export const { getLanguageDirection }: typeof import("../../src/utils/direction.ts") =
  requireModule("../../src/utils/direction.ts");
