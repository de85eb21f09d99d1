import { randomUUID } from "node:crypto";
import type { TestClient } from "./client.ts";
import { createTestArticle, createTestInsight, createTestUser } from "./factories.ts";
import type { TestServer } from "./testServer.ts";

export const INSIGHT_TEXT = "Timing matters more than effort.";
/** The content check flags this text as private details. */
export const VIOLATING_TEXT = "Ask my neighbour, her number is 050-123-4567";

export function postInsight(user: TestClient, article: { id: string }, fields: object = {}) {
  const localDate = new Date().toISOString().slice(0, 10);
  return user.post(`/articles/${article.id}/insights`, {
    id: randomUUID(),
    text: INSIGHT_TEXT,
    localDate,
    ...fields,
  });
}

export function postReply(user: TestClient, insight: { id: string }, fields: object = {}) {
  return user.post(`/insights/${insight.id}/replies`, {
    id: randomUUID(),
    text: "Same here.",
    ...fields,
  });
}

export async function getDiscussion(user: TestClient, article: { id: string }, cursor?: string) {
  return (await user.get(`/articles/${article.id}/discussion`).query({ cursor }).expect(200)).body;
}

export async function getViewerInsight(user: TestClient, article: { id: string }) {
  return (await user.get(`/articles/${article.id}`).expect(200)).body.viewerInsight;
}

/** Creates a member who has an insight on `article`, posted unless `status` says otherwise. */
export async function createParticipant(
  server: TestServer,
  article: { id: string },
  status?: Parameters<typeof createTestInsight>[1]["status"],
) {
  const user = await createTestUser(server);
  return { ...user, insight: await createTestInsight(server, { article, user, status }) };
}

/** Creates an article whose discussion has two participants. */
export async function createDiscussion(server: TestServer) {
  const article = await createTestArticle(server);
  const author = await createParticipant(server, article);
  const reader = await createParticipant(server, article);
  return { article, author, reader };
}
