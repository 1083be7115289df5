CREATE TABLE job_alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  search jsonb NOT NULL,
  -- A hash that is equal for searches that differ only in case, accents and spacing.
  search_key text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  -- Jobs that arrived after seen_at count as new in the app.
  seen_at timestamptz(3) NOT NULL,
  -- The daily task has covered the jobs that arrived until checked_at, for the local date checked_date.
  checked_at timestamptz(3) NOT NULL,
  checked_date date NOT NULL,
  UNIQUE (user_id, search_key)
);
