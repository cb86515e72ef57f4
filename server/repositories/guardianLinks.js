import { insertRow, queryRow } from '../db/query.js';

export const insertGuardianLink = (db, link) => insertRow(db, 'guardian_links', link);

export const findGuardianLink = (db, tokenHash) =>
  queryRow(db, 'SELECT * FROM guardian_links WHERE token_hash = $1', [tokenHash]);

/** Gives whether any was open. */
export async function closeGuardianLinks(db, participantId) {
  const { rowCount } = await db.query(
    'UPDATE guardian_links SET is_closed = true WHERE participant_id = $1 AND NOT is_closed',
    [participantId],
  );
  return rowCount > 0;
}
