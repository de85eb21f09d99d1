import { readFileSync } from "node:fs";

import { CREDITS } from "@/features/settings/credits";

import { dependencies } from "../../package.json";

it("lists every dependency; `npm run generate:licences` updates the list", () => {
  expect(CREDITS.libraries.map(({ name }) => name)).toEqual(Object.keys(dependencies));
});

it("credits every repository behind the content check's weights", () => {
  const readme = readFileSync("server/weights/README.md", "utf8");
  const repositories = readme.match(/(?<=\| )[\w-]+\/[\w-]+(?= +\|)/g);
  const notices = CREDITS.dataSets.map(({ notice }) => notice).join();

  expect(repositories.filter((repository) => !notices.includes(repository))).toEqual([]);
});
