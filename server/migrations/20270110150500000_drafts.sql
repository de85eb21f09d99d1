-- Up Migration

-- A draft has the id of the article that it becomes or edits.
CREATE TABLE drafts (
  id uuid PRIMARY KEY,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  revision integer NOT NULL,
  -- { topicId, language, title, teaser, sections: [{ text, photoId?, caption? }], takeaway }.
  -- NULL while an article has no unpublished changes; the row stays so that no revision repeats.
  content jsonb,
  updated_at timestamptz(3) NOT NULL
);
CREATE INDEX drafts_by_author ON drafts (author_id) WHERE content IS NOT NULL;

CREATE INDEX photos_unpublished ON photos (created_at) WHERE article_id IS NULL;
