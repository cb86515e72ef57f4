import { ApiError, fix as fixSchema } from '@lanterne/shared/api';
import { MINUTE_MS } from '@lanterne/shared/constants';
import { inTransaction } from '../db/transaction.js';
import { currentDate, toDate } from '../lib/dates.js';
import { conflict } from '../lib/refusals.js';
import { tellHq } from '../realtime/publish.js';
import { armEvent } from '../repositories/events.js';
import { findUploader, saveUpload } from '../repositories/fixes.js';
import { liveView } from '../views/participant.js';
import { rideView } from '../views/ride.js';
import { actOnHappenings, followWithAlert } from './alarms.js';
import { loadEvent } from './loadEvent.js';
import { announce, isOverFor, judge, withEvent, withParticipant } from './watch.js';

const RENEW_WITHIN_MS = MINUTE_MS;

function readFixes(sent) {
  return sent
    .map(each => fixSchema.safeParse(each).data)
    .filter(Boolean)
    .map(fix => ({ ...fix, t: Date.parse(fix.t) }))
    .sort((a, b) => a.seq - b.seq);
}

function checkMayUpload(participant, now) {
  if (isOverFor(participant, now)) {
    throw conflict('TRACKING_CLOSED', 'Tracking has ended.', { ride: rideView(participant, now) });
  }
  if (!participant.consentAt) {
    throw new ApiError(403, 'CONSENT_REQUIRED', 'Tracking needs consent first.', {
      ride: rideView(participant, now),
    });
  }
}

/** What the upload would make of the participant. Nothing is stored yet. */
function weigh(ctx, before, { fixes: sent, hasMore }) {
  checkMayUpload(before, ctx.clock.now());
  const fixes = readFixes(sent).filter(fix => fix.t >= before.earliestFixAt);
  const { state, watch, dueAt, happenings, keptFixes } = judge(ctx, before, {
    type: 'fixes',
    fixes,
    hasMore,
  });
  const dropped = watch.result ? 0 : sent.length - keptFixes.length;
  const newest = keptFixes.findLast(fix => fix.seq >= before.nextSeq - 1);
  const after = {
    ...before,
    state,
    watch,
    dueAt: toDate(dueAt),
    nextSeq: newest ? newest.seq + 1 : before.nextSeq,
    battery: newest ? newest.battery : before.battery,
    droppedFixes: before.droppedFixes + dropped,
    lastContactAt: currentDate(ctx),
    isBibLocked: before.isBibLocked || keptFixes.length > 0,
  };
  return { after, keptFixes, happenings, dropped };
}

/**
 * Each upload puts the deadline for silence off. A look that comes early does no harm, and leaving
 * the indexed column alone lets PostgreSQL rewrite the row without touching any index.
 */
const mayKeepDeadline = (stored, wanted, now) => stored <= wanted && stored - now > RENEW_WITHIN_MS;

/** Nearly every upload only moves a dot, and is one statement with no lock. Null if this is not one. */
async function storeIfRoutine(ctx, id, upload) {
  const row = await findUploader(ctx.db, id);
  if (!row) return null;
  const before = withEvent(row, await loadEvent(ctx, row.eventId, row.eventVersion));
  const { after, keptFixes, happenings, dropped } = weigh(ctx, before, upload);
  if (happenings.length > 0 || after.state !== before.state) return null;

  if (mayKeepDeadline(before.dueAt, after.dueAt, ctx.clock.now())) after.dueAt = before.dueAt;
  const version = await saveUpload(ctx.db, after, keptFixes);
  return version && { participant: { ...after, version }, dropped };
}

function storeUnderLock(ctx, id, upload) {
  return withParticipant(ctx, id, async (tx, before) => {
    const { after, keptFixes, happenings, dropped } = weigh(tx, before, upload);
    await saveUpload(tx.db, after, keptFixes);
    if (before.alert) await followWithAlert(tx, after);
    await actOnHappenings(tx, after, happenings);
    return { participant: await announce(tx, before), dropped };
  });
}

export async function receiveFixes(ctx, id, upload) {
  const { participant, dropped } =
    (await storeIfRoutine(ctx, id, upload)) ?? (await storeUnderLock(ctx, id, upload));
  const { event, watch } = participant;
  tellHq(ctx, event.id, 'fix', liveView(participant));

  // A forgotten "Arm" must not make HQ think that nobody is out there.
  if (!event.isArmed && watch.isTracking) {
    await inTransaction(ctx, async tx => {
      const { rowCount } = await armEvent(tx.db, event.id);
      if (rowCount > 0) tellHq(tx, event.id, 'changed', { what: ['event'] });
    });
  }
  return { ...rideView(participant, ctx.clock.now()), dropped };
}
