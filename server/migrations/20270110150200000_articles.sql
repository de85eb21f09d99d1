-- Up Migration

-- A deleted article keeps its row with the text erased, because journal entries refer to it.
CREATE TABLE articles (
  id uuid PRIMARY KEY,
  short_code text NOT NULL UNIQUE,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  topic_id topic_id NOT NULL,
  language text NOT NULL,
  title text NOT NULL,
  teaser text NOT NULL,
  -- [{ text, photo: { id, width, height, caption } | null }]
  sections jsonb NOT NULL,
  takeaway text NOT NULL,
  word_count integer NOT NULL,
  status text NOT NULL DEFAULT 'published'
    CHECK (status IN ('published', 'flagged', 'removed', 'deleted')),
  revision integer NOT NULL DEFAULT 1,
  is_starter boolean NOT NULL DEFAULT false,
  suspected_rule_id rule_id,
  matched_text text,
  flagged_at timestamptz(3),
  removal_rule_id rule_id,
  published_at timestamptz(3) NOT NULL,
  CHECK (author_id IS NOT NULL OR status = 'deleted'),
  CHECK ((status = 'removed') = (removal_rule_id IS NOT NULL))
);
CREATE INDEX articles_by_author ON articles (author_id, published_at, id);
CREATE INDEX articles_flagged ON articles (flagged_at) WHERE status = 'flagged';

CREATE TABLE translations (
  article_id uuid NOT NULL REFERENCES articles ON DELETE CASCADE,
  language text NOT NULL,
  title text NOT NULL,
  teaser text NOT NULL,
  sections jsonb NOT NULL,
  takeaway text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (article_id, language)
);

CREATE TABLE photos (
  id uuid PRIMARY KEY,
  owner_id uuid REFERENCES users ON DELETE SET NULL,
  -- Set when an article that contains the photo is published.
  article_id uuid REFERENCES articles ON DELETE SET NULL,
  object_key text NOT NULL UNIQUE,
  width integer NOT NULL,
  height integer NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX photos_by_owner ON photos (owner_id);
CREATE INDEX photos_by_article ON photos (article_id);
