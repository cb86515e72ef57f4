import { HELP_AFTER_END_MS } from '@lanterne/shared/constants';
import { isUsableFix } from '@lanterne/shared/rules';
import { pick } from 'es-toolkit';
import { conflict } from '../lib/refusals.js';
import { findNewestAlertOf } from '../repositories/alerts.js';
import { rideView } from '../views/ride.js';
import { actorName } from './sessions.js';
import { changeParticipant, changeParticipantById, withParticipant } from './watch.js';

const OWN_FIELDS = ['id', 'participantId', 'kind', 'status', 'openedAt', 'lat', 'lon', 'placeName'];

/** A position counts only from inside the participant's own window, and while consent stands. */
function allowedPosition({ consentAt, earliestFixAt, watch, event }, { lat, lon, t }, now) {
  if (!consentAt || watch.result || lat === undefined || lon === undefined) return null;
  const position = { lat, lon, t: t ? Date.parse(t) : now, accuracyM: 0 };
  return position.t >= earliestFixAt && isUsableFix(event.plan, position, now) ? position : null;
}

function hearHelp(tx, participant, request) {
  const now = tx.clock.now();
  if (now - participant.event.endAt > HELP_AFTER_END_MS) {
    throw conflict(
      'HELP_CLOSED',
      'The event is over and HQ has closed. Call the emergency number.',
    );
  }
  return changeParticipant(tx, participant, {
    changes: { lastHelpRequestId: request.requestId },
    input: { type: 'trouble', kind: 'help', position: allowedPosition(participant, request, now) },
  });
}

export function requestHelp(ctx, id, request) {
  return withParticipant(ctx, id, async (tx, before) => {
    const isRepeat = request.requestId === before.lastHelpRequestId;
    const after = isRepeat ? before : await hearHelp(tx, before, request);
    return {
      ...pick(await findNewestAlertOf(tx.db, id), OWN_FIELDS),
      ride: rideView(after, tx.clock.now()),
    };
  });
}

export async function raiseByRadio(ctx, session, id, { kind, note }) {
  const actor = await actorName(ctx, session);
  await changeParticipantById(ctx, id, { input: { type: 'trouble', kind, actor, note } });
  return findNewestAlertOf(ctx.db, id);
}
