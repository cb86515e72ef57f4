// What HQ sees of the field, and decides about people in it.
import { currentDate } from '../lib/dates.js';
import { conflict } from '../lib/refusals.js';
import { findAlert } from '../repositories/alerts.js';
import { keepIdsOfEvent, listParticipants } from '../repositories/participants.js';
import { participantView } from '../views/participant.js';
import { applyMove } from './alerts.js';
import { loadEvent } from './loadEvent.js';
import { actorName, endSessionsOf } from './sessions.js';
import { changeParticipant, withEvent, withParticipant } from './watch.js';

/** A bib with no phone. Consent belongs to the phone it was given on, so the next one asks afresh. */
export const NO_PHONE = {
  deviceId: null,
  signedInAt: null,
  isBibLocked: false,
  consentAt: null,
  declinedAt: null,
  phoneProblems: [],
  battery: null,
  lastContactAt: null,
};

export async function listField(ctx, eventId) {
  const event = await loadEvent(ctx, eventId);
  return (await listParticipants(ctx.db, eventId)).map(row =>
    participantView(withEvent(row, event)),
  );
}

export async function markParticipant(ctx, id, mark) {
  const result = mark === 'undone' ? null : mark;
  const marked = await withParticipant(ctx, id, (tx, participant) => {
    if (!result && tx.clock.now() >= participant.event.endAt) {
      throw conflict(
        'EVENT_ENDED',
        'The event has ended. Extend it to track this participant again.',
      );
    }
    return changeParticipant(tx, participant, {
      changes: { isNonStarter: false },
      input: { type: 'result', result },
    });
  });
  return participantView(marked);
}

export async function releaseBib(ctx, id) {
  const released = await withParticipant(ctx, id, async (tx, participant) => {
    await endSessionsOf(tx, id, 'BIB_RELEASED');
    return changeParticipant(tx, participant, {
      changes: NO_PHONE,
      input: { type: 'tracking_ended', reason: 'phone_released' },
    });
  });
  return participantView(released);
}

/** One short transaction each, so that a long list never holds up someone's call for help. */
async function changeEach(ctx, eventId, ids, change) {
  const changed = [];
  for (const id of await keepIdsOfEvent(ctx.db, eventId, ids))
    changed.push(await withParticipant(ctx, id, change));
  return changed.filter(Boolean).map(participantView);
}

const mayBeNonStarter = ({ alert, watch }) =>
  !watch.result &&
  !watch.progress.hasSetOff &&
  (!alert || (alert.kind !== 'help' && alert.status === 'open'));

export async function markNonStarters(ctx, session, eventId, { participantIds, note }) {
  const actor = await actorName(ctx, session);
  return changeEach(ctx, eventId, participantIds, async (tx, participant) => {
    if (!mayBeNonStarter(participant)) return null;
    let current = participant;
    if (participant.alert) {
      const alert = await findAlert(tx.db, participant.alert.id);
      await applyMove(tx, alert, { type: 'false_alarm', actor, note: note || 'Did not start' });
      current = await changeParticipant(tx, participant, { input: { type: 'alert_closed' } });
    }
    return changeParticipant(tx, current, {
      changes: { isNonStarter: true },
      input: { type: 'result', result: 'withdrawn' },
    });
  });
}

export async function accountFor(ctx, session, eventId, { participantIds, note }) {
  const accountedFor = note && { note, by: await actorName(ctx, session), at: currentDate(ctx) };
  return changeEach(ctx, eventId, participantIds, (tx, participant) =>
    changeParticipant(tx, participant, { changes: { accountedFor } }),
  );
}
