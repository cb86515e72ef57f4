import { insertRow, queryRow, updateRow } from '../db/query.js';

export const insertEvent = (db, event) => insertRow(db, 'events', event);

export const updateEvent = (db, id, changes) => updateRow(db, 'events', id, changes);

export const findEvent = (db, id) => queryRow(db, 'SELECT * FROM events WHERE id = $1', [id]);

export const armEvent = (db, id) =>
  db.query('UPDATE events SET is_armed = true WHERE id = $1 AND NOT is_armed', [id]);
