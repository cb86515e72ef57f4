import { insertRow } from '../db/query.js';

export const insertResponder = (db, responder) => insertRow(db, 'responders', responder);

/** Also waits for a dispatch to them that is being stored. */
export const lockResponder = (db, id) =>
  db.query('SELECT FROM responders WHERE id = $1 FOR UPDATE', [id]);

export const deleteResponder = (db, id) => db.query('DELETE FROM responders WHERE id = $1', [id]);
