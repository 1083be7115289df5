CREATE TABLE video_cvs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Orders a user's uploads, which created_at cannot when instances' clocks differ.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  state text NOT NULL CHECK (state IN ('uploading', 'processing', 'ready', 'failed')),
  failure_reason text CHECK (failure_reason IN ('not_a_video', 'too_long', 'processing_error')),
  size_bytes integer NOT NULL,
  uploaded_bytes integer NOT NULL DEFAULT 0 CHECK (uploaded_bytes <= size_bytes),
  duration_sec integer NOT NULL,
  -- The files that hold the video: its acknowledged chunks in order, then the one remuxed file.
  storage_keys text[] NOT NULL DEFAULT '{}',
  processing_attempt_count integer NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL
);

CREATE INDEX video_cvs_user_index ON video_cvs (user_id, sequence_number);
CREATE UNIQUE INDEX video_cvs_ready_index ON video_cvs (user_id) WHERE state = 'ready';
CREATE INDEX video_cvs_unfinished_index ON video_cvs (state, updated_at) WHERE state <> 'ready';
