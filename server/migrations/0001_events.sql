-- Every change to a versioned row takes a higher number, so that clients and caches can tell
-- which of two copies is newer. A sequence never hands out again a number that was rolled back.
CREATE SEQUENCE row_versions;

CREATE FUNCTION take_next_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.version := nextval('row_versions');
  RETURN NEW;
END $$;

CREATE TABLE admins (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  password_hash text NOT NULL
);

CREATE TABLE events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  version bigint NOT NULL DEFAULT nextval('row_versions'),
  code text NOT NULL CONSTRAINT one_event_per_code UNIQUE,
  name text NOT NULL,
  sport text NOT NULL,
  start_at timestamptz NOT NULL,
  end_at timestamptz NOT NULL,
  time_zone text NOT NULL,
  stop_threshold_sec integer NOT NULL,
  laps integer NOT NULL DEFAULT 1,
  hq_phone text NOT NULL DEFAULT '',
  emergency_phone text NOT NULL DEFAULT '',
  age_of_majority integer NOT NULL,
  keep_positions_days integer NOT NULL,
  sms_template text,
  -- Set by the administrator or by the first fix. The status follows from this and the clock.
  is_armed boolean NOT NULL DEFAULT false,
  CONSTRAINT event_ends_after_start CHECK (end_at > start_at)
);
CREATE TRIGGER versioned BEFORE UPDATE ON events FOR EACH ROW EXECUTE FUNCTION take_next_version();

CREATE TABLE event_admins (
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  admin_id uuid NOT NULL REFERENCES admins ON DELETE CASCADE,
  PRIMARY KEY (event_id, admin_id)
);
