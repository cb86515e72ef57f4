import { bibKey, isSameName } from '@lanterne/shared/rules';
import { partition, sortBy } from 'es-toolkit';
import { DateTime } from 'luxon';
import { readInWorker } from '../imports/readInWorker.js';
import { listBibs } from '../repositories/roster.js';
import { getEvent, withLockedEvent } from './events.js';
import { enrol } from './roster.js';

function skipAsPresent({ row, bib, name }, holder) {
  const reason = isSameName(name, holder)
    ? 'Already on the roster, and left unchanged'
    : `This bib is already on the roster, for ${holder}`;
  return { row, bib, reason };
}

export async function importRoster(ctx, session, eventId, { bytes, allAdults }) {
  const { startAt, timeZone, ageOfMajority } = await getEvent(ctx, eventId);
  const eventDay = DateTime.fromJSDate(startAt, { zone: timeZone }).toObject();
  const file = await readInWorker('roster', bytes, { eventDay, ageOfMajority, allAdults });

  return withLockedEvent(ctx, eventId, async tx => {
    const holders = new Map((await listBibs(tx.db, eventId)).map(held => [held.bibKey, held.name]));
    const holderOf = person => holders.get(bibKey(person.bib));
    const [present, newcomers] = partition(file.people, holderOf);
    await enrol(tx, eventId, newcomers);

    const repeats = present.map(person => skipAsPresent(person, holderOf(person)));
    return { added: newcomers.length, skipped: sortBy([...file.skipped, ...repeats], ['row']) };
  });
}
