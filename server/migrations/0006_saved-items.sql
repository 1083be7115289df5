CREATE TABLE favourites (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  job_id text NOT NULL REFERENCES jobs (id),
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, job_id)
);

CREATE TABLE saved_insights (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  item_type text NOT NULL,
  item_id text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, item_type, item_id),
  FOREIGN KEY (item_type, item_id) REFERENCES insights
);

CREATE TABLE applications (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  job_id text NOT NULL REFERENCES jobs (id),
  stage text NOT NULL CHECK (stage IN ('applied', 'interviewing', 'offer', 'rejected')),
  note text NOT NULL,
  -- [{ stage, changedAt }], oldest first.
  stage_changes jsonb NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, job_id)
);

CREATE TABLE hidden_companies (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  company_id text NOT NULL REFERENCES companies,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, company_id)
);

CREATE TABLE job_reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  job_id text NOT NULL REFERENCES jobs (id),
  reason text NOT NULL CHECK (reason IN ('closed', 'scam', 'not_entry_level')),
  created_at timestamptz(3) NOT NULL,
  UNIQUE (user_id, job_id)
);

CREATE INDEX job_reports_newest_index ON job_reports (created_at, id);
