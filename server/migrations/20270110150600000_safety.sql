-- Up Migration

CREATE DOMAIN target_type AS text CHECK (VALUE IN ('article', 'insight', 'reply', 'user'));

-- In the three tables below, author_id is the user who wrote the target, or who is the target.
-- Deleting that user deletes the rows, and with them every snapshot of the user's text.
CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  target_type target_type NOT NULL,
  target_id uuid NOT NULL,
  rule_id rule_id NOT NULL,
  note text NOT NULL,
  snapshot_title text,
  snapshot_text text NOT NULL,
  status text NOT NULL CHECK (status IN ('open', 'resolved')),
  created_at timestamptz(3) NOT NULL
);
CREATE UNIQUE INDEX reports_open ON reports (target_id, target_type, reporter_id)
  WHERE status = 'open';
CREATE INDEX reports_by_reporter ON reports (reporter_id);
CREATE INDEX reports_by_author ON reports (author_id);

CREATE TABLE appeals (
  target_type target_type NOT NULL,
  target_id uuid NOT NULL,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  text text NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'upheld', 'reversed')),
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (target_id, target_type)
);
CREATE INDEX appeals_open ON appeals (created_at) WHERE status = 'open';
CREATE INDEX appeals_by_author ON appeals (author_id);

CREATE TABLE decisions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  moderator_id uuid REFERENCES users ON DELETE SET NULL,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  target_type target_type NOT NULL,
  target_id uuid NOT NULL,
  revision integer NOT NULL,
  -- `approved` lifts a flag; `dismissed` closes the reports on an item that was not flagged.
  outcome text NOT NULL
    CHECK (outcome IN ('approved', 'dismissed', 'removed', 'upheld', 'reversed')),
  rule_id rule_id,
  snapshot_title text,
  snapshot_text text,
  created_at timestamptz(3) NOT NULL,
  CHECK ((outcome IN ('approved', 'dismissed')) = (rule_id IS NULL))
);
CREATE INDEX decisions_by_target ON decisions (target_id, created_at);
CREATE INDEX decisions_by_author ON decisions (author_id, created_at, id);
CREATE INDEX decisions_by_moderator ON decisions (moderator_id);

ALTER TABLE users
  ADD COLUMN profile_revision integer NOT NULL DEFAULT 1,
  ADD COLUMN notifications_read_at timestamptz(3) NOT NULL DEFAULT '-infinity';

CREATE FUNCTION increment_profile_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.profile_revision := OLD.profile_revision + 1;
  RETURN NEW;
END $$;

CREATE TRIGGER users_profile_change BEFORE UPDATE OF display_name, bio ON users FOR EACH ROW
  WHEN ((OLD.display_name, OLD.bio) IS DISTINCT FROM (NEW.display_name, NEW.bio))
  EXECUTE FUNCTION increment_profile_revision();

-- Everything that can be reported or removed, in one shape. `title` is an article's title or a
-- person's name. A removed person has the name and bio that the removal cleared.
CREATE VIEW moderation_targets AS
SELECT 'article'::text AS target_type, id AS target_id, author_id, id AS article_id,
  NULL::uuid AS parent_insight_id, revision,
  CASE status WHEN 'published' THEN 'visible' ELSE status END AS status,
  title, concat_ws(E'\n\n', teaser, (
    SELECT string_agg(concat_ws(E'\n\n', section->>'text', section->'photo'->>'caption'), E'\n\n')
    FROM jsonb_array_elements(sections) section
  ), takeaway) AS text,
  suspected_rule_id, matched_text, removal_rule_id
FROM articles
UNION ALL
SELECT 'insight', id,
  -- Deleting an account detaches its insights, and their open reports must still be decided.
  coalesce(user_id, (
    SELECT author_id FROM reports WHERE target_id = insights.id AND status = 'open' LIMIT 1
  )),
  article_id, NULL, revision,
  CASE status WHEN 'posted' THEN 'visible' WHEN 'withdrawn' THEN 'deleted' ELSE status END,
  NULL, text, suspected_rule_id, matched_text, removal_rule_id
FROM insights
UNION ALL
SELECT 'reply', id, user_id, article_id, insight_id, 1,
  CASE status WHEN 'posted' THEN 'visible' ELSE status END,
  NULL, text, suspected_rule_id, matched_text, removal_rule_id
FROM replies
UNION ALL
SELECT 'user', u.id, u.id, NULL, NULL, u.profile_revision,
  CASE WHEN u.suspension_rule_id IS NOT NULL THEN 'removed'
    WHEN u.deleted_at IS NOT NULL THEN 'deleted' ELSE 'visible' END,
  coalesce(removal.snapshot_title, u.display_name), coalesce(removal.snapshot_text, u.bio),
  NULL::rule_id, NULL, u.suspension_rule_id
FROM users u LEFT JOIN LATERAL (
  SELECT snapshot_title, snapshot_text FROM decisions
  WHERE target_id = u.id AND target_type = 'user' AND outcome = 'removed'
    AND u.suspension_rule_id IS NOT NULL AND u.deleted_at IS NULL
  ORDER BY created_at DESC LIMIT 1
) removal ON true;

-- The author of the insight that a posted reply is under. The copy lets a page of reply
-- notifications be one index scan, however many insights its reader has written.
ALTER TABLE replies ADD COLUMN recipient_id uuid;

CREATE FUNCTION set_reply_recipient() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.recipient_id := (SELECT user_id FROM insights WHERE id = NEW.insight_id);
  RETURN NEW;
END $$;

CREATE TRIGGER replies_posted BEFORE INSERT OR UPDATE OF status ON replies FOR EACH ROW
  WHEN (NEW.status = 'posted') EXECUTE FUNCTION set_reply_recipient();

-- Partial, so that storing a pending reply writes to neither.
CREATE INDEX replies_posted_by_recipient ON replies (recipient_id, posted_at, id)
  WHERE status = 'posted';
CREATE INDEX replies_posted_by_article ON replies (article_id, posted_at) WHERE status = 'posted';
CREATE INDEX insights_posted_by_article ON insights (article_id, posted_at) WHERE status = 'posted';
