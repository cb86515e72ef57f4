import { queryRow, queryRows } from '../db/query.js';

export const insertGuardianLinks = (db, links) =>
  db.query(
    `INSERT INTO guardian_links (token_hash, participant_id)
     SELECT * FROM json_to_recordset($1) AS link ("tokenHash" text, "participantId" uuid)`,
    [JSON.stringify(links)],
  );

/** Gives those who were marked, in bib order. */
export const markUnansweredAsAsked = (db, eventId, now, { includeAsked = false }) =>
  queryRows(
    db,
    `WITH asked AS (
       UPDATE participants SET guardian_asked_at = $2
       WHERE event_id = $1 AND is_minor AND guardian IS NULL AND ($3 OR guardian_asked_at IS NULL)
       RETURNING id, bib, bib_key, name, "group"
     )
     SELECT * FROM asked ORDER BY length(bib_key), bib_key`,
    [eventId, now, includeAsked],
  );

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
