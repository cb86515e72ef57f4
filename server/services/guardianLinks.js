// Only administrators are ever given a link, and only at the moment it is made.
import { inTransaction } from '../db/transaction.js';
import { currentDate } from '../lib/dates.js';
import { conflict } from '../lib/refusals.js';
import { hashToken, randomToken } from '../lib/secrets.js';
import { tellHq } from '../realtime/publish.js';
import { insertConsentRecords } from '../repositories/consentRecords.js';
import {
  closeGuardianLinks,
  insertGuardianLinks,
  markUnansweredAsAsked,
} from '../repositories/guardianLinks.js';
import { sourceOf } from './consentLog.js';
import { checkIsMinor } from './guardianConsent.js';
import { loadEvent } from './loadEvent.js';
import { changeParticipant, withParticipant } from './watch.js';

async function addLinks(tx, event, minors, record) {
  const at = currentDate(tx);
  if (at >= event.endAt) {
    throw conflict('EVENT_ENDED', 'The event has ended, so a link would no longer work.');
  }
  const links = minors.map(minor => ({ event, minor, token: randomToken() }));
  await insertGuardianLinks(
    tx.db,
    links.map(({ minor, token }) => ({ participantId: minor.id, tokenHash: hashToken(token) })),
  );
  await insertConsentRecords(
    tx.db,
    minors.map(({ id }) => ({ ...record, participantId: id, at })),
  );
  return links;
}

export async function replaceLink(ctx, session, id) {
  const source = await sourceOf(ctx, session);
  return withParticipant(ctx, id, async (tx, participant) => {
    checkIsMinor(participant);
    const type = (await closeGuardianLinks(tx.db, id)) ? 'link_replaced' : 'link_made';
    const [link] = await addLinks(tx, participant.event, [participant], { ...source, type });
    await changeParticipant(tx, participant, { changes: { guardianAskedAt: currentDate(tx) } });
    return link;
  });
}

/** A whole field can be minors. None of these is tracked, so one statement marks them all. */
export async function addMissingLinks(ctx, session, eventId, choice) {
  const record = { ...(await sourceOf(ctx, session)), type: 'link_made' };
  const event = await loadEvent(ctx, eventId);
  return inTransaction(ctx, async tx => {
    const minors = await markUnansweredAsAsked(tx.db, eventId, currentDate(tx), choice);
    tellHq(tx, eventId, 'changed', { what: ['participants'] });
    return addLinks(tx, event, minors, record);
  });
}
