// What people do with an alert.
import { sounding } from '@lanterne/shared/rules';
import { currentDate } from '../lib/dates.js';
import { conflict, invalid, notFound } from '../lib/refusals.js';
import { findAlert, listOverdueDispatches } from '../repositories/alerts.js';
import { findResponder } from '../repositories/responders.js';
import { addToTimeline, alertChanged, applyMove, changeAlert } from './alerts.js';
import { actorName } from './sessions.js';
import { changeParticipant, withParticipant } from './watch.js';

const isSameMoment = (a, b) => Number(a && new Date(a)) === Number(b && new Date(b));

/** Runs `work(tx, alert, participant)` under the lock, and then lets the rules and the rider know. */
async function withAlert(ctx, id, work) {
  const found = await findAlert(ctx.db, id);
  if (!found) throw notFound();
  return withParticipant(ctx, found.participantId, async (tx, participant) => {
    const before = await findAlert(tx.db, id);
    const after = await work(tx, before, participant);
    if (after !== before) {
      const hasClosed = after.closedAt && !before.closedAt;
      const input = hasClosed ? { type: 'alert_closed', outcome: after.outcome } : undefined;
      await changeParticipant(tx, participant, { input });
    }
    return after;
  });
}

async function findAssignee(tx, event, { responderId, staffPostId }) {
  if (Boolean(responderId) === Boolean(staffPostId)) {
    throw invalid({ responderId: 'Choose one responder or one staff post.' });
  }
  if (staffPostId) {
    const post = event.plan.staffPosts.find(({ id }) => id === staffPostId);
    if (!post) throw notFound();
    return { staffPostId, assigneeName: post.label };
  }
  const responder = await findResponder(tx.db, responderId);
  if (responder?.eventId !== event.id) throw notFound();
  return { responderId, assigneeName: responder.name };
}

/** A step whose reply was lost comes again, and must find the same answer. */
function isAlreadyTaken(alert, { type, outcome, note = '' }) {
  if (type === 'accepted') return alert.acceptedAt !== null && !alert.closedAt;
  if (type === 'arrived') return alert.status === 'on_scene';
  return type === 'resolved' && alert.outcome === outcome && alert.note === note;
}

function checkStillAsSeen(alert, { type, dispatchedAt, soundedAt }) {
  if (soundedAt && !alert.closedAt && !isSameMoment(soundedAt, alert.soundedAt)) {
    throw conflict('ALERT_CHANGED', 'Something new has happened on this alert. Look at it again.');
  }
  const lastSeen = type === 'dispatched' ? (dispatchedAt ?? null) : dispatchedAt;
  if (lastSeen !== undefined && !isSameMoment(lastSeen, alert.dispatchedAt))
    throw alertChanged(alert);
}

export async function takeStep(ctx, session, id, step) {
  const actor = await actorName(ctx, session);
  try {
    return await withAlert(ctx, id, async (tx, alert, { event }) => {
      if (session.role === 'responder' && alert.responderId !== session.userId) throw notFound();
      checkStillAsSeen(alert, step);
      if (isAlreadyTaken(alert, step)) return alert;
      const assignee = step.type === 'dispatched' ? await findAssignee(tx, event, step) : undefined;
      return applyMove(tx, alert, { ...step, actor, assignee });
    });
  } catch (error) {
    if (error.constraint !== 'one_assignment_each') throw error;
    throw conflict('RESPONDER_BUSY', 'This responder has just been sent to another alert.');
  }
}

export async function markSeen(ctx, session, eventId, sightings) {
  const actor = await actorName(ctx, session);
  const seen = [];
  for (const { id, soundedAt } of sightings) {
    const alert = await withAlert(ctx, id, async (tx, current) => {
      if (current.eventId !== eventId) throw notFound();
      if (!current.isSounding || !isSameMoment(soundedAt, current.soundedAt)) return current;
      if (!current.seenAt) await addToTimeline(tx, current, { type: 'seen', actor });
      return changeAlert(tx, current, {
        isSounding: false,
        seenAt: current.seenAt ?? currentDate(tx),
      });
    });
    seen.push(alert);
  }
  return seen;
}

export async function soundUnacceptedDispatches(ctx) {
  for (const { id } of await listOverdueDispatches(ctx.db, currentDate(ctx))) {
    await withAlert(ctx, id, async (tx, alert) => {
      const now = currentDate(tx);
      if (alert.acceptDueAt === null || alert.acceptDueAt > now) return alert;
      await addToTimeline(tx, alert, { type: 'not_accepted', assigneeName: alert.assigneeName });
      return changeAlert(tx, alert, { ...sounding(now), acceptDueAt: null });
    }).catch(error => ctx.log.error({ err: error, alertId: id }, 'An alert could not be sounded'));
  }
}
