// Runs the rules on a participant and stores what they decide. Whatever changes a participant or
// their alert does so under the participant's row lock, which orders it across processes too.
import { advanceWatch, NEW_WATCH } from '@lanterne/shared/rules';
import { inTransaction } from '../db/transaction.js';
import { toDate } from '../lib/dates.js';
import { notFound } from '../lib/refusals.js';
import { tellHq, tellPhone } from '../realtime/publish.js';
import {
  findParticipant,
  lockParticipant,
  updateParticipant,
} from '../repositories/participants.js';
import { participantView } from '../views/participant.js';
import { rideView } from '../views/ride.js';
import { actOnHappenings } from './alarms.js';
import { loadEvent } from './loadEvent.js';

/** A participant's row as services and views take it. A watch may be from an earlier release. */
export const withEvent = (row, event) => ({ ...row, watch: { ...NEW_WATCH, ...row.watch }, event });

export async function loadParticipant(ctx, id) {
  const row = await findParticipant(ctx.db, id);
  if (!row) throw notFound();
  return withEvent(row, await loadEvent(ctx, row.eventId, row.eventVersion));
}

export const isOverFor = ({ watch, event }, now) => watch.result !== null || now >= event.endAt;

/** Runs `work(tx, participant)` in a transaction that holds the participant's lock. */
export const withParticipant = (ctx, id, work) =>
  inTransaction(ctx, async tx => {
    await lockParticipant(tx.db, id);
    return work(tx, await loadParticipant(tx, id));
  });

export function judge(ctx, { event, watch, alert, consentAt }, input) {
  const listeningSince = ctx.detection.listeningSince();
  return advanceWatch(
    {
      plan: event.plan,
      watch,
      alert,
      hasConsent: consentAt !== null,
      now: ctx.clock.now(),
      listeningSince,
    },
    input,
  );
}

/** Reads the participant afresh, and tells HQ and their phone. */
export async function announce(tx, before) {
  const after = await loadParticipant(tx, before.id);
  const isUrgent =
    after.state !== before.state || after.alert?.acceptedAt !== before.alert?.acceptedAt;
  tellHq(tx, after.eventId, 'state', participantView(after));
  tellPhone(tx, after.id, 'state', rideView(after, tx.clock.now()), { isUrgent });
  return after;
}

/**
 * Stores `changes` to a locked participant's columns, gives the rules `input`, acts on what they
 * decide and announces the result, which it returns.
 */
export async function changeParticipant(
  tx,
  participant,
  { changes = {}, input = { type: 'time' } },
) {
  const { state, watch, dueAt, happenings } = judge(tx, { ...participant, ...changes }, input);
  await updateParticipant(tx.db, participant.id, {
    ...changes,
    state,
    watch,
    dueAt: toDate(dueAt),
    isStale: false,
  });
  await actOnHappenings(tx, { ...participant, ...changes, watch }, happenings, input);
  return announce(tx, participant);
}

/** The same, for a change that needs no look at the participant first. */
export const changeParticipantById = (ctx, id, change) =>
  withParticipant(ctx, id, (tx, participant) => changeParticipant(tx, participant, change));
