import type { Card } from "../../src/features/feed/schemas.ts";
import type { TestClient } from "./client.ts";

export async function getForYouPage(reader: TestClient, body: object = {}) {
  const response = await reader.post("/feed/for-you", body).expect(200);
  return response.body as { items: Card[]; nextCursor: string | null };
}

/** Pages through For You to its end. */
export async function listForYouCards(reader: TestClient, body: object = {}) {
  const cards: Card[] = [];
  let cursor: string | null = null;
  do {
    const page = await getForYouPage(reader, { ...body, cursor });
    cards.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return cards;
}

export async function listForYouIds(reader: TestClient, body: object = {}) {
  return (await listForYouCards(reader, body)).map((card) => card.id);
}

export async function sendReadEvents(
  reader: TestClient,
  kind: "seen" | "opened" | "finished",
  ...articles: { id: string }[]
) {
  const events = articles.map(({ id }) => ({ articleId: id, kind }));
  await reader.post("/read-events", { events }).expect(204);
}
