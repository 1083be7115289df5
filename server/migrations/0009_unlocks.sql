CREATE TABLE unlocks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  company_id text NOT NULL REFERENCES companies,
  unlocked_at timestamptz(3) NOT NULL,
  is_seen boolean NOT NULL DEFAULT false,
  UNIQUE (user_id, company_id)
);
