import { existsSync } from "node:fs";
import sharp from "sharp";
import sql from "sql-template-tag";
import { describe, expect, it } from "vitest";
import { DAY_MS } from "../../src/clock.ts";
import { removeOrphanPhotos } from "../../src/features/photos/jobs.ts";
import { createClient } from "../support/client.ts";
import {
  createDraftWithPhoto,
  createTestDraft,
  createTestPhoto,
  publishTestDraft,
  uploadPhoto,
} from "../support/drafts.ts";
import { createTestBlock, createTestUser, createWords } from "../support/factories.ts";
import { createCameraPhoto, createTruncatedImage } from "../support/images.ts";
import { useTestServer } from "../support/useTestServer.ts";

const server = await useTestServer();
const guest = createClient(server);

async function createPublishedPhoto() {
  const author = await createTestUser(server);
  const { draft, photo } = await createDraftWithPhoto(author);
  await publishTestDraft(author, draft).expect(200);
  return { author, draft, photo, path: `/photos/${photo.id}` };
}

describe("POST /photos", () => {
  it("stores a rotated camera photo upright, scaled and without metadata", async () => {
    const owner = await createTestUser(server);

    const { body: photo } = await uploadPhoto(owner, await createCameraPhoto());

    const metadata = await sharp((await owner.get(`/photos/${photo.id}`)).body).metadata();
    expect(photo).toMatchObject({ width: 1200, height: 1600 });
    expect(metadata).toMatchObject({ format: "jpeg", width: 1200, height: 1600 });
    expect([metadata.exif, metadata.orientation]).toEqual([undefined, undefined]);
  });

  it.each([
    ["a truncated image", createTruncatedImage, "photo_invalid"],
    ["a file that is not an image", () => Buffer.from("Shopping list"), "photo_invalid"],
    ["a file over 10 MB", () => Buffer.alloc(10 * 1024 * 1024 + 1), "photo_too_large"],
  ])("refuses %s and leaves the draft intact", async (_name, createFile, code) => {
    const owner = await createTestUser(server);
    const draft = await createTestDraft(owner);

    const { body } = await uploadPhoto(owner, await createFile());

    expect(body.code).toBe(code);
    expect((await owner.get(`/drafts/${draft.id}`)).body).toEqual(draft);
  });

  it("refuses a request without a file", async () => {
    const { body } = await (await createTestUser(server)).post("/photos");

    expect(body.code).toBe("invalid_request");
  });
});

describe("GET /photos/{id}", () => {
  it("serves a draft's photo only to its owner and to moderators", async () => {
    const owner = await createTestUser(server);
    const { photo } = await createDraftWithPhoto(owner);
    const moderator = await createTestUser(server, { role: "moderator" });
    const viewers = [owner, moderator, await createTestUser(server), guest];

    const responses = await Promise.all(viewers.map((user) => user.get(`/photos/${photo.id}`)));

    expect(responses.map((response) => response.status)).toEqual([200, 200, 404, 404]);
  });

  it("serves a published photo to guests, with cache headers", async () => {
    const { path } = await createPublishedPhoto();

    const { headers } = await guest.get(path).expect(200);

    expect(headers["cache-control"]).toBe("private, max-age=86400, immutable");
    await guest.get(path).set("If-None-Match", headers.etag).expect(304);
  });

  it("hides the photo of a flagged article", async () => {
    const { path } = await createPublishedPhoto();

    await server.database.execute(sql`UPDATE articles SET status = 'flagged'`);

    expect((await guest.get(path)).status).toBe(404);
  });

  it("hides the photo from a reader whom the author blocks", async () => {
    const { author, path } = await createPublishedPhoto();
    const reader = await createTestUser(server);

    await createTestBlock(server, author, reader);

    expect((await reader.get(path)).status).toBe(404);
  });

  it("hides a photo that published changes took out", async () => {
    const { author, draft, path } = await createPublishedPhoto();
    const sections = [{ text: createWords(120) }];
    const edit = await author.put(`/drafts/${draft.id}`, { ...draft, sections });

    await publishTestDraft(author, edit.body).expect(200);

    expect((await guest.get(path)).status).toBe(404);
  });
});

describe("orphan removal", () => {
  async function isFileKept(photo, dayCount) {
    server.clock.advance(dayCount * DAY_MS);
    await removeOrphanPhotos.run(server.services);
    return existsSync(server.services.photoStorage.getPath(photo.objectKey));
  }

  it("keeps an unused photo for a week, then removes it", async () => {
    const photo = await createTestPhoto(await createTestUser(server));

    expect([await isFileKept(photo, 6), await isFileKept(photo, 2)]).toEqual([true, false]);
  });

  it("keeps the photo of a draft", async () => {
    const { photo } = await createDraftWithPhoto(await createTestUser(server));

    expect(await isFileKept(photo, 30)).toBe(true);
  });

  it("keeps the photo of an article", async () => {
    const { photo } = await createPublishedPhoto();

    expect(await isFileKept(photo, 30)).toBe(true);
  });

  it("removes the photo of a purged owner at once", async () => {
    const owner = await createTestUser(server);
    const { photo } = await createDraftWithPhoto(owner);

    await server.database.execute(sql`DELETE FROM users WHERE id = ${owner.id}`);

    expect(await isFileKept(photo, 0)).toBe(false);
  });
});
