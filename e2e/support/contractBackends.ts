import { createRequire } from "node:module";

import createClient, { type Client } from "openapi-fetch";

import { createTestArticle } from "../../server/test/support/factories.ts";
import type { TestServer } from "../../server/test/support/testServer.ts";
import type { paths } from "../../src/api/generated/schema.ts";

/** What the contract test needs from the real server and from the fake. */
export interface ContractBackend {
  /** An article on health. */
  articleId: string;
  createClient(token?: string): Client<paths>;
  getSignInCode(email: string): string | Promise<string>;
}

function toHeaders(token: string | undefined): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

export async function createServerBackend(server: TestServer): Promise<ContractBackend> {
  return {
    articleId: (await createTestArticle(server, { topicId: "health" })).id,
    createClient: (token) => createClient({ baseUrl: server.url, headers: toHeaders(token) }),
    getSignInCode: (email) => server.mailServer.getLatestCode(email),
  };
}

export function createFakeBackend(): ContractBackend {
  // dev/ is CommonJS to Node; see appModules.ts.
  const requireModule = createRequire(import.meta.url);
  const { FakeApi } = requireModule("../../dev/fakeApi.ts");
  const { getSentCodes } = requireModule("../../dev/fake/auth.ts");
  const { SAMPLE_ARTICLES } = requireModule("../../dev/fake/sampleArticles.ts");
  const { fetch, state } = new FakeApi({ insights: [], replies: [] }, () => undefined);

  return {
    articleId: SAMPLE_ARTICLES.health.id,
    createClient: (token) =>
      createClient({ baseUrl: "https://asimon.example", fetch, headers: toHeaders(token) }),
    getSignInCode: () => getSentCodes(state).at(-1).code,
  };
}
