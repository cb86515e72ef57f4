import { randomUUID } from 'node:crypto';
import { sampleRecords } from '../../dev/standIns/records.js';
import { pointAt } from '../../dev/testEvent.js';

const records = sampleRecords();

export const saved = fields => ({ id: randomUUID(), eventId: records.event.id, ...fields });

export const sampleResponder = () => ({ ...records.responder, staffCode: 'RNWU6CHH' });

/** A course through [metres east, metres north, metres from the start] points: by default 10 km east. */
export function sampleCourse({
  through = [
    [0, 0, 0],
    [10_000, 0, 10_000],
  ],
  ...changes
} = {}) {
  const points = through.map(([eastM, northM, alongM]) => {
    const { lat, lon } = pointAt(eastM, northM);
    return [lat, lon, null, alongM];
  });
  return { lengthM: through.at(-1)[2], points, pieces: [], waypoints: [], ...changes };
}

export const sampleLayout = changes => ({ ...records.layout, course: sampleCourse(), ...changes });

export const sampleCheckpoint = (kind, name, position) =>
  saved({ kind, name, radiusM: 30, ...position });

const REQUIRED = ['course', 'finish', 'roster', 'responders'];
const NOTED = ['hq_phone', 'emergency_phone', 'field_size', 'guardians'];

/** Everything is done, apart from what `changes` says of an item. */
export const sampleChecklist = (changes = {}) =>
  [...REQUIRED, ...NOTED].map(item => ({
    item,
    isDone: true,
    isRequired: REQUIRED.includes(item),
    count: REQUIRED.includes(item) ? 1 : 0,
    ...changes[item],
  }));
