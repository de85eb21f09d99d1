import type { Queryable } from "../../database/database.ts";
import { ApiError } from "../../http/errors.ts";
import { findArticle, findDraft, lockDraftId, type StoredArticle } from "./queries.ts";
import type { DraftContent } from "./schemas.ts";

export interface DraftKey {
  id: string;
  authorId: string;
}

/** What an id holds, from the viewpoint of the member in a DraftKey. */
type DraftState = { kind: "absent" | "foreign" | "deleted" } | EditableState;

export interface EditableState {
  kind: "editable";
  revision: number;
  /** The unpublished text, or else the article's. */
  content: DraftContent;
  /** Null until the first publication. */
  publishedContent: DraftContent | null;
}

function toDraftContent(article: StoredArticle): DraftContent {
  const { topicId, language, title, teaser, takeaway } = article;
  const sections = article.sections.map(({ text, photo }) =>
    photo ? { text, photoId: photo.id, caption: photo.caption } : { text },
  );
  return { topicId, language, title, teaser, sections, takeaway };
}

export async function lockDraftState(
  transaction: Queryable,
  { id, authorId }: DraftKey,
): Promise<DraftState> {
  await lockDraftId(transaction, id);
  const draft = await findDraft(transaction, id);
  const article = await findArticle(transaction, id);
  if ([draft, article].some((row) => row && row.authorId !== authorId)) return { kind: "foreign" };
  if (article?.isDeleted) return { kind: "deleted" };

  const publishedContent = article ? toDraftContent(article) : null;
  const content = draft?.content ?? publishedContent;
  if (!content) return { kind: "absent" };
  return { kind: "editable", revision: draft?.revision ?? 0, content, publishedContent };
}

export async function lockEditableState(
  transaction: Queryable,
  key: DraftKey,
): Promise<EditableState> {
  const state = await lockDraftState(transaction, key);
  if (state.kind === "editable") return state;
  throw new ApiError("not_found", `the viewer has no draft or article ${key.id}`);
}
