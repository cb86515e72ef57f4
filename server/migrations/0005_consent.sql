-- A record names its participant in its own columns, so it outlives their place on the roster.
CREATE TABLE consent_records (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  participant_id uuid NOT NULL,
  bib text NOT NULL,
  participant_name text NOT NULL,
  at timestamptz NOT NULL,
  type text NOT NULL,
  method text NOT NULL,
  recorded_by text,
  wording_version text,
  -- For a guardian's decision: their name, phone, relationship, basis and bib.
  guardian jsonb,
  CHECK ((guardian IS NOT NULL) = (type IN ('given', 'refused', 'withdrawn')))
);
CREATE INDEX ON consent_records (event_id);
CREATE INDEX ON consent_records (participant_id);

CREATE FUNCTION refuse_rewriting_consent() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'DELETE' AND NOT EXISTS (SELECT FROM events WHERE id = OLD.event_id) THEN
    RETURN OLD;
  END IF;
  RAISE EXCEPTION 'Consent records are only ever added to, and go with their event';
END $$;
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON consent_records
  FOR EACH ROW EXECUTE FUNCTION refuse_rewriting_consent();
CREATE TRIGGER never_emptied BEFORE TRUNCATE ON consent_records
  EXECUTE FUNCTION refuse_rewriting_consent();

-- A link works until its event ends. A closed one is kept, so that its page can say what happened.
CREATE TABLE guardian_links (
  token_hash text PRIMARY KEY,
  participant_id uuid NOT NULL REFERENCES participants ON DELETE CASCADE,
  is_closed boolean NOT NULL DEFAULT false
);
CREATE INDEX ON guardian_links (participant_id);

-- A request to delete positions that waits for an alert to close.
ALTER TABLE participants ADD COLUMN is_deletion_asked boolean NOT NULL DEFAULT false;

-- Set once a consent has ended, so that a later one never lets in what a phone recorded before it.
ALTER TABLE participants ADD COLUMN earliest_fix_at timestamptz;
