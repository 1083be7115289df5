CREATE TABLE push_tokens (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token text NOT NULL,
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  updated_at timestamptz(3) NOT NULL
);

-- A token can be longer than a B-tree entry.
CREATE UNIQUE INDEX push_tokens_token_index ON push_tokens (md5(token));
CREATE INDEX push_tokens_user_index ON push_tokens (user_id);
CREATE INDEX push_tokens_session_index ON push_tokens (session_id);

-- A user without a row has every alert enabled.
CREATE TABLE notification_preferences (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  is_unlock_alert_enabled boolean NOT NULL,
  is_job_alert_enabled boolean NOT NULL
);
