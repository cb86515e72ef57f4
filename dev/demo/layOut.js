import { fromMetres } from '@lanterne/shared/geo';
import { toGpx } from '../gpx.js';
import { iso } from '../standIns/records.js';
import { generateLoop, walkAlong } from './course.js';
import { toRosterCsv } from './people.js';

/** Makes an event through the API. Places are given by their share of the way round. */
export async function layOutEvent(
  { admin },
  { loop, startAt, endAt, aid, posts, zones, people, ...fields },
) {
  const points = generateLoop(loop);
  const course = walkAlong(points);
  const at = share => course.at(share * course.lengthM);
  const event = await admin.call('createEvent', {
    ...fields,
    startAt: iso(startAt),
    endAt: iso(endAt),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    hqPhone: '010-5550-9000',
    emergencyPhone: '010-5550-9119',
  });
  const call = (name, args) => admin.call(name, { id: event.id, ...args });

  await call('importCourse', { bytes: toGpx(points) });
  await call('addCheckpoint', { name: 'Start', kind: 'start', ...at(0) });
  await call('addCheckpoint', { name: 'Finish', kind: 'finish', ...at(1) });
  for (const [name, share] of Object.entries(aid))
    await call('addCheckpoint', { name, kind: 'aid', ...at(share) });
  for (const [label, share] of Object.entries(posts))
    await call('addStaffPost', { label, ...fromMetres(at(share), { x: 20, y: 20 }) });
  for (const { share, radiusM, ...zone } of zones)
    await call('addDangerZone', { ...zone, circle: { ...at(share), radiusM } });
  await call('importRoster', { bytes: toRosterCsv(people) });

  return { ...event, startAt, points, course, call };
}
