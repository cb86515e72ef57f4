// A guardian's decision about a minor. The log keeps every one, and the participant the newest.
import { bibKey, isSameName } from '@lanterne/shared/rules';
import { currentDate } from '../lib/dates.js';
import { conflict, invalid } from '../lib/refusals.js';
import { tellPhone } from '../realtime/publish.js';
import { findAlert } from '../repositories/alerts.js';
import {
  insertConsentRecords,
  listRefusalsOfRemoved,
  setFirstGuardians,
} from '../repositories/consentRecords.js';
import { closeGuardianLinks } from '../repositories/guardianLinks.js';
import { findParticipantByBib, listParticipants } from '../repositories/participants.js';
import { listLedMinors } from '../repositories/roster.js';
import { participantView } from '../views/participant.js';
import { changeAlert } from './alerts.js';
import { endConsent } from './consent.js';
import { logConsent, sourceOf } from './consentLog.js';
import { actorName } from './sessions.js';
import { changeParticipant, withParticipant } from './watch.js';

/** What the record keeps of a guardian. */
export const detailsOf = ({ name, phone, relationship, basis, guardianBib }) => ({
  name,
  phone,
  relationship,
  basis,
  guardianBib: (basis === 'led_by_guardian' && guardianBib) || null,
});

/** The ride says nothing of age or guardians, and an unclosed alert carries its own copy of both. */
async function spreadTheNews(tx, { id, alert }) {
  tellPhone(tx, id, 'changed', { what: ['participants'] }, { isUrgent: true });
  if (alert) await changeAlert(tx, await findAlert(tx.db, alert.id), {});
}

async function checkGuardianBib(tx, event, { guardianBib }) {
  if (!guardianBib) return;
  const leader = await findParticipantByBib(tx.db, event.code, bibKey(guardianBib));
  if (!leader || leader.isMinor)
    throw invalid({ guardianBib: 'No adult in this event has this bib' });
}

/**
 * Records a guardian's decision, the record's `type`, about a locked minor. Anything but `given`
 * ends the minor's own consent, so they confirm afresh if the guardian agrees again.
 */
export async function applyDecision(tx, participant, record) {
  const details = detailsOf(record.guardian);
  const isGiven = record.type === 'given';
  if (isGiven) await checkGuardianBib(tx, participant.event, details);
  await logConsent(tx, participant, { ...record, guardian: details });

  const changes = { guardian: { ...details, decision: record.type, at: currentDate(tx) } };
  const changed = isGiven
    ? await changeParticipant(tx, participant, { changes })
    : await endConsent(tx, participant, changes);
  await spreadTheNews(tx, changed);
  return changed;
}

export function checkIsMinor({ name, isMinor }) {
  if (!isMinor)
    throw conflict('NOT_A_MINOR', `${name} is an adult, and needs no guardian's consent.`);
}

export async function recordSignedForm(ctx, session, id, form) {
  const recordedBy = await actorName(ctx, session);
  return withParticipant(ctx, id, async (tx, participant) => {
    checkIsMinor(participant);
    if (participant.guardian && !participant.guardianConsent && !form.isSignedSince) {
      throw conflict(
        'GUARDIAN_SAID_NO',
        `Consent was ${participant.guardian.decision}. Only a form signed since then counts.`,
      );
    }
    const changed = await applyDecision(tx, participant, {
      type: 'given',
      method: 'signed_form',
      recordedBy,
      wordingVersion: form.wordingVersion || null,
      guardian: form,
    });
    return participantView(changed);
  });
}

/** The links close too. Otherwise whoever holds one, perhaps the child, could undo the withdrawal. */
export async function withdrawByOrganizer(ctx, session, id) {
  const source = await sourceOf(ctx, session);
  return withParticipant(ctx, id, async (tx, participant) => {
    checkIsMinor(participant);
    const { guardian, guardianConsent } = participant;
    if (!guardianConsent) throw conflict('NO_GUARDIAN_CONSENT', 'There is no consent to withdraw.');

    const withdrawn = await applyDecision(tx, participant, {
      ...source,
      type: 'withdrawn',
      guardian,
    });
    await closeGuardianLinks(tx.db, id);
    const changes = { guardianAskedAt: null };
    return participantView(await changeParticipant(tx, withdrawn, { changes }));
  });
}

/** What someone agreed to as an adult is not a minor's confirmation, whatever a guardian once said. */
export async function changeMinorFlag(tx, participant, isMinor, session) {
  if (isMinor === participant.isMinor) return participant;
  await logConsent(tx, participant, {
    type: isMinor ? 'marked_minor' : 'marked_adult',
    method: 'organizer',
    recordedBy: await actorName(tx, session),
  });
  const changed = isMinor
    ? await endConsent(tx, participant, { isMinor })
    : await changeParticipant(tx, participant, { changes: { isMinor } });
  await spreadTheNews(tx, changed);
  return changed;
}

/**
 * Points the minors whom `adult` leads at `guardianBib`, or with null at nobody, since the old bib
 * may go to a stranger. The log keeps the bib as it was given.
 */
export async function moveLedMinors(tx, adult, guardianBib) {
  const isLed = ({ guardian }) => bibKey(guardian.guardianBib ?? '') === adult.bibKey;
  for (const { id } of (await listLedMinors(tx.db, adult.eventId)).filter(isLed)) {
    await withParticipant(tx, id, async (_tx, minor) => {
      if (!isLed(minor)) return;
      const changes = { guardian: { ...minor.guardian, guardianBib } };
      await spreadTheNews(tx, await changeParticipant(tx, minor, { changes }));
    });
  }
}

/** Either the name or the bib may have been corrected in the file since. */
const isAboutChild = (refusal, child, guardian) =>
  isSameName(refusal.participantName, child.name) ||
  (bibKey(refusal.bib) === child.bibKey && isSameName(refusal.guardian.name, guardian.name));

/**
 * Records the consents in a roster file, for minors added in this transaction. A child who was
 * removed after their guardian said no comes back with that no, whatever the file says.
 */
export async function recordImportedConsents(tx, session, eventId, consents) {
  if (consents.length === 0) return;
  const recordedBy = await actorName(tx, session);
  const at = currentDate(tx);
  const refusals = await listRefusalsOfRemoved(tx.db, eventId);
  const rows = refusals.length > 0 ? await listParticipants(tx.db, eventId) : [];
  const roster = new Map(rows.map(row => [row.id, row]));

  const records = consents.map(({ participantId, ...guardian }) => {
    const refusal = refusals.find(each => isAboutChild(each, roster.get(participantId), guardian));
    const decision = refusal
      ? { type: refusal.type, method: 'automatic', guardian: refusal.guardian }
      : { type: 'given', method: 'roster_file', recordedBy, guardian: detailsOf(guardian) };
    return { ...decision, participantId, at };
  });
  await insertConsentRecords(tx.db, records);
  await setFirstGuardians(
    tx.db,
    records.map(({ participantId, type, guardian }) => ({
      id: participantId,
      guardian: { ...guardian, decision: type, at },
    })),
  );
}
