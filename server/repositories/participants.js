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

/** For the rest of the transaction. */
export const limitLockWait = (db, ms) =>
  db.query("SELECT set_config('lock_timeout', $1, true)", [ms]);

const DUE = `SELECT participants.id, event_id FROM participants JOIN events ON events.id = event_id
  WHERE due_at <= $1`;

export const listUnanswered = (db, now) =>
  queryRows(db, `${DUE} AND state = 'stopped' ORDER BY due_at`, [now]);

export const listDueForCheck = (db, now) =>
  queryRows(db, `${DUE} AND state <> 'stopped' AND end_at > $1 ORDER BY due_at`, [now]);

/** Those whose event has ended or changed. */
export const listDueForSweep = (db, now) =>
  queryRows(
    db,
    `${DUE} AND state <> 'stopped' AND end_at <= $1
     UNION SELECT id, event_id FROM participants WHERE is_stale`,
    [now],
  );

/** Has the rules look again at everyone who has consented or, with `onlyStill`, who is not moving. */
export const markStale = (db, eventId, { onlyStill }) =>
  db.query(
    `UPDATE participants SET is_stale = true
     WHERE event_id = $1 AND consent_at IS NOT NULL AND (NOT $2 OR watch ->> 'stop' IS NOT NULL)`,
    [eventId, onlyStill],
  );
