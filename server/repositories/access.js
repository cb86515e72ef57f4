import { queryRow } from '../db/query.js';

const TABLES = {
  participants: 'participants',
  responders: 'responders',
  alerts: 'alerts',
  checkpoints: 'checkpoints',
  'staff-posts': 'staff_posts',
  'danger-zones': 'danger_zones',
};

/** The event of a record in one of the API's collections, if the administrator is one of its own. */
export async function findAdministeredEventId(db, adminId, collection, id) {
  const eventId =
    collection === 'events' ? '$2' : `(SELECT event_id FROM ${TABLES[collection]} WHERE id = $2)`;
  const found = await queryRow(
    db,
    `SELECT event_id FROM event_admins WHERE admin_id = $1 AND event_id = ${eventId}`,
    [adminId, id],
  );
  return found?.eventId ?? null;
}
