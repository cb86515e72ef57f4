import { queryRows } from '../db/query.js';

export const listBibs = (db, eventId) =>
  queryRows(db, 'SELECT bib_key, name, is_minor FROM participants WHERE event_id = $1', [eventId]);

export function insertParticipants(db, eventId, people) {
  const columns = ['bib', 'bibKey', 'name', 'group', 'phone', 'isMinor'];
  return queryRows(
    db,
    `INSERT INTO participants (event_id, bib, bib_key, name, "group", phone, is_minor)
     SELECT $1, * FROM unnest($2::text[], $3::text[], $4::text[], $5::text[], $6::text[], $7::bool[])
     RETURNING id, bib_key`,
    [eventId, ...columns.map(column => people.map(person => person[column]))],
  );
}

export const deleteParticipant = (db, id) =>
  db.query('DELETE FROM participants WHERE id = $1', [id]);

export const listLedMinors = (db, eventId) =>
  queryRows(
    db,
    `SELECT id, guardian FROM participants
     WHERE event_id = $1 AND guardian ->> 'guardianBib' IS NOT NULL ORDER BY id`,
    [eventId],
  );
