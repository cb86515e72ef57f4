// Every table that holds where a person was, apart from the rules' own memory.
import { queryRows } from '../db/query.js';

const KEPT_UNTIL = "events.end_at + events.keep_positions_days * interval '24 hours'";

export const deleteFixesOf = (db, participantId) =>
  db.query('DELETE FROM fixes WHERE participant_id = $1', [participantId]);

/** Gives whether they have any alert. */
export async function clearAlertPlacesOf(db, participantId) {
  const { rowCount } = await db.query(
    `UPDATE alerts SET lat = NULL, lon = NULL, fix_at = NULL, place_name = NULL,
       place_distance_m = NULL, course_m = NULL, danger_zone = NULL
     WHERE participant_id = $1`,
    [participantId],
  );
  return rowCount > 0;
}

export const clearExpiredResponderPositions = (db, now) =>
  db.query(
    `UPDATE responders SET available = false, lat = NULL, lon = NULL, last_fix_at = NULL
     FROM events
     WHERE events.id = event_id AND lat IS NOT NULL AND ${KEPT_UNTIL} <= $1
       AND NOT EXISTS (SELECT FROM alerts WHERE responder_id = responders.id AND closed_at IS NULL)`,
    [now],
  );

/** An earlier deletion on request does not count as the scheduled one: positions may have come since. */
export async function listIdsDueForDeletion(db, now, limit) {
  const due = await queryRows(
    db,
    `SELECT participants.id FROM participants JOIN events ON events.id = event_id
     WHERE (is_deletion_asked
         OR (${KEPT_UNTIL} <= $1 AND coalesce(positions_deleted_at < ${KEPT_UNTIL}, true)))
       AND NOT EXISTS (
         SELECT FROM alerts WHERE participant_id = participants.id AND closed_at IS NULL)
     ORDER BY is_deletion_asked DESC LIMIT $2`,
    [now, limit],
  );
  return due.map(({ id }) => id);
}
