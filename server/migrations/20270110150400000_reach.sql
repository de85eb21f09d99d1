-- Up Migration

-- One narrow row per article, since feeds and read events update it often. It repeats the article
-- columns that the feed's indexes need.
CREATE TABLE article_reach (
  article_id uuid PRIMARY KEY REFERENCES articles ON DELETE CASCADE,
  topic_id text NOT NULL,
  language text NOT NULL,
  published_at timestamptz(3) NOT NULL,
  tier integer NOT NULL DEFAULT 0 CHECK (tier BETWEEN 0 AND 5),
  -- NULL for a starter article, which has no limit.
  audience_limit integer,
  audience_count integer NOT NULL DEFAULT 0 CHECK (audience_count <= audience_limit),
  has_capacity boolean NOT NULL
    GENERATED ALWAYS AS (audience_limit IS NULL OR audience_count < audience_limit) STORED,
  -- Distinct readers, without the author.
  seen_count integer NOT NULL DEFAULT 0,
  opened_count integer NOT NULL DEFAULT 0,
  finished_count integer NOT NULL DEFAULT 0,
  -- Readers who first opened the article in its current tier, and those of them who finished it.
  tier_opened_count integer NOT NULL DEFAULT 0,
  tier_finished_count integer NOT NULL DEFAULT 0
) WITH (fillfactor = 80);
CREATE INDEX article_reach_by_language ON article_reach (topic_id, language, published_at, article_id)
  WHERE has_capacity;
CREATE INDEX article_reach_by_topic ON article_reach (topic_id, published_at, article_id)
  WHERE has_capacity;
CREATE INDEX article_reach_unlimited ON article_reach (topic_id, published_at, article_id)
  WHERE audience_limit IS NULL;

CREATE FUNCTION sync_article_reach() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO article_reach (article_id, topic_id, language, published_at, audience_limit)
  VALUES (NEW.id, NEW.topic_id, NEW.language, NEW.published_at,
    CASE WHEN NOT NEW.is_starter THEN 50 END)
  ON CONFLICT (article_id) DO UPDATE SET topic_id = excluded.topic_id,
    language = excluded.language, published_at = excluded.published_at;
  RETURN NULL;
END $$;

CREATE TRIGGER articles_sync_reach
  AFTER INSERT OR UPDATE OF topic_id, language, published_at ON articles
  FOR EACH ROW EXECUTE FUNCTION sync_article_reach();

-- A guest's device. Its reader_id is server-made, so a client cannot pose as a member's reader.
CREATE TABLE devices (
  id uuid PRIMARY KEY,
  reader_id uuid NOT NULL DEFAULT gen_random_uuid()
);

-- The read events of one reader on one article, each kind at most once.
CREATE TABLE readings (
  -- users.id or devices.reader_id
  reader_id uuid NOT NULL,
  article_id uuid NOT NULL,
  topic_id text NOT NULL,
  -- Set when the reader is in the article's audience.
  reserved_at timestamptz(3),
  -- 'infinity' until seen, so that "not seen before a time" is one index range.
  seen_at timestamptz(3) NOT NULL DEFAULT 'infinity',
  opened_at timestamptz(3),
  opened_tier integer,
  finished_at timestamptz(3),
  PRIMARY KEY (reader_id, article_id)
);
CREATE INDEX readings_unfinished ON readings (reader_id, seen_at, article_id)
  WHERE finished_at IS NULL;
CREATE INDEX readings_finished ON readings (reader_id, finished_at) INCLUDE (topic_id)
  WHERE finished_at IS NOT NULL;
CREATE INDEX readings_unseen ON readings (reserved_at) WHERE seen_at = 'infinity';
