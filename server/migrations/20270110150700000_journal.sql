-- Up Migration

-- Serves a journal page, and its months' topic counts without reading the table.
CREATE INDEX insights_journal ON insights (user_id, local_date, sequence_number)
  INCLUDE (topic_id) WHERE status <> 'withdrawn';

-- The older insight at the top of a member's journal on one of their local days.
CREATE TABLE resurfacings (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  local_date date NOT NULL,
  insight_id uuid NOT NULL REFERENCES insights ON DELETE CASCADE,
  is_dismissed boolean NOT NULL DEFAULT false,
  PRIMARY KEY (user_id, local_date)
);
CREATE INDEX resurfacings_by_insight ON resurfacings (insight_id);
