import { createLookup } from '../db/lookup.js';
import { queryRow, queryRows } from '../db/query.js';

/** Just what an upload needs of a participant, or null if they have an unclosed alert. */
export const findUploader = createLookup('id', {
  name: 'findUploaders',
  text: `SELECT id, version, event_id, is_minor, guardian_consent, consent_at, declined_at,
           earliest_fix_at, is_bib_locked, battery, next_seq, dropped_fixes, state, watch, due_at,
           (SELECT version FROM events WHERE id = event_id) AS event_version, NULL AS alert
         FROM participants
         WHERE id = ANY($1) AND NOT EXISTS (
           SELECT FROM alerts WHERE participant_id = participants.id AND closed_at IS NULL)`,
});

/**
 * Stores an upload's fixes and what they changed in one statement, unless the participant has
 * changed since they were read. Gives their new version, or null when nothing was stored.
 */
export async function saveUpload(db, participant, fixes) {
  const saved = await queryRow(
    db,
    {
      name: 'saveUpload',
      text: `WITH saved AS (
               UPDATE participants SET state = $3, watch = $4, due_at = $5, next_seq = $6,
                 dropped_fixes = $7, battery = $8, last_contact_at = $9, is_bib_locked = $10,
                 is_stale = false
               WHERE id = $1 AND version = $2 RETURNING id, version
             ), stored AS (
               INSERT INTO fixes (participant_id, seq, t, lat, lon, accuracy_m, speed_mps, battery)
               SELECT saved.id, seq, to_timestamp(t / 1000), lat, lon, "accuracyM", "speedMps", battery
               FROM saved, json_to_recordset($11) AS fix (seq integer, t float8, lat float8,
                 lon float8, "accuracyM" float8, "speedMps" float8, battery float8)
               ON CONFLICT DO NOTHING
             )
             SELECT version FROM saved`,
    },
    [
      participant.id,
      participant.version,
      participant.state,
      participant.watch,
      participant.dueAt,
      participant.nextSeq,
      participant.droppedFixes,
      participant.battery,
      participant.lastContactAt,
      participant.isBibLocked,
      JSON.stringify(fixes),
    ],
  );
  return saved?.version ?? null;
}

export const listFixes = (db, participantId) =>
  queryRows(
    db,
    `SELECT seq, t, lat, lon, accuracy_m, speed_mps, battery
     FROM fixes WHERE participant_id = $1 ORDER BY seq`,
    [participantId],
  );

/** Walks back along the primary key from the newest fix, so its cost does not grow with history. */
export const listNewestFixes = (db, participantId, spanMs) =>
  queryRows(
    db,
    `WITH newest AS (
       SELECT t FROM fixes WHERE participant_id = $1 ORDER BY seq DESC LIMIT 1
     ), too_old AS (
       SELECT seq FROM fixes
       WHERE participant_id = $1 AND t < (SELECT t FROM newest) - $2 * interval '1 ms'
       ORDER BY seq DESC LIMIT 1
     )
     SELECT t, lat, lon FROM fixes
     WHERE participant_id = $1 AND seq > coalesce((SELECT seq FROM too_old), -1) ORDER BY seq`,
    [participantId, spanMs],
  );
