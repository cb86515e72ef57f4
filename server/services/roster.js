import { MAX_PARTICIPANTS } from '@lanterne/shared/constants';
import { bibKey } from '@lanterne/shared/rules';
import { conflict } from '../lib/refusals.js';
import { tellHq, tellPhone } from '../realtime/publish.js';
import { findNewestAlertOf } from '../repositories/alerts.js';
import { deleteParticipant, insertParticipants, listBibs } from '../repositories/roster.js';
import { participantView } from '../views/participant.js';
import { withLockedEvent } from './events.js';
import { changeMinorFlag, moveLedMinors } from './guardianConsent.js';
import { endSessionsOf } from './sessions.js';
import { changeParticipant, loadParticipant, withParticipant } from './watch.js';

const ROSTER_CHANGED = { what: ['participants'] };

function refuseTakenBib(error) {
  if (error.constraint !== 'one_participant_per_bib') throw error;
  const message = 'Someone on the roster already has this bib';
  throw conflict('BIB_TAKEN', message, { fields: { bib: message } });
}

/** Adds all of `people` or none. The caller holds the event's lock, which keeps the count true. */
export async function enrol(tx, eventId, people) {
  const total = (await listBibs(tx.db, eventId)).length + people.length;
  if (total > MAX_PARTICIPANTS) {
    const [most, wanted] = [MAX_PARTICIPANTS, total].map(count => count.toLocaleString('en'));
    throw conflict(
      'ROSTER_FULL',
      `An event holds at most ${most} participants, and this would make ${wanted}. Nobody was added.`,
    );
  }
  tellHq(tx, eventId, 'changed', ROSTER_CHANGED);
  const rows = people.map(person => ({
    group: '',
    phone: '',
    ...person,
    bibKey: bibKey(person.bib),
  }));
  return insertParticipants(tx.db, eventId, rows);
}

export const addParticipant = (ctx, eventId, person) =>
  withLockedEvent(ctx, eventId, async tx => {
    const [{ id }] = await enrol(tx, eventId, [person]);
    return participantView(await loadParticipant(tx, id));
  }).catch(refuseTakenBib);

export const editParticipant = (ctx, session, id, { isMinor, ...details }) =>
  withParticipant(ctx, id, async (tx, participant) => {
    const changes = { ...details, bibKey: bibKey(details.bib ?? participant.bib) };
    const renamed = await changeParticipant(tx, participant, { changes });
    const edited = await changeMinorFlag(tx, renamed, isMinor ?? participant.isMinor, session);
    const leadsAs = edited.isMinor ? null : edited.bib;
    if (leadsAs !== participant.bib) await moveLedMinors(tx, participant, leadsAs);
    tellHq(tx, edited.eventId, 'changed', ROSTER_CHANGED);
    tellPhone(tx, id, 'changed', ROSTER_CHANGED);
    return participantView(edited);
  }).catch(refuseTakenBib);

async function checkMayBeRemoved(tx, { id, name, alert, watch }) {
  if (alert) {
    throw conflict(
      'ALERT_UNCLOSED',
      `${name} has an alert that is not closed, so stays on the roster.`,
    );
  }
  if (watch.prompt) {
    throw conflict(
      'STOP_CHECK_PENDING',
      `${name} has stopped and has not yet answered "Are you OK?". Wait for the answer.`,
    );
  }
  // Removing them would erase the record of an incident.
  if (await findNewestAlertOf(tx.db, id)) {
    throw conflict(
      'ALERT_ON_RECORD',
      `${name} has an alert in the event's record. Mark them as withdrawn instead.`,
    );
  }
}

export const removeParticipant = (ctx, id) =>
  withParticipant(ctx, id, async (tx, participant) => {
    await checkMayBeRemoved(tx, participant);
    await endSessionsOf(tx, id, 'SIGNED_OUT');
    await deleteParticipant(tx.db, id);
    await moveLedMinors(tx, participant, null);
    tellHq(tx, participant.eventId, 'changed', ROSTER_CHANGED);
  });
