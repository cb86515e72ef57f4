-- Each upload rewrites its participant's row, so pages keep room for the new copy.
CREATE TABLE participants (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  version bigint NOT NULL DEFAULT nextval('row_versions'),
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  bib text NOT NULL,
  bib_key text NOT NULL,
  name text NOT NULL,
  "group" text NOT NULL DEFAULT '',
  phone text NOT NULL DEFAULT '',
  is_minor boolean NOT NULL,

  -- The newest guardian record, as the API shows it.
  guardian jsonb,
  guardian_consent boolean NOT NULL
    GENERATED ALWAYS AS (coalesce(guardian ->> 'decision' = 'given', false)) STORED,
  guardian_asked_at timestamptz,
  consent_at timestamptz,
  declined_at timestamptz,
  has_ever_consented boolean NOT NULL DEFAULT false,

  device_id text,
  signed_in_at timestamptz,
  phone_changed_at timestamptz,
  is_bib_locked boolean NOT NULL DEFAULT false,
  phone_problems text[] NOT NULL DEFAULT '{}',
  battery double precision,
  last_contact_at timestamptz,
  next_seq integer NOT NULL DEFAULT 1,
  dropped_fixes integer NOT NULL DEFAULT 0,
  last_help_request_id text,

  state text NOT NULL DEFAULT 'registered',
  -- The rules' memory (null until they first run), and when they must next look at it.
  watch json,
  due_at timestamptz,
  -- The event has changed since the rules last looked.
  is_stale boolean NOT NULL DEFAULT false,

  is_non_starter boolean NOT NULL DEFAULT false,
  accounted_for jsonb,
  positions_deleted_at timestamptz,

  CONSTRAINT one_participant_per_bib UNIQUE (event_id, bib_key),
  CONSTRAINT minor_consents_after_guardian
    CHECK (consent_at IS NULL OR NOT is_minor OR guardian_consent)
) WITH (fillfactor = 50);
CREATE INDEX ON participants (due_at) WHERE due_at IS NOT NULL;
CREATE INDEX ON participants (event_id) WHERE is_stale;
CREATE TRIGGER versioned BEFORE UPDATE ON participants
  FOR EACH ROW EXECUTE FUNCTION take_next_version();

CREATE TABLE responders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  version bigint NOT NULL DEFAULT nextval('row_versions'),
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  staff_code text NOT NULL,
  name text NOT NULL,
  role text NOT NULL CHECK (role IN ('staff', 'medic')),
  phone text NOT NULL DEFAULT '',
  available boolean NOT NULL DEFAULT false,
  lat double precision,
  lon double precision,
  last_fix_at timestamptz,
  UNIQUE (event_id, staff_code),
  CONSTRAINT located_only_on_duty CHECK (available OR lat IS NULL)
);
CREATE TRIGGER versioned BEFORE UPDATE ON responders
  FOR EACH ROW EXECUTE FUNCTION take_next_version();

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  role text NOT NULL CHECK (role IN ('admin', 'participant', 'responder')),
  admin_id uuid REFERENCES admins ON DELETE CASCADE,
  participant_id uuid REFERENCES participants ON DELETE CASCADE,
  responder_id uuid REFERENCES responders ON DELETE CASCADE,
  event_id uuid REFERENCES events ON DELETE CASCADE,
  expires_at timestamptz NOT NULL,
  -- An ended session is kept, so that its phone can be told why.
  end_reason text,
  CHECK (num_nonnulls(admin_id, participant_id, responder_id) = 1)
);
CREATE INDEX ON sessions (admin_id);
CREATE INDEX ON sessions (participant_id);
CREATE INDEX ON sessions (responder_id);
