CREATE TABLE course_lines (
  event_id uuid PRIMARY KEY REFERENCES events ON DELETE CASCADE,
  -- What the rules read: [[lat, lon, elevation or null], ...]
  points json NOT NULL,
  length_m double precision NOT NULL,
  -- What maps draw: fewer points, each followed by its metres from the start.
  drawing json NOT NULL DEFAULT '[]',
  waypoints json NOT NULL DEFAULT '[]',
  piece_index integer NOT NULL DEFAULT 0
);

-- The lines of a file that holds several. Choosing one copies it to course_lines.
CREATE TABLE course_pieces (
  event_id uuid NOT NULL REFERENCES course_lines ON DELETE CASCADE,
  index integer NOT NULL,
  name text NOT NULL,
  points json NOT NULL,
  length_m double precision NOT NULL,
  drawing json NOT NULL,
  -- Just enough [lat, lon] points to tell it from the others.
  outline json NOT NULL,
  PRIMARY KEY (event_id, index)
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
