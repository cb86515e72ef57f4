import { queryRows } from '../db/query.js';

export const listEventAdmins = (db, eventId) =>
  queryRows(
    db,
    `SELECT id, email FROM admins JOIN event_admins ON admin_id = id
     WHERE event_id = $1 ORDER BY email`,
    [eventId],
  );

export const insertEventAdmin = (db, eventId, adminId) =>
  db.query('INSERT INTO event_admins (event_id, admin_id) VALUES ($1, $2) ON CONFLICT DO NOTHING', [
    eventId,
    adminId,
  ]);

export const deleteEventAdmin = (db, eventId, adminId) =>
  db.query('DELETE FROM event_admins WHERE event_id = $1 AND admin_id = $2', [eventId, adminId]);
