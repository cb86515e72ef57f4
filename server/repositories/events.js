import { insertRow, queryRow, queryRows, updateRow } from '../db/query.js';

export const insertEvent = (db, event) => insertRow(db, 'events', event);

export const updateEvent = (db, id, changes) => updateRow(db, 'events', id, changes);

export const findEvent = (db, id) => queryRow(db, 'SELECT * FROM events WHERE id = $1', [id]);

/** Puts changes to one event's setup in order. Uploads and alerts do not wait for this lock. */
export const lockEvent = (db, id) =>
  queryRow(db, 'SELECT * FROM events WHERE id = $1 FOR NO KEY UPDATE', [id]);

export const armEvent = (db, id) =>
  db.query('UPDATE events SET is_armed = true WHERE id = $1 AND NOT is_armed', [id]);

/** Millions of fixes can go with it, so it gets far longer than other statements. */
export const deleteEvent = (db, id) =>
  db.query({ text: 'DELETE FROM events WHERE id = $1', values: [id], query_timeout: 600_000 });

export const listEventsOf = (db, adminId) =>
  queryRows(
    db,
    `SELECT events.*,
       (SELECT count(*) FROM participants WHERE event_id = events.id) AS participant_count,
       (SELECT count(*) FROM alerts WHERE event_id = events.id AND closed_at IS NULL)
         AS unclosed_alert_count
     FROM events JOIN event_admins ON event_id = events.id
     WHERE admin_id = $1 ORDER BY start_at DESC, events.id`,
    [adminId],
  );

export const countSetup = (db, id) =>
  queryRow(
    db,
    `SELECT
       (SELECT count(*) FROM course_lines WHERE event_id = $1) AS courses,
       (SELECT count(*) FROM checkpoints WHERE event_id = $1 AND kind = 'finish') AS finishes,
       (SELECT count(*) FROM staff_posts WHERE event_id = $1) AS staff_posts,
       (SELECT count(*) FROM responders WHERE event_id = $1) AS responders,
       count(*) AS participants,
       count(*) FILTER (WHERE is_minor AND NOT guardian_consent) AS minors_without_consent
     FROM participants WHERE event_id = $1`,
    [id],
  );
