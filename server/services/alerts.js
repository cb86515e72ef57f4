// Stores changes to an alert, keeps its timeline and tells those concerned. Callers hold the lock
// of the alert's participant.
import { ACCEPT_WITHIN_MS } from '@lanterne/shared/constants';
import { isUnclosed, moveAlert } from '@lanterne/shared/rules';
import { currentDate, toDate } from '../lib/dates.js';
import { conflict } from '../lib/refusals.js';
import { tellHq } from '../realtime/publish.js';
import { findAlert, insertAlert, insertAlertStep, updateAlert } from '../repositories/alerts.js';
import { alertView } from '../views/alert.js';
import { assignmentChanged, tellDuty } from './duty.js';

const holderOf = alert => (isUnclosed(alert) ? alert.responderId : null);

/** Tells whoever came second what the alert has become. */
export function alertChanged({ status, assigneeName }) {
  const now = {
    open: 'Nobody is on this alert now.',
    dispatched: `${assigneeName} has been sent to this alert and is not there yet.`,
    on_scene: `${assigneeName} is already on scene.`,
  };
  return conflict('ALERT_CHANGED', now[status] ?? 'This alert is already closed.');
}

export const addToTimeline = (tx, alert, step) =>
  insertAlertStep(tx.db, { alertId: alert.id, at: currentDate(tx), ...step });

export async function openAlert(tx, fields) {
  const { id } = await insertAlert(tx.db, { ...fields, openedAt: currentDate(tx) });
  const alert = await findAlert(tx.db, id);
  tellHq(tx, alert.eventId, 'alert.opened', alertView(alert));
  return alert;
}

export async function changeAlert(tx, before, changes) {
  const after = { ...before, ...(await updateAlert(tx.db, before.id, changes)) };
  tellHq(tx, after.eventId, 'alert.updated', alertView(after));

  const [wasHeldBy, isHeldBy] = [holderOf(before), holderOf(after)];
  if (wasHeldBy !== isHeldBy) {
    for (const responderId of [wasHeldBy, isHeldBy].filter(Boolean).sort())
      await assignmentChanged(tx, responderId);
  } else if (isHeldBy) {
    await tellDuty(tx, isHeldBy);
  }
  return after;
}

/** Takes one of the rules' alert moves, or refuses it. */
export async function applyMove(tx, alert, { type, actor, assignee, outcome, note }) {
  const changes = moveAlert(alert, type, currentDate(tx), { assignee, outcome, note });
  if (!changes) throw alertChanged(alert);
  const { assigneeName } = assignee ?? alert;
  await addToTimeline(tx, alert, { type, actor, assigneeName, detail: outcome, note });
  const acceptDueAt = type === 'dispatched' ? toDate(tx.clock.now() + ACCEPT_WITHIN_MS) : null;
  return changeAlert(tx, alert, { ...changes, acceptDueAt });
}
