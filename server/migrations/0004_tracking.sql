CREATE TABLE fixes (
  participant_id uuid NOT NULL REFERENCES participants ON DELETE CASCADE,
  t timestamptz NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  seq integer NOT NULL,
  accuracy_m double precision NOT NULL,
  speed_mps double precision,
  battery double precision,
  PRIMARY KEY (participant_id, seq)
);

CREATE TABLE alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  version bigint NOT NULL DEFAULT nextval('row_versions'),
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  participant_id uuid NOT NULL REFERENCES participants ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('signal_lost', 'stopped', 'danger_zone', 'help')),
  status text NOT NULL DEFAULT 'open'
    CHECK (status IN ('open', 'dispatched', 'on_scene', 'resolved', 'false_alarm')),
  opened_at timestamptz NOT NULL,
  sounded_at timestamptz NOT NULL,
  is_sounding boolean NOT NULL,
  seen_at timestamptz,
  still_since timestamptz,
  reassurance jsonb,

  lat double precision,
  lon double precision,
  fix_at timestamptz,
  place_name text,
  place_distance_m double precision,
  course_m double precision,
  danger_zone jsonb,
  was_near_course boolean NOT NULL DEFAULT false,

  responder_id uuid REFERENCES responders ON DELETE SET NULL,
  staff_post_id uuid REFERENCES staff_posts ON DELETE SET NULL,
  assignee_name text,
  dispatched_at timestamptz,
  accept_due_at timestamptz,
  accepted_at timestamptz,
  arrived_at timestamptz,
  closed_at timestamptz,
  outcome text CHECK (outcome IN ('ok', 'treated', 'evacuated', 'withdrawn')),
  note text NOT NULL DEFAULT '',
  CHECK ((closed_at IS NOT NULL) = (status IN ('resolved', 'false_alarm')))
);
CREATE INDEX ON alerts (event_id);
CREATE INDEX ON alerts (participant_id);
CREATE INDEX ON alerts (accept_due_at) WHERE accept_due_at IS NOT NULL;
CREATE UNIQUE INDEX one_unclosed_alert_each ON alerts (participant_id) WHERE closed_at IS NULL;
CREATE UNIQUE INDEX one_assignment_each ON alerts (responder_id) WHERE closed_at IS NULL;
CREATE TRIGGER versioned BEFORE UPDATE ON alerts FOR EACH ROW EXECUTE FUNCTION take_next_version();

CREATE TABLE alert_steps (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  alert_id uuid NOT NULL REFERENCES alerts ON DELETE CASCADE,
  at timestamptz NOT NULL,
  type text NOT NULL,
  actor text,
  assignee_name text,
  detail text,
  note text NOT NULL DEFAULT ''
);
CREATE INDEX ON alert_steps (alert_id);
