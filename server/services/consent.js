import { ApiError } from '@lanterne/shared/api';
import { currentDate } from '../lib/dates.js';
import { selfView } from '../views/participant.js';
import { rideView } from '../views/ride.js';
import { changeParticipant, withParticipant } from './watch.js';

export function giveConsent(ctx, id, { guardianConfirmed }) {
  return withParticipant(ctx, id, async (tx, participant) => {
    if (participant.isMinor && !(participant.guardianConsent && guardianConfirmed)) {
      throw new ApiError(
        403,
        'GUARDIAN_CONSENT_REQUIRED',
        'A guardian must agree first. Contact the organizer.',
      );
    }
    const consentAt = participant.consentAt ?? currentDate(tx);
    const changed = await changeParticipant(tx, participant, {
      changes: { consentAt, declinedAt: null, hasEverConsented: true },
    });
    return { ...selfView(changed), ride: rideView(changed, tx.clock.now()) };
  });
}
