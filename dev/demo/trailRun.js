// The demo's second event: its tracking window opens one minute from now.
import { HOUR_MS, MINUTE_MS } from '@lanterne/shared/constants';
import { iso } from '../standIns/records.js';
import { layOutEvent } from './layOut.js';
import { addMinors } from './minors.js';
import { person } from './people.js';

const SPARE_BIBS = [person(101, { name: 'Min Lee' }), person(102, { name: 'Noor Haddad' })];

const timesFrom = now => ({ startAt: now + 31 * MINUTE_MS, endAt: now + 2 * HOUR_MS });

export async function prepareTrailRun(server) {
  const event = await layOutEvent(server, {
    name: 'Heron Lake Trail Run',
    sport: 'mountain_running',
    ...timesFrom(server.now()),
    loop: { centre: { lat: 37.88, lon: 127.7 }, radiusM: 1100, climbM: 90 },
    aid: { 'Boathouse aid': 0.5 },
    posts: { 'Ridge post': 0.3, 'Dam post': 0.75 },
    zones: [{ label: 'Scree slope', share: 0.38, radiusM: 150, note: 'Loose rock. On foot only.' }],
    people: [...SPARE_BIBS, ...Array.from({ length: 30 }, (_, index) => person(103 + index))],
  });
  const spareStaff = [await event.call('addResponder', { name: 'Sweeper', role: 'medic' })];
  await event.call('armEvent');
  return {
    ...event,
    previewFromM: 0,
    spareBibs: [...SPARE_BIBS, ...(await addMinors(server, event))],
    spareStaff,
    /** Delays the start as an organizer would, for whoever missed the window opening. */
    putBack() {
      const { startAt, endAt } = timesFrom(server.now());
      return event.call('updateEvent', { startAt: iso(startAt), endAt: iso(endAt) });
    },
  };
}
