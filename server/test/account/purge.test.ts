import { readdir } from "node:fs/promises";
import sql, { raw } from "sql-template-tag";
import { describe, expect, it } from "vitest";
import { DAY_MS } from "../../src/clock.ts";
import { purgeDeletedAccounts } from "../../src/features/account/jobs.ts";
import { signIn } from "../../src/features/auth/service.ts";
import { createActiveAccount, signInByCode } from "../support/accounts.ts";
import { createClient } from "../support/client.ts";
import {
  createTestArticle,
  createTestInsight,
  createTestReply,
  createTestUser,
} from "../support/factories.ts";
import { createParticipant, getDiscussion } from "../support/posts.ts";
import { useTestServer } from "../support/useTestServer.ts";

const server = await useTestServer();

async function purgeAfterSevenDays() {
  server.clock.advance(7 * DAY_MS);
  await purgeDeletedAccounts.run(server.services);
  await server.runJobs();
}

/** Returns those of `texts` that occur in any table, including the job queue's. */
async function findStoredTexts(texts: string[]) {
  const tables = await server.database.queryRows<{ name: string }>(sql`
    SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`);
  const rows = await Promise.all(
    tables.map(({ name }) => server.database.queryRows(sql`SELECT to_json(t) FROM ${raw(name)} t`)),
  );
  const dump = JSON.stringify(rows);
  return texts.filter((text) => dump.includes(text));
}

describe("the purge", () => {
  it("leaves the user's id, email, name and texts in no table", async () => {
    const { user, ownTexts } = await createActiveAccount(server);
    const texts = [user.id, ...ownTexts];
    expect(await findStoredTexts(texts)).toEqual(texts);
    await user.delete("/me");
    await createClient(server).post("/auth/email", { email: user.email, language: "en" });

    await purgeAfterSevenDays();

    expect(await findStoredTexts(texts)).toEqual([]);
  });

  it("removes the user's photo files", async () => {
    const { user, photo } = await createActiveAccount(server);
    const { PHOTO_DIRECTORY } = server.services.config;
    expect(await readdir(PHOTO_DIRECTORY)).toContain(photo.objectKey);
    await user.delete("/me");

    await purgeAfterSevenDays();

    expect(await readdir(PHOTO_DIRECTORY)).not.toContain(photo.objectKey);
  });

  it("erases an insight that committed after the deletion", async () => {
    const user = await createTestUser(server);
    await user.delete("/me");
    const { text } = await createTestInsight(server, {
      article: await createTestArticle(server),
      user,
    });

    await purgeAfterSevenDays();

    expect(await findStoredTexts([text, user.email])).toEqual([]);
  });

  it("takes every expired account and no other", async () => {
    const [first, second, active] = await Promise.all([1, 2, 3].map(() => createTestUser(server)));
    await first.delete("/me");
    await second.delete("/me");

    await purgeAfterSevenDays();

    expect(await findStoredTexts([first.email, second.email, active.email])).toEqual([
      active.email,
    ]);
  });

  it("keeps a reply under the purged user's insight, beneath a placeholder", async () => {
    const article = await createTestArticle(server);
    const author = await createParticipant(server, article);
    const reader = await createParticipant(server, article);
    const { text } = await createTestReply(server, { insight: author.insight, user: reader });
    await author.delete("/me");

    await purgeAfterSevenDays();

    expect((await getDiscussion(reader, article)).items[1]).toMatchObject({
      status: "withdrawn",
      author: null,
      text: null,
      replies: { items: [{ text }] },
    });
  });

  it("keeps a reader's journal entry, without the purged article", async () => {
    const writer = await createTestUser(server);
    const reader = await createParticipant(
      server,
      await createTestArticle(server, { author: writer }),
    );
    await writer.delete("/me");

    await purgeAfterSevenDays();

    expect((await reader.get("/journal")).body.items).toMatchObject([
      { text: reader.insight.text, topicId: "health", article: null },
    ]);
  });
});

describe("a sign-in after seven days, before the purge job has run", () => {
  it("creates a new account by email code", async () => {
    const user = await createTestUser(server);
    await user.delete("/me");
    server.clock.advance(7 * DAY_MS);

    const session = await signInByCode(server, user.email);

    expect(session).toMatchObject({ isNewAccount: true, user: { restorableUntil: null } });
  });

  it("creates a new account for a Google subject whose email has changed", async () => {
    const googleSubject = "google-subject";
    const { token } = await signIn(
      server.services,
      { email: "old@example.com", googleSubject },
      null,
    );
    await createClient(server, token).delete("/me").expect(204);
    server.clock.advance(7 * DAY_MS);

    const session = await signIn(
      server.services,
      { email: "new@example.com", googleSubject },
      null,
    );

    expect(session).toMatchObject({ isNewAccount: true, user: { email: "new@example.com" } });
  });
});
