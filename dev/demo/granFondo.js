// The demo's main event: its leaders are nearly home, and trouble is about to show.
import { HOUR_MS, MAX_PARTICIPANTS, MINUTE_MS, SECOND_MS } from '@lanterne/shared/constants';
import { layOutEvent } from './layOut.js';
import { chance, guardianOf, minor, person } from './people.js';
import { createSimulatedResponder } from './simulatedResponder.js';
import { createSimulatedRider } from './simulatedRider.js';

const SPARE_BIBS = [
  person(9001, { name: 'Alex Rider' }),
  person(9002, { name: 'Sam Rider' }),
  person(9003, { name: 'Kim Rider' }),
];
const AID = { 'Sawmill aid': 0.24, 'Larch Pass aid': 0.5, 'Reservoir aid': 0.78 };
const RESPONDERS = [
  ['Moto 1', 'staff', 0.4],
  ['Dr Imani Seo', 'medic', 0.56],
  ['Moto 2', 'staff', 0.67],
  ['Ambulance 1', 'medic', 0.73],
  ['Ambulance 2', 'medic', 0.92],
];
const SILENT_MINOR = 12;
const NEVER_SIGNS_IN_EVERY = 37;

/** What goes wrong, by bib. The real rules turn the first three into alerts within two minutes. */
function storiesOf({ course, startAt }, now) {
  const reaches = (share, at) => ({
    speedMps: (share * course.lengthM) / ((at - startAt) / SECOND_MS),
  });
  const stops = (share, agoMs) => ({ ...reaches(share, now - agoMs), stopsAt: now - agoMs });
  return {
    4: { ...stops(0.44, 20 * SECOND_MS), helpAt: now + 10 * SECOND_MS },
    9: stops(0.62, 140 * SECOND_MS),
    [SILENT_MINOR]: { ...reaches(0.76, now), silentFrom: now - 9.3 * MINUTE_MS, battery: 0.03 },
    15: stops(AID['Larch Pass aid'], 24 * MINUTE_MS),
    17: { ...reaches(0.58, now), battery: 0.09 },
    19: { ...reaches(0.42, now), straysFrom: now - 5 * MINUTE_MS },
    20: { ...reaches(0.7, now), noGpsFrom: now - 2 * MINUTE_MS },
  };
}

export async function startGranFondo(server, fieldSize) {
  const startAt = Math.floor((server.now() - 100 * MINUTE_MS) / MINUTE_MS) * MINUTE_MS;
  const numbers = Array.from(
    { length: Math.min(fieldSize, MAX_PARTICIPANTS - SPARE_BIBS.length) },
    (_, index) => index + 1,
  );
  const field = numbers.map(number =>
    number % 40 === SILENT_MINOR ? minor(number) : person(number),
  );
  const event = await layOutEvent(server, {
    name: 'Larch Valley Gran Fondo',
    sport: 'road_cycling',
    startAt,
    endAt: startAt + 5 * HOUR_MS,
    loop: { centre: { lat: 37.62, lon: 128.2 }, radiusM: 9500, climbM: 420 },
    aid: AID,
    posts: { 'Post 1': 0.12, 'Post 2': 0.36, 'Post 3': 0.6, 'Post 4': 0.87 },
    zones: [
      {
        label: 'Gorge descent',
        share: 0.62,
        radiusM: 900,
        note: 'Steep drop behind the barrier. Come from above and park in the lay-by.',
      },
      { label: 'Cattle grids', share: 0.3, radiusM: 500, note: 'Slippery when wet.' },
    ],
    people: [...field, ...SPARE_BIBS],
  });
  const at = share => event.course.at(share * event.course.lengthM);

  const phones = [];
  for (const [index, [name, role, share]] of RESPONDERS.entries()) {
    const responder = await event.call('addResponder', {
      name,
      role,
      phone: `010-5550-910${index}`,
    });
    phones.push(await createSimulatedResponder(server, event, responder, at(share)));
  }
  const spareStaff = [
    await event.call('addResponder', { name: 'Spare medic', role: 'medic' }),
    await event.call('addResponder', { name: 'Spare marshal', role: 'staff' }),
  ];
  await event.call('armEvent');

  for (const each of (await event.call('listParticipants')).filter(({ isMinor }) => isMinor)) {
    await event.call('recordGuardianConsent', { id: each.id, ...guardianOf(each) });
  }
  const stories = storiesOf(event, server.now());
  for (const each of field.filter(({ bib }) => bib % NEVER_SIGNS_IN_EVERY !== 0)) {
    const usual = { speedMps: 4.6 + 3.9 * (chance(each.bib, 3) + chance(each.bib, 4)) };
    phones.push(await createSimulatedRider(server, event, each, stories[each.bib] ?? usual));
  }

  return {
    ...event,
    phones,
    previewFromM: 0.64 * event.course.lengthM,
    spareBibs: SPARE_BIBS,
    spareStaff,
  };
}
