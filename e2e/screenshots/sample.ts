import { loadSampleData, type SampleData } from "../../server/dev/sampleData/loadSampleData.ts";
import type { StoredArticle, StoredMember } from "../../server/dev/sampleData/queries.ts";
import type { TestServer } from "../../server/test/support/testServer.ts";
import type { UiLanguage } from "../../server/src/constants.ts";

/** The sample data, with the members and articles that suit a scene's language. */
export interface Sample extends SampleData {
  /** Has a journal of several months, follows `writer`, and has an insight on `article`. */
  reader: StoredMember;
  writer: StoredMember;
  /** Written by `writer`, with a photo and a discussion with replies. */
  article: StoredArticle;
  /** Written by `reader`, with other members' insights. */
  ownArticle: StoredArticle;
}

const SAMPLE_KEYS = {
  en: { reader: "dana", writer: "maya", article: "mountains", ownArticle: "paths" },
  he: { reader: "noa", writer: "yonatan", article: "moon", ownArticle: "dunes" },
} as const;

export async function loadSample(server: TestServer, language: UiLanguage): Promise<Sample> {
  const { members, articles } = await loadSampleData(server.services);
  const keys = SAMPLE_KEYS[language];
  return {
    members,
    articles,
    reader: members[keys.reader],
    writer: members[keys.writer],
    article: articles[keys.article],
    ownArticle: articles[keys.ownArticle],
  };
}
