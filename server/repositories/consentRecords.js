import { queryRows } from '../db/query.js';

export const insertConsentRecords = (db, records) =>
  db.query(
    `INSERT INTO consent_records (event_id, participant_id, bib, participant_name, at, type, method,
       recorded_by, wording_version, guardian)
     SELECT event_id, id, bib, name, at, type, method, "recordedBy", "wordingVersion", record.guardian
     FROM json_to_recordset($1) AS record ("participantId" uuid, at timestamptz, type text,
       method text, "recordedBy" text, "wordingVersion" text, guardian jsonb)
     JOIN participants ON id = "participantId"`,
    [JSON.stringify(records)],
  );

/** For participants whom no other transaction can see yet, and who therefore need no lock. */
export const setFirstGuardians = (db, guardians) =>
  db.query(
    `UPDATE participants SET guardian = first.guardian
     FROM json_to_recordset($1) AS first (id uuid, guardian jsonb) WHERE participants.id = first.id`,
    [JSON.stringify(guardians)],
  );

export const listRecordsOfParticipant = (db, participantId) =>
  queryRows(
    db,
    `SELECT id, at, type, method, recorded_by, wording_version, guardian
     FROM consent_records WHERE participant_id = $1 ORDER BY id DESC`,
    [participantId],
  );

export const listRecordsOfEvent = (db, eventId) =>
  queryRows(db, 'SELECT * FROM consent_records WHERE event_id = $1 ORDER BY id', [eventId]);

/** The guardian's last word on each removed participant, where that word was no. */
export const listRefusalsOfRemoved = (db, eventId) =>
  queryRows(
    db,
    `SELECT * FROM (
       SELECT DISTINCT ON (participant_id) * FROM consent_records
       WHERE event_id = $1 AND guardian IS NOT NULL ORDER BY participant_id, id DESC
     ) AS newest
     WHERE type <> 'given' AND NOT EXISTS (SELECT FROM participants WHERE id = participant_id)`,
    [eventId],
  );
