import { insertRow, queryRow, queryRows, updateRow } from '../db/query.js';

const WITH_PARTICIPANT = `
  SELECT alerts.*, json_build_object(
    'bib', bib, 'name', name, 'group', "group", 'phone', phone, 'isMinor', is_minor,
    'guardian', guardian) AS participant
  FROM alerts JOIN participants ON participants.id = participant_id`;

export const findAlert = (db, id) => queryRow(db, `${WITH_PARTICIPANT} WHERE alerts.id = $1`, [id]);

export const findNewestAlertOf = (db, participantId) =>
  queryRow(
    db,
    `${WITH_PARTICIPANT} WHERE participant_id = $1 ORDER BY closed_at DESC NULLS FIRST LIMIT 1`,
    [participantId],
  );

export const listAlerts = (db, eventId) =>
  queryRows(db, `${WITH_PARTICIPANT} WHERE alerts.event_id = $1 ORDER BY opened_at, alerts.id`, [
    eventId,
  ]);

export const listOverdueDispatches = (db, now) =>
  queryRows(db, 'SELECT id FROM alerts WHERE accept_due_at <= $1', [now]);

export async function hasUnclosedAlert(db, eventId) {
  return Boolean(
    await queryRow(db, 'SELECT id FROM alerts WHERE event_id = $1 AND closed_at IS NULL LIMIT 1', [
      eventId,
    ]),
  );
}

export const insertAlert = (db, alert) => insertRow(db, 'alerts', alert);

export const updateAlert = (db, id, changes) => updateRow(db, 'alerts', id, changes);

export const insertAlertStep = (db, step) => insertRow(db, 'alert_steps', step);

export const listAlertSteps = (db, alertId) =>
  queryRows(
    db,
    `SELECT at, type, actor, assignee_name, detail, note
     FROM alert_steps WHERE alert_id = $1 ORDER BY at, id`,
    [alertId],
  );
