-- Up Migration

CREATE DOMAIN topic_id AS text CHECK (VALUE IN (
  'science', 'technology', 'history', 'psychology', 'health', 'food',
  'economics', 'society', 'nature', 'language', 'philosophy', 'arts'
));

CREATE DOMAIN rule_id AS text CHECK (VALUE IN (
  'hate', 'harassment', 'privateDetails', 'threats', 'incitement',
  'sexual', 'dangerous', 'advertising', 'impersonation', 'offTopic'
));

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- NULL for the team account, which cannot sign in.
  email text UNIQUE,
  google_subject text UNIQUE,
  display_name text,
  bio text NOT NULL DEFAULT '',
  ui_language text NOT NULL DEFAULT 'en' CHECK (ui_language IN ('en', 'he')),
  topics text[] NOT NULL DEFAULT '{}',
  translations_on boolean NOT NULL DEFAULT false,
  role text NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'moderator')),
  -- Set while a moderator's removal of the person stands.
  suspension_rule_id rule_id,
  created_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3),
  is_hidden boolean NOT NULL GENERATED ALWAYS AS (
    display_name IS NULL OR suspension_rule_id IS NOT NULL OR deleted_at IS NOT NULL
  ) STORED
);
CREATE INDEX users_hidden ON users (id) WHERE is_hidden;

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash bytea NOT NULL,
  language text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_by_blocked ON blocks (blocked_id, blocker_id);

CREATE TABLE writer_follows (
  follower_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  writer_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (follower_id, writer_id),
  CHECK (follower_id <> writer_id)
);
CREATE INDEX writer_follows_by_writer ON writer_follows (writer_id, follower_id);

-- The column order is the one that rate-limiter-flexible inserts. Counters need no durability.
CREATE UNLOGGED TABLE rate_limits (
  key text PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
