import type { TopicId } from "../../constants.ts";
import { ApiError, assertRevision } from "../../http/errors.ts";
import type { Services } from "../../services.ts";
import type { ArticleText } from "../articles/schemas.ts";
import { publishArticle } from "../articles/service.ts";
import { attachPhotos, detachOtherPhotos, lockAttachablePhotos } from "../photos/queries.ts";
import type { PhotoSize } from "../photos/schemas.ts";
import { storeDraft } from "./queries.ts";
import { completeContentSchema, type DraftContent } from "./schemas.ts";
import { lockEditableState, type DraftKey } from "./state.ts";

function assertComplete(
  content: DraftContent,
): asserts content is DraftContent & { topicId: TopicId } {
  const issue = completeContentSchema.safeParse(content).error?.issues[0];
  if (!issue) return;
  const field = issue.path.join(".");
  throw new ApiError("draft_incomplete", `${field}: ${issue.message}`, { field });
}

/** Gives each photo its size and caption, and leaves out sections with neither text nor photo. */
function buildSections(content: DraftContent, photos: PhotoSize[]): ArticleText["sections"] {
  const sections = content.sections.map(({ text, photoId, caption = "" }, index) => {
    if (!photoId) return { text, photo: null };
    const photo = photos.find(({ id }) => id === photoId);
    if (photo) return { text, photo: { ...photo, caption } };
    const message = `photo ${photoId} must be the viewer's, and in no other article`;
    throw new ApiError("photo_invalid", message, { field: `sections.${index}.photoId` });
  });
  return sections.filter(({ text, photo }) => text || photo);
}

/** The draft keeps its revision, so a repeated request publishes the same text: no change. */
export function publishDraft(
  { database, clock }: Services,
  key: DraftKey,
  revision: number,
): Promise<void> {
  const now = clock.getNow();
  return database.runTransaction(async (transaction) => {
    const state = await lockEditableState(transaction, key);
    assertRevision(state.revision, revision);
    const { content } = state;
    assertComplete(content);

    const photoIds = content.sections.flatMap((section) => section.photoId ?? []);
    const photos = await lockAttachablePhotos(transaction, key.authorId, key.id, photoIds);
    const sections = buildSections(content, photos);
    await publishArticle(transaction, { ...key, ...content, sections }, now);
    await attachPhotos(transaction, key.id, photoIds);
    await detachOtherPhotos(transaction, key.id, photoIds);
    await storeDraft(transaction, key.id, { ...key, revision, content: null }, now);
  });
}
