// Forgets where someone was. Their alerts, consent records and distance covered stay.
import { withoutPositions } from '@lanterne/shared/rules';
import { currentDate } from '../lib/dates.js';
import { tellHq } from '../realtime/publish.js';
import {
  clearAlertPlacesOf,
  clearExpiredResponderPositions,
  deleteFixesOf,
  listIdsDueForDeletion,
} from '../repositories/positions.js';
import { endConsent } from './consent.js';
import { logConsent, sourceOf } from './consentLog.js';
import { changeParticipant, isOverFor, withParticipant } from './watch.js';

// A stopping server waits for the round under way, so a full field takes several.
const MOST_PER_ROUND = 250;

/** An unanswered stop check is an alert within the minute, and a responder will need its place. */
const mayNeedFinding = ({ alert, watch }) => Boolean(alert || watch.prompt);

async function erase(tx, participant) {
  await deleteFixesOf(tx.db, participant.id);
  if (await clearAlertPlacesOf(tx.db, participant.id)) {
    tellHq(tx, participant.eventId, 'changed', { what: ['alerts'] });
  }
  if (participant.isDeletionAsked) {
    await logConsent(tx, participant, { type: 'positions_deleted', method: 'automatic' });
  }

  const changes = {
    watch: withoutPositions(participant.watch),
    positionsDeletedAt: currentDate(tx),
    isDeletionAsked: false,
  };
  // With no last fix the rules could notice neither a stop nor silence, so tracking ends openly.
  if (isOverFor(participant, tx.clock.now())) await changeParticipant(tx, participant, { changes });
  else await endConsent(tx, participant, changes);
}

/** Deletes a locked participant's positions now, or as soon as nobody may need to find them. */
export async function askForDeletion(tx, participant, source) {
  await logConsent(tx, participant, { ...source, type: 'deletion_asked' });
  const asked = await changeParticipant(tx, participant, { changes: { isDeletionAsked: true } });
  const isHeldBack = mayNeedFinding(asked);
  if (!isHeldBack) await erase(tx, asked);
  return { isHeldBack };
}

export async function deleteOnRequest(ctx, session, id) {
  const source = await sourceOf(ctx, session);
  return withParticipant(ctx, id, (tx, participant) => askForDeletion(tx, participant, source));
}

export async function deleteDuePositions(ctx) {
  const now = currentDate(ctx);
  await clearExpiredResponderPositions(ctx.db, now);
  for (const id of await listIdsDueForDeletion(ctx.db, now, MOST_PER_ROUND)) {
    await withParticipant(ctx, id, async (tx, participant) => {
      if (!mayNeedFinding(participant)) await erase(tx, participant);
    }).catch(error =>
      ctx.log.error({ err: error, participantId: id }, 'Positions were not deleted'),
    );
  }
}
