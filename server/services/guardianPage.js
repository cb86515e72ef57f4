// What a guardian sees and does through their link. A visit names a `page` and holds what it shows.
import { ApiError, routes } from '@lanterne/shared/api';
import { isEqual } from 'es-toolkit';
import { invalid } from '../lib/refusals.js';
import { hashToken } from '../lib/secrets.js';
import { findGuardianLink } from '../repositories/guardianLinks.js';
import { askForDeletion } from './deletePositions.js';
import { applyDecision, detailsOf } from './guardianConsent.js';
import { withParticipant } from './watch.js';

// Raise the version when the meaning of pages/guardian/terms.eta changes.
const SOURCE = { method: 'guardian_link', wordingVersion: 'v1' };

const agreement = routes.recordGuardianConsent.body;
// Saying no takes only a name.
const refusal = agreement.pick({ name: true }).extend({
  phone: agreement.shape.phone.catch(''),
  relationship: agreement.shape.relationship.catch(''),
  basis: agreement.shape.basis.catch('parental_consent'),
});

function read(schema, form) {
  const { data, error } = schema.safeParse(form);
  if (error)
    throw invalid(Object.fromEntries(error.issues.map(each => [each.path[0], each.message])));
  return detailsOf(data);
}

const decide = (tx, participant, type, guardian) =>
  applyDecision(tx, participant, { ...SOURCE, type, guardian });

// A page can be sent twice, or long after someone else answered. A no always ends in no.
const ANSWERS = {
  async agree(tx, participant, form) {
    const guardian = read(agreement, form);
    const isRepeat =
      participant.guardianConsent && isEqual(guardian, detailsOf(participant.guardian));
    if (!isRepeat) await decide(tx, participant, 'given', guardian);
  },
  async refuse(tx, participant, form) {
    if (participant.guardian && !participant.guardianConsent) return;
    await decide(
      tx,
      participant,
      participant.guardian ? 'withdrawn' : 'refused',
      read(refusal, form),
    );
  },
  async withdraw(tx, participant) {
    if (participant.guardianConsent)
      await decide(tx, participant, 'withdrawn', participant.guardian);
  },
  async delete(tx, participant) {
    const { guardianConsent, isDeletionAsked, positionsDeletedAt } = participant;
    if (guardianConsent || isDeletionAsked || positionsDeletedAt) return;
    await askForDeletion(tx, participant, { method: SOURCE.method });
  },
};

function deadEndOf(link, { isMinor, event }, now) {
  if (now >= event.endAt) return 'expired';
  if (link.isClosed) return 'replaced';
  return isMinor ? null : 'adult';
}

/** Runs `work` under the participant's lock if the link is live, or else names the page that says why not. */
async function withLiveLink(ctx, token, work) {
  const findLink = ({ db }) => findGuardianLink(db, hashToken(token));
  const found = await findLink(ctx);
  if (!found) return { page: 'unknown' };

  return withParticipant(ctx, found.participantId, async (tx, participant) => {
    // It may have been closed while this request waited for the lock.
    const deadEnd = deadEndOf(await findLink(tx), participant, tx.clock.now());
    return deadEnd ? { page: deadEnd, event: participant.event } : work(tx, participant);
  });
}

const visit = (page, participant) => ({ page, participant, event: participant.event });

export const openLink = (ctx, token) =>
  withLiveLink(ctx, token, (_tx, participant) =>
    visit(participant.guardian ? 'answered' : 'ask', participant),
  );

/** Gives nothing once the answer is recorded, and otherwise the visit that says what went wrong. */
export const answerByLink = (ctx, token, form) =>
  withLiveLink(ctx, token, async (tx, participant) => {
    try {
      await ANSWERS[form.answer]?.(tx, participant, form);
      return null;
    } catch (error) {
      if (!(error instanceof ApiError && error.details.fields)) throw error;
      return { ...visit('ask', participant), form, problems: error.details.fields };
    }
  });
