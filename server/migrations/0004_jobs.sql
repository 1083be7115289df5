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
  -- When the job was first published to this server, or last reopened.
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

-- One row per job that is not withdrawn. src/jobs/search/lexemes.ts defines the lexemes.
CREATE TABLE job_search_documents (
  job_id text PRIMARY KEY REFERENCES jobs,
  posted_at timestamptz(3) NOT NULL,
  arrived_at timestamptz(3) NOT NULL,
  lexemes tsvector NOT NULL
  -- Searches read `lexemes` from many rows, so it stays inline and uncompressed where it fits.
) WITH (toast_tuple_target = 8160);

CREATE INDEX job_search_documents_newest_index ON job_search_documents (posted_at, job_id);
CREATE INDEX job_search_documents_arrived_at_index ON job_search_documents (arrived_at);
CREATE INDEX job_search_documents_lexemes_index ON job_search_documents USING gin (lexemes);

-- Every word that has been indexed, for prefix completion and spelling correction.
CREATE TABLE job_search_words (
  word text COLLATE "C" PRIMARY KEY,
  is_in_headline boolean NOT NULL,
  -- The number of job versions that contained the word. It only ranks corrections, so it never decreases.
  frequency bigint NOT NULL
) WITH (fillfactor = 50);

-- For levenshtein_less_equal. The extension is trusted, so it needs no superuser.
CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;
