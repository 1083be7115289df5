CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Trimmed and in lower case.
  email text UNIQUE,
  email_confirmed_at timestamptz,
  password_hash text,
  password_changed_at timestamptz(3),
  -- The account's ID on the web site; NULL until an import links the account.
  auth_subject text UNIQUE,
  created_at timestamptz NOT NULL,
  -- Set, with the credentials cleared, from the deletion request until a task removes the row.
  deleted_at timestamptz,
  CHECK (num_nonnulls(email, password_hash, password_changed_at) = CASE WHEN deleted_at IS NULL THEN 3 ELSE 0 END)
);

-- Prevents an import from restoring a deleted account.
CREATE TABLE deleted_auth_subjects (
  auth_subject_hash bytea PRIMARY KEY
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  last_used_refresh_token_hash bytea,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_index ON sessions (user_id);

CREATE TABLE access_tokens (
  token_hash bytea PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX access_tokens_session_id_index ON access_tokens (session_id);

-- Used tokens remain until their session ends, so that their reuse is detected.
CREATE TABLE refresh_tokens (
  token_hash bytea PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  -- The token that was exchanged for this one; NULL for a session's first token.
  parent_token_hash bytea
);
CREATE INDEX refresh_tokens_session_id_index ON refresh_tokens (session_id);

CREATE TABLE authorization_codes (
  code_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Identifies the password that was verified; the code is void once the user's value differs.
  password_changed_at timestamptz(3) NOT NULL,
  redirect_uri text NOT NULL,
  code_challenge text NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX authorization_codes_user_id_index ON authorization_codes (user_id);

CREATE TABLE email_tokens (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  purpose text NOT NULL CHECK (purpose IN ('confirm_email', 'reset_password')),
  expires_at timestamptz NOT NULL
);
CREATE INDEX email_tokens_user_id_index ON email_tokens (user_id);

-- rate-limiter-flexible defines these columns and their order. `expire` is in epoch milliseconds.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
