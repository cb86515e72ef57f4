import { createLookup } from '../db/lookup.js';
import { insertRow } from '../db/query.js';

export const insertSession = (db, { role, userId, ...session }) =>
  insertRow(db, 'sessions', { ...session, role, [`${role}Id`]: userId });

export const findSession = createLookup('tokenHash', {
  name: 'findSessions',
  text: `SELECT token_hash, role, coalesce(admin_id, participant_id, responder_id) AS user_id,
           event_id, expires_at, end_reason,
           (SELECT end_at FROM events WHERE id = event_id) AS event_end_at
         FROM sessions WHERE token_hash = ANY($1)`,
});

export const extendSession = (db, tokenHash, expiresAt) =>
  db.query('UPDATE sessions SET expires_at = $2 WHERE token_hash = $1', [tokenHash, expiresAt]);

export const deleteSession = (db, tokenHash) =>
  db.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);

export const markSessionsEnded = (db, userId, reason) =>
  db.query(
    `UPDATE sessions SET end_reason = $2
     WHERE $1 IN (admin_id, participant_id, responder_id) AND end_reason IS NULL`,
    [userId, reason],
  );
