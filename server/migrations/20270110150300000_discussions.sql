-- Up Migration

-- Orders insights and replies by arrival. Their ids are client-made and carry no order.
CREATE SEQUENCE post_sequence;

-- A withdrawn insight keeps its row with the text erased, so that replies under it stay and a
-- repeated request cannot revive it.
CREATE TABLE insights (
  id uuid PRIMARY KEY,
  sequence_number bigint NOT NULL DEFAULT nextval('post_sequence'),
  user_id uuid REFERENCES users ON DELETE SET NULL,
  article_id uuid NOT NULL REFERENCES articles,
  -- The article's topic when the insight was written; the journal keeps it.
  topic_id topic_id NOT NULL,
  local_date date NOT NULL,
  text text,
  status text NOT NULL CHECK (status IN ('pending', 'posted', 'flagged', 'removed', 'withdrawn')),
  revision integer NOT NULL DEFAULT 1,
  suspected_rule_id rule_id,
  matched_text text,
  flagged_at timestamptz(3),
  removal_rule_id rule_id,
  -- True when the insight was flagged or removed at the time of its withdrawal.
  was_rejected boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  -- The first time that the insight was posted.
  posted_at timestamptz(3),
  CHECK ((status = 'withdrawn') = (text IS NULL)),
  CHECK (user_id IS NOT NULL OR status = 'withdrawn'),
  CHECK ((status = 'removed') = (removal_rule_id IS NOT NULL))
);
CREATE UNIQUE INDEX insights_one_per_user ON insights (user_id, article_id)
  WHERE status <> 'withdrawn';
CREATE INDEX insights_by_user ON insights (user_id, article_id);
CREATE INDEX insights_by_article ON insights (article_id, sequence_number)
  INCLUDE (status, user_id);
CREATE INDEX insights_pending ON insights (created_at) WHERE status = 'pending';
CREATE INDEX insights_flagged ON insights (flagged_at) WHERE status = 'flagged';

CREATE TABLE replies (
  id uuid PRIMARY KEY,
  sequence_number bigint NOT NULL DEFAULT nextval('post_sequence'),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  article_id uuid NOT NULL,
  -- The insight that the reply is under.
  insight_id uuid NOT NULL REFERENCES insights,
  -- The reply author's own insight, which gave access to the discussion.
  author_insight_id uuid NOT NULL REFERENCES insights,
  text text,
  status text NOT NULL CHECK (status IN ('pending', 'posted', 'flagged', 'removed', 'deleted')),
  suspected_rule_id rule_id,
  matched_text text,
  flagged_at timestamptz(3),
  removal_rule_id rule_id,
  created_at timestamptz(3) NOT NULL,
  -- The first time that the reply was posted.
  posted_at timestamptz(3),
  CHECK ((status = 'deleted') = (text IS NULL)),
  CHECK ((status = 'removed') = (removal_rule_id IS NOT NULL))
);
CREATE INDEX replies_by_insight ON replies (insight_id, sequence_number);
CREATE INDEX replies_by_user ON replies (user_id);
CREATE INDEX replies_pending ON replies (created_at) WHERE status = 'pending';
CREATE INDEX replies_flagged ON replies (flagged_at) WHERE status = 'flagged';

CREATE TABLE discussion_follows (
  follower_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  article_id uuid NOT NULL REFERENCES articles,
  created_at timestamptz(3) NOT NULL,
  last_opened_at timestamptz(3) NOT NULL,
  PRIMARY KEY (follower_id, article_id)
);

-- Announces every status change at commit to all server processes; see src/realtime.
CREATE FUNCTION notify_status_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('status_changes', json_build_object(
    'itemType', TG_ARGV[0],
    'id', NEW.id,
    'discussionId', NEW.article_id,
    -- An event about a hidden author reaches nobody, so the erased posts of a deleted account are
    -- announced without one.
    'authorId', CASE WHEN NEW.text IS NOT NULL THEN NEW.user_id
      ELSE (SELECT id FROM users WHERE id = NEW.user_id AND deleted_at IS NULL) END,
    'wasEverPosted', NEW.posted_at IS NOT NULL
  )::text);
  RETURN NULL;
END $$;

CREATE TRIGGER insights_status_change AFTER UPDATE OF status ON insights FOR EACH ROW
  WHEN (OLD.status <> NEW.status) EXECUTE FUNCTION notify_status_change('insight');
CREATE TRIGGER replies_status_change AFTER UPDATE OF status ON replies FOR EACH ROW
  WHEN (OLD.status <> NEW.status) EXECUTE FUNCTION notify_status_change('reply');
