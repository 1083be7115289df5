CREATE TABLE companies (
  id text PRIMARY KEY,
  name text NOT NULL,
  logo_url text,
  cover_image_url text,
  description text
);

CREATE TABLE jobs (
  id text PRIMARY KEY,
  company_id text NOT NULL REFERENCES companies
);
