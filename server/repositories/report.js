import { queryRows } from '../db/query.js';

export const listStepsOfEvent = (db, eventId) =>
  queryRows(
    db,
    `SELECT alert_steps.* FROM alert_steps JOIN alerts ON alerts.id = alert_id
     WHERE event_id = $1 ORDER BY at, alert_steps.id`,
    [eventId],
  );
