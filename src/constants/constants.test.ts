import { readFileSync } from "node:fs";

import { ARTICLE_WORD_LIMITS, RULE_IDS, TEXT_LIMITS, TOPIC_IDS, UI_LANGUAGES } from "@/constants";

const { schemas } = JSON.parse(readFileSync("server/openapi.json", "utf8")).components;

function getGraphemeLimits(schemaName, fieldName) {
  const field = schemas[schemaName].properties[fieldName];
  return { min: field["x-min-graphemes"], max: field["x-max-graphemes"] };
}

it("has the text limits of the OpenAPI file", () => {
  expect(TEXT_LIMITS).toEqual({
    insight: getGraphemeLimits("NewInsight", "text"),
    reply: getGraphemeLimits("NewReply", "text"),
    displayName: getGraphemeLimits("MeUpdate", "displayName"),
    bio: getGraphemeLimits("MeUpdate", "bio"),
    reportNote: getGraphemeLimits("NewReport", "note"),
    appeal: getGraphemeLimits("NewAppeal", "text"),
    ...schemas.DraftPublish["x-grapheme-limits"],
  });
});

it("has the word limits of the OpenAPI file", () => {
  expect(ARTICLE_WORD_LIMITS).toEqual(schemas.DraftPublish["x-word-limits"]);
});

it.each([
  ["TopicId", TOPIC_IDS],
  ["RuleId", RULE_IDS],
  ["UiLanguage", UI_LANGUAGES],
])("has the %s values of the OpenAPI file", (schemaName, values) => {
  expect(values).toEqual(schemas[schemaName].enum);
});
