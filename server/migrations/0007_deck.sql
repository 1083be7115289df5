-- The ranking index. Triggers derive its three tables from jobs and insights.

-- Each distinct, sorted combination of topics that an item has had.
CREATE TABLE topic_sets (
  id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  topics text[] NOT NULL,
  -- A hash index, because 20 topic IDs can exceed the size limit of a B-tree key.
  EXCLUDE USING hash (topics WITH =)
);

-- A scope is an insight type ('blog'), a job kind ('internship'), or a job kind and a location key. The items
-- of one scope and topic set form a group: for any user, their scores differ only by age.
CREATE TABLE ranking_groups (
  scope text COLLATE "C" NOT NULL,
  topic_set_id integer NOT NULL,
  PRIMARY KEY (scope, topic_set_id)
);

CREATE TABLE ranking_entries (
  published_at timestamptz(3) NOT NULL,
  listed_from timestamptz(3) NOT NULL,
  listed_until timestamptz(3) NOT NULL,
  topic_set_id integer NOT NULL,
  scope text COLLATE "C" NOT NULL,
  item_type text COLLATE "C" NOT NULL,
  item_id text COLLATE "C" NOT NULL,
  PRIMARY KEY (scope, topic_set_id, published_at, item_type, item_id) INCLUDE (listed_from, listed_until)
  -- The newest entries are read most, and an index-only scan skips the table only for vacuumed pages.
) WITH (autovacuum_vacuum_insert_scale_factor = 0.01);

CREATE TYPE ranked_item AS (
  item_type text,
  item_id text,
  scopes text[],
  topics text[],
  published_at timestamptz,
  listed_from timestamptz,
  listed_until timestamptz
);

-- These two return a one-row set, because PostgreSQL inlines no scalar function that has a subquery.
CREATE FUNCTION build_ranked_job(job jobs) RETURNS SETOF ranked_item LANGUAGE sql IMMUTABLE AS $$
  SELECT 'job', job.id, job.kind || ARRAY(SELECT job.kind || ':' || unnest(job.location_keys)),
    ARRAY(SELECT unnest(job.topics) ORDER BY 1), job.posted_at, job.listed_from, job.open_until
  WHERE job.listed_from < job.open_until
$$;

CREATE FUNCTION build_ranked_insight(insight insights) RETURNS SETOF ranked_item LANGUAGE sql IMMUTABLE AS $$
  SELECT insight.item_type, insight.id, ARRAY[insight.item_type],
    ARRAY(SELECT unnest(insight.topics) ORDER BY 1), insight.published_at,
    '-infinity'::timestamptz, 'infinity'::timestamptz
  WHERE NOT insight.is_withdrawn
$$;

CREATE FUNCTION delete_ranking_entries(items ranked_item[]) RETURNS void LANGUAGE sql AS $$
  DELETE FROM ranking_entries AS entry
  USING unnest(items) AS item JOIN topic_sets USING (topics)
  WHERE entry.scope = ANY(item.scopes)
    AND (entry.topic_set_id, entry.published_at, entry.item_id) = (topic_sets.id, item.published_at, item.item_id)
$$;

CREATE FUNCTION insert_ranking_entries(items ranked_item[]) RETURNS void LANGUAGE sql AS $$
  -- Without this lock, a job batch and an insight batch that add the same topic sets could deadlock.
  SELECT pg_advisory_xact_lock(hashtext('ranking_index'));

  INSERT INTO topic_sets (topics) SELECT topics FROM unnest(items) EXCEPT SELECT topics FROM topic_sets;

  WITH entries AS (
    INSERT INTO ranking_entries (scope, topic_set_id, published_at, item_type, item_id, listed_from, listed_until)
    SELECT unnest(scopes), topic_sets.id, published_at, item_type, item_id, listed_from, listed_until
    FROM unnest(items) JOIN topic_sets USING (topics)
    RETURNING scope, topic_set_id
  )
  INSERT INTO ranking_groups SELECT DISTINCT scope, topic_set_id FROM entries ON CONFLICT DO NOTHING;
$$;

CREATE FUNCTION index_jobs() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'UPDATE' THEN
    PERFORM delete_ranking_entries(ARRAY(SELECT item FROM old_rows, build_ranked_job(old_rows) AS item));
  END IF;
  PERFORM insert_ranking_entries(ARRAY(SELECT item FROM new_rows, build_ranked_job(new_rows) AS item));
  RETURN NULL;
END $$;

CREATE FUNCTION index_insights() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'UPDATE' THEN
    PERFORM delete_ranking_entries(ARRAY(SELECT item FROM old_rows, build_ranked_insight(old_rows) AS item));
  END IF;
  PERFORM insert_ranking_entries(ARRAY(SELECT item FROM new_rows, build_ranked_insight(new_rows) AS item));
  RETURN NULL;
END $$;

-- Jobs and insights are never deleted.
CREATE TRIGGER index_inserted_jobs AFTER INSERT ON jobs
REFERENCING NEW TABLE AS new_rows EXECUTE FUNCTION index_jobs();
CREATE TRIGGER index_updated_jobs AFTER UPDATE ON jobs
REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows EXECUTE FUNCTION index_jobs();
CREATE TRIGGER index_inserted_insights AFTER INSERT ON insights
REFERENCING NEW TABLE AS new_rows EXECUTE FUNCTION index_insights();
CREATE TRIGGER index_updated_insights AFTER UPDATE ON insights
REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows EXECUTE FUNCTION index_insights();

CREATE TABLE decks (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- In the user's time zone.
  date date NOT NULL,
  -- When the app first requested the deck; NULL for a deck that only the midnight task has touched.
  requested_at timestamptz(3),
  PRIMARY KEY (user_id, date)
);

CREATE INDEX decks_date_index ON decks (date);

CREATE TABLE deck_cards (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  date date NOT NULL,
  item_type text NOT NULL CHECK (item_type IN ('job', 'interview', 'blog', 'news')),
  item_id text NOT NULL,
  -- NULL once the card has left the deck. The row stays, because an offline device can still send its state.
  position smallint CHECK (position BETWEEN 0 AND 19),
  state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'saved', 'dismissed', 'opened')),
  -- True when the swipe created the favourite or saved insight, which undo then deletes.
  has_created_save boolean NOT NULL DEFAULT false,
  reason text NOT NULL,
  UNIQUE (user_id, date, item_type, item_id),
  FOREIGN KEY (user_id, date) REFERENCES decks ON DELETE CASCADE
);

-- The items whose cards a user has opened or swiped. These rows outlive the cards.
CREATE TABLE seen_items (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  item_type text NOT NULL,
  item_id text NOT NULL,
  dismissed_at timestamptz(3),
  -- The job's duplicate_key when its card last changed state.
  duplicate_key uuid CHECK ((duplicate_key IS NOT NULL) = (item_type = 'job')),
  PRIMARY KEY (user_id, item_type, item_id)
);
