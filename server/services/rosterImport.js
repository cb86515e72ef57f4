import { bibKey, isSameName } from '@lanterne/shared/rules';
import { partition, sortBy } from 'es-toolkit';
import { DateTime } from 'luxon';
import { readInWorker } from '../imports/readInWorker.js';
import { listBibs } from '../repositories/roster.js';
import { getEvent, withLockedEvent } from './events.js';
import { recordImportedConsents } from './guardianConsent.js';
import { enrol } from './roster.js';

const byBibKey = rows => new Map(rows.map(row => [row.bibKey, row]));

function whyNotAddedAgain(person, holder) {
  if (!isSameName(person.name, holder.name))
    return `The roster already gives this bib to ${holder.name}`;
  if (person.isMinor && !holder.isMinor) {
    return 'Already on the roster as an adult, but a minor in this file. Edit them on the roster';
  }
  return 'Already on the roster, and left unchanged';
}

/** Sorts a file's people into the `newcomers` and those `skipped` for what the roster holds. */
function compareWithRoster(people, roster) {
  const holders = byBibKey(roster);
  const [present, absent] = partition(people, person => holders.has(person.bibKey));
  const adults = byBibKey([...roster, ...absent].filter(person => !person.isMinor));
  const [unled, newcomers] = partition(
    absent,
    ({ consent }) => consent?.guardianBib && !adults.has(bibKey(consent.guardianBib)),
  );

  const skip = ({ row, bib }, reason) => ({ row, bib, reason });
  const skipped = [
    ...present.map(person => skip(person, whyNotAddedAgain(person, holders.get(person.bibKey)))),
    ...unled.map(minor =>
      skip(minor, `No adult in this event has the guardian's bib, ${minor.consent.guardianBib}`),
    ),
  ];
  return { newcomers, skipped };
}

export async function importRoster(ctx, session, eventId, { bytes, allAdults }) {
  const { startAt, timeZone, ageOfMajority } = await getEvent(ctx, eventId);
  const eventDay = DateTime.fromJSDate(startAt, { zone: timeZone }).toObject();
  const file = await readInWorker('roster', bytes, { eventDay, ageOfMajority, allAdults });

  return withLockedEvent(ctx, eventId, async tx => {
    const { newcomers, skipped } = compareWithRoster(file.people, await listBibs(tx.db, eventId));
    const added = byBibKey(await enrol(tx, eventId, newcomers));
    const consents = newcomers
      .filter(person => person.consent)
      .map(minor => ({ ...minor.consent, participantId: added.get(minor.bibKey).id }));
    await recordImportedConsents(tx, session, eventId, consents);
    return { added: added.size, skipped: sortBy([...file.skipped, ...skipped], ['row']) };
  });
}
