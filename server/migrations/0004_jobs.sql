CREATE TABLE companies (
  id text PRIMARY KEY,
  name text NOT NULL,
  logo_url text,
  cover_image_url text,
  description text
);

CREATE TABLE jobs (
  id text PRIMARY KEY,
  company_id text NOT NULL REFERENCES companies,
  posted_at timestamptz(3) NOT NULL,
  -- When the job was first published to this server.
  arrived_at timestamptz(3) NOT NULL,
  deadline date,
  closes_at timestamptz(3),
  -- True when the back office published the job with status "closed".
  is_withdrawn boolean NOT NULL,
  open_until timestamptz(3) NOT NULL
    GENERATED ALWAYS AS (CASE WHEN is_withdrawn THEN '-infinity' ELSE coalesce(closes_at, 'infinity') END) STORED,
  -- A hash of company, normalised title and normalised location.
  duplicate_key uuid NOT NULL,
  -- The latest open_until among newer duplicates: the job is listed once all of them have closed.
  listed_from timestamptz(3) NOT NULL DEFAULT '-infinity',
  kind text NOT NULL CHECK (kind IN ('job', 'internship')),
  topics text[] NOT NULL,
  location_keys text[] NOT NULL,
  title text NOT NULL,
  company_name text NOT NULL,
  location text NOT NULL,
  country text,
  work_mode text CHECK (work_mode IN ('on_site', 'hybrid', 'remote')),
  visa_sponsorship boolean,
  salary jsonb,
  apply_url text NOT NULL,
  description text NOT NULL
);

CREATE INDEX jobs_duplicate_key_index ON jobs (duplicate_key);
