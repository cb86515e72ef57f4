import { queryRow, queryRows, updateRow } from '../db/query.js';

const WITH_ASSIGNMENT = `
  SELECT responders.*, alerts.id AS alert_id
  FROM responders LEFT JOIN alerts ON responder_id = responders.id AND closed_at IS NULL`;

export const findResponder = (db, id) =>
  queryRow(db, `${WITH_ASSIGNMENT} WHERE responders.id = $1`, [id]);

export const findResponderByCode = (db, eventCode, staffCode) =>
  queryRow(
    db,
    `${WITH_ASSIGNMENT}
     WHERE responders.event_id = (SELECT id FROM events WHERE code = $1) AND staff_code = $2`,
    [eventCode, staffCode],
  );

export const listResponders = (db, eventId) =>
  queryRows(db, `${WITH_ASSIGNMENT} WHERE responders.event_id = $1 ORDER BY name, responders.id`, [
    eventId,
  ]);

export const updateResponder = (db, id, changes) => updateRow(db, 'responders', id, changes);

/** Does nothing for someone off duty, or for a position older than the one held. */
export const placeResponder = (db, id, { lat, lon, at }) =>
  db.query(
    `UPDATE responders SET lat = $2, lon = $3, last_fix_at = $4
     WHERE id = $1 AND available AND (last_fix_at IS NULL OR last_fix_at <= $4)`,
    [id, lat, lon, at],
  );
