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

CREATE FUNCTION upsert_topic_set(item_topics text[]) RETURNS integer LANGUAGE plpgsql AS $$
DECLARE
  sorted_topics text[] := ARRAY(SELECT DISTINCT unnest(item_topics) ORDER BY 1);
  topic_set_id integer;
BEGIN
  -- Serialises writers of the ranking index: concurrent batches that add the same rows could deadlock.
  PERFORM pg_advisory_xact_lock(hashtext('ranking_index'));
  SELECT id INTO topic_set_id FROM topic_sets WHERE topics = sorted_topics;
  IF NOT FOUND THEN
    INSERT INTO topic_sets (topics) VALUES (sorted_topics) RETURNING id INTO topic_set_id;
  END IF;
  RETURN topic_set_id;
END $$;

CREATE FUNCTION get_job_scopes(kind text, location_keys text[]) RETURNS SETOF text LANGUAGE sql IMMUTABLE AS $$
  SELECT kind UNION SELECT kind || ':' || unnest(location_keys)
$$;

CREATE FUNCTION index_job_ranking() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  set_id integer;
BEGIN
  IF TG_OP <> 'INSERT' THEN
    set_id := upsert_topic_set(OLD.topics);
    DELETE FROM ranking_entries
    WHERE scope = ANY(ARRAY(SELECT * FROM get_job_scopes(OLD.kind, OLD.location_keys)))
      AND (topic_set_id, published_at, item_type, item_id) = (set_id, OLD.posted_at, 'job', OLD.id);
  END IF;
  IF TG_OP <> 'DELETE' AND NEW.listed_from < NEW.open_until THEN
    set_id := upsert_topic_set(NEW.topics);
    WITH entries AS (
      INSERT INTO ranking_entries (scope, topic_set_id, published_at, item_type, item_id, listed_from, listed_until)
      SELECT scope, set_id, NEW.posted_at, 'job', NEW.id, NEW.listed_from, NEW.open_until
      FROM get_job_scopes(NEW.kind, NEW.location_keys) AS scope
      RETURNING scope, topic_set_id
    )
    INSERT INTO ranking_groups SELECT * FROM entries ON CONFLICT DO NOTHING;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER index_job_ranking AFTER INSERT OR UPDATE OR DELETE ON jobs
FOR EACH ROW EXECUTE FUNCTION index_job_ranking();

CREATE FUNCTION index_insight_ranking() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  set_id integer;
BEGIN
  IF TG_OP <> 'INSERT' THEN
    set_id := upsert_topic_set(OLD.topics);
    DELETE FROM ranking_entries
    WHERE (scope, topic_set_id, published_at, item_type, item_id)
      = (OLD.item_type, set_id, OLD.published_at, OLD.item_type, OLD.id);
  END IF;
  IF TG_OP <> 'DELETE' AND NOT NEW.is_withdrawn THEN
    set_id := upsert_topic_set(NEW.topics);
    INSERT INTO ranking_entries (scope, topic_set_id, published_at, item_type, item_id, listed_from, listed_until)
    VALUES (NEW.item_type, set_id, NEW.published_at, NEW.item_type, NEW.id, '-infinity', 'infinity');
    INSERT INTO ranking_groups VALUES (NEW.item_type, set_id) ON CONFLICT DO NOTHING;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER index_insight_ranking AFTER INSERT OR UPDATE OR DELETE ON insights
FOR EACH ROW EXECUTE FUNCTION index_insight_ranking();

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
