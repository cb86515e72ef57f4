CREATE TABLE course_lines (
  event_id uuid PRIMARY KEY REFERENCES events ON DELETE CASCADE,
  -- [[lat, lon, elevation or null], ...]
  points json NOT NULL,
  length_m double precision NOT NULL
);

CREATE TABLE checkpoints (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  name text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('start', 'aid', 'finish')),
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  radius_m integer NOT NULL
);
CREATE INDEX ON checkpoints (event_id);
CREATE UNIQUE INDEX one_start_and_one_finish ON checkpoints (event_id, kind) WHERE kind <> 'aid';

CREATE TABLE staff_posts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  label text NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL
);
CREATE INDEX ON staff_posts (event_id);

CREATE TABLE danger_zones (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  label text NOT NULL,
  note text NOT NULL DEFAULT '',
  polygon json NOT NULL,
  -- { lat, lon, radiusM }, when the polygon was drawn as a circle.
  circle json
);
CREATE INDEX ON danger_zones (event_id);
