-- Interviews, blog posts and news articles are listed, searched and ranked together, so they share a table.
CREATE TABLE insights (
  item_type text NOT NULL CHECK (item_type IN ('interview', 'blog', 'news')),
  id text NOT NULL,
  topics text[] NOT NULL,
  category text,
  published_at timestamptz(3) NOT NULL,
  is_withdrawn boolean NOT NULL DEFAULT false,
  -- The fields that lists return, and those that only the detail endpoint adds (body, transcript).
  summary_fields json NOT NULL,
  detail_fields json NOT NULL,
  title_terms tsvector NOT NULL,
  all_terms tsvector NOT NULL,
  PRIMARY KEY (item_type, id)
);

CREATE INDEX insights_newest_index ON insights (published_at, item_type, id) INCLUDE (topics) WHERE NOT is_withdrawn;
CREATE INDEX insights_type_newest_index ON insights (item_type, published_at, id) WHERE NOT is_withdrawn;
CREATE INDEX insights_category_index ON insights (category, published_at) WHERE category IS NOT NULL AND NOT is_withdrawn;
CREATE INDEX insights_title_terms_index ON insights USING gin (title_terms) WITH (fastupdate = off);
CREATE INDEX insights_all_terms_index ON insights USING gin (all_terms) WITH (fastupdate = off);
