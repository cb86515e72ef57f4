// A participant's own consent. Fixes are accepted only while `consentAt` is set.
import { ApiError } from '@lanterne/shared/api';
import { currentDate } from '../lib/dates.js';
import { conflict } from '../lib/refusals.js';
import { selfView } from '../views/participant.js';
import { rideView } from '../views/ride.js';
import { logConsent } from './consentLog.js';
import { changeParticipant, isOverFor, withParticipant } from './watch.js';

const ownRecord = (tx, participant) => ({
  ...selfView(participant),
  ride: rideView(participant, tx.clock.now()),
});

/** Stores `changes` and stops the tracking. HQ and the phone are told. */
export const endConsent = (tx, participant, changes) =>
  changeParticipant(tx, participant, {
    changes: { ...changes, consentAt: null, earliestFixAt: currentDate(tx) },
    input: { type: 'tracking_ended', reason: 'consent_ended' },
  });

function checkMayConsent(participant, guardianConfirmed, now) {
  const details = { ride: rideView(participant, now) };
  if (isOverFor(participant, now))
    throw conflict('TRACKING_CLOSED', 'Tracking has ended.', details);
  if (!participant.isMinor) return;

  if (!participant.guardianConsent) {
    const message = 'A guardian must agree first. Contact the organizer.';
    throw new ApiError(403, 'GUARDIAN_CONSENT_REQUIRED', message, details);
  }
  if (!guardianConfirmed) {
    const message = 'Confirm that your guardian agreed, and that you do too.';
    throw new ApiError(403, 'CONFIRMATION_REQUIRED', message, details);
  }
}

export const giveConsent = (ctx, id, { guardianConfirmed, wordingVersion }) =>
  withParticipant(ctx, id, async (tx, participant) => {
    if (participant.consentAt) return ownRecord(tx, participant);
    checkMayConsent(participant, guardianConfirmed, tx.clock.now());

    const type = participant.isMinor ? 'confirmed' : 'agreed';
    await logConsent(tx, participant, { type, method: 'app', wordingVersion });
    const changes = {
      consentAt: currentDate(tx),
      declinedAt: null,
      hasEverConsented: true,
      positionsDeletedAt: null,
      earliestFixAt: participant.earliestFixAt && currentDate(tx),
    };
    return ownRecord(tx, await changeParticipant(tx, participant, { changes }));
  });

export const declineConsent = (ctx, id) =>
  withParticipant(ctx, id, async (tx, participant) => {
    if (participant.declinedAt) return ownRecord(tx, participant);
    await logConsent(tx, participant, { type: 'declined', method: 'app' });
    return ownRecord(tx, await endConsent(tx, participant, { declinedAt: currentDate(tx) }));
  });
