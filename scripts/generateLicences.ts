// Writes the licence notices of the app's dependencies, which the Licences screen shows.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { dependencies } from "../package.json";

const OUTPUT_PATH = "src/features/settings/generated/licences.json";
const FONT_SCOPE = "@expo-google-fonts/";

/** Joins the lines of each paragraph, since a phone is narrower than the file's hard wrap. */
function unwrapParagraphs(text: string): string {
  return text
    .replace(/^-{3,}\s*$/gm, "")
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .join("\n\n");
}

function readPackageFile(packageName: string, namePattern: RegExp): string {
  const directory = join("node_modules", packageName);
  const fileName = readdirSync(directory).find((name) => namePattern.test(name));
  if (!fileName) throw new Error(`${directory} has no file that matches ${namePattern}`);
  return readFileSync(join(directory, fileName), "utf8");
}

function toFontName(packageName: string): string {
  return packageName
    .slice(FONT_SCOPE.length)
    .replaceAll("-", " ")
    .replace(/\b\w/g, (letter) => letter.toUpperCase());
}

const packageNames = Object.keys(dependencies);

const fonts = packageNames
  .filter((packageName) => packageName.startsWith(FONT_SCOPE))
  .map((packageName) => ({
    name: toFontName(packageName),
    licence: "OFL-1.1",
    notice: unwrapParagraphs(readPackageFile(packageName, /^LICENSE_FONT$/)),
  }));

const libraries = packageNames.map((packageName) => ({
  name: packageName,
  licence: JSON.parse(readPackageFile(packageName, /^package\.json$/)).license,
  notice: unwrapParagraphs(readPackageFile(packageName, /^licen[cs]e(\.md|\.txt)?$/i)),
}));

writeFileSync(OUTPUT_PATH, `${JSON.stringify({ fonts, libraries }, null, 2)}\n`);
