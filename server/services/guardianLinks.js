// Only administrators are ever given a link, and only at the moment it is made.
import { currentDate } from '../lib/dates.js';
import { conflict } from '../lib/refusals.js';
import { hashToken, randomToken } from '../lib/secrets.js';
import { closeGuardianLinks, insertGuardianLink } from '../repositories/guardianLinks.js';
import { listParticipants } from '../repositories/participants.js';
import { logConsent, sourceOf } from './consentLog.js';
import { checkIsMinor } from './guardianConsent.js';
import { changeParticipant, withParticipant } from './watch.js';

async function addLink(tx, participant, record) {
  const { id: participantId, event } = participant;
  if (tx.clock.now() >= event.endAt) {
    throw conflict('EVENT_ENDED', 'The event has ended, so a link would no longer work.');
  }
  const token = randomToken();
  await insertGuardianLink(tx.db, { tokenHash: hashToken(token), participantId });
  await logConsent(tx, participant, record);
  await changeParticipant(tx, participant, { changes: { guardianAskedAt: currentDate(tx) } });
  return { participant, token };
}

export async function replaceLink(ctx, session, id) {
  const source = await sourceOf(ctx, session);
  return withParticipant(ctx, id, async (tx, participant) => {
    checkIsMinor(participant);
    const type = (await closeGuardianLinks(tx.db, id)) ? 'link_replaced' : 'link_made';
    return addLink(tx, participant, { ...source, type });
  });
}

/** One short transaction each, so that a long list never holds up someone's call for help. */
export async function addMissingLinks(ctx, session, eventId, { includeAsked }) {
  const record = { ...(await sourceOf(ctx, session)), type: 'link_made' };
  const wanted = (await listParticipants(ctx.db, eventId)).filter(
    each => each.isMinor && !each.guardian && (includeAsked || !each.guardianAskedAt),
  );
  const links = [];
  for (const { id } of wanted) {
    links.push(await withParticipant(ctx, id, (tx, minor) => addLink(tx, minor, record)));
  }
  return links;
}
