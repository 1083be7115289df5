CREATE TABLE topics (
  id text PRIMARY KEY,
  name text NOT NULL,
  sort_order bigint GENERATED ALWAYS AS IDENTITY
);

INSERT INTO topics (id, name) VALUES
  ('software-engineering', 'Software engineering'),
  ('data-ai', 'Data & AI'),
  ('finance', 'Finance'),
  ('consulting', 'Consulting'),
  ('marketing', 'Marketing'),
  ('sales', 'Sales'),
  ('product-management', 'Product management'),
  ('design', 'Design'),
  ('engineering', 'Engineering'),
  ('accounting', 'Accounting'),
  ('law', 'Law'),
  ('human-resources', 'Human resources'),
  ('operations', 'Operations'),
  ('healthcare', 'Healthcare'),
  ('science', 'Science'),
  ('sustainability', 'Sustainability'),
  ('media', 'Media'),
  ('public-sector', 'Public sector'),
  ('education', 'Education'),
  ('entrepreneurship', 'Entrepreneurship');
