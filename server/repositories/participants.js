import { queryRow, queryRows, updateRow } from '../db/query.js';

export const listParticipants = (db, eventId) =>
  queryRows(
    db,
    'SELECT * FROM participants WHERE event_id = $1 ORDER BY length(bib_key), bib_key',
    [eventId],
  );

export const findParticipantByBib = (db, eventCode, bibKey) =>
  queryRow(
    db,
    `SELECT * FROM participants
     WHERE event_id = (SELECT id FROM events WHERE code = $1) AND bib_key = $2`,
    [eventCode, bibKey],
  );

/** A participant with their event's version, and as `alert` the gist of their unclosed alert. */
export const findParticipant = (db, id) =>
  queryRow(
    db,
    `SELECT participants.*, events.version AS event_version,
       (SELECT json_build_object(
          'id', id, 'kind', kind, 'status', status, 'isReassured', reassurance IS NOT NULL,
          'seenAt', seen_at, 'acceptedAt', accepted_at, 'arrivedAt', arrived_at,
          'assigneeName', assignee_name)
        FROM alerts WHERE participant_id = $1 AND closed_at IS NULL) AS alert
     FROM participants JOIN events ON events.id = event_id WHERE participants.id = $1`,
    [id],
  );

export const lockParticipant = (db, id) =>
  db.query('SELECT FROM participants WHERE id = $1 FOR NO KEY UPDATE', [id]);

export const updateParticipant = (db, id, changes) => updateRow(db, 'participants', id, changes);

export async function keepIdsOfEvent(db, eventId, ids) {
  const found = await queryRows(
    db,
    'SELECT id FROM participants WHERE event_id = $1 AND id = ANY($2)',
    [eventId, ids],
  );
  return found.map(({ id }) => id);
}

/** Unanswered prompts come first. */
export async function listDueIds(db, now) {
  const due = await queryRows(
    db,
    "SELECT id FROM participants WHERE due_at <= $1 ORDER BY state <> 'stopped', due_at",
    [now],
  );
  return due.map(({ id }) => id);
}

/** Has the rules look again at everyone who has consented or, with `onlyStill`, who is not moving. */
export const makeDue = (db, eventId, now, { onlyStill }) =>
  db.query(
    `UPDATE participants SET due_at = least(due_at, $2)
     WHERE event_id = $1 AND consent_at IS NOT NULL AND (NOT $3 OR watch ->> 'stop' IS NOT NULL)`,
    [eventId, now, onlyStill],
  );
