CREATE TABLE profiles (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  display_name text NOT NULL,
  study_level text NOT NULL CHECK (study_level IN ('undergraduate', 'graduate', 'mba')),
  university text,
  graduation_year integer NOT NULL,
  seeking_status text NOT NULL CHECK (seeking_status IN ('not_looking', 'open', 'active', 'interning')),
  topics text[] NOT NULL,
  location_label text NOT NULL,
  location_lat double precision,
  location_lng double precision,
  time_zone text NOT NULL,
  is_visible_to_recruiters boolean NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  CHECK ((location_lat IS NULL) = (location_lng IS NULL))
);

CREATE INDEX profiles_time_zone_index ON profiles (time_zone);
