import { AID_RADIUS_M } from '@lanterne/shared/constants';
import { distanceToPolygonM } from '@lanterne/shared/geo';
import { readInWorker } from '../imports/readInWorker.js';
import { notFound } from '../lib/refusals.js';
import { copyPieceToCourse, findCourse, replaceCourse } from '../repositories/course.js';
import { layoutChanged } from './eventChanges.js';
import { withLockedEvent } from './events.js';
import { loadEvent } from './loadEvent.js';

function warningsOf({ course, finish, aidStations, dangerZones }) {
  const warnings = aidStations.flatMap(station =>
    dangerZones
      .filter(zone => distanceToPolygonM(station, zone.polygon) <= AID_RADIUS_M)
      .map(zone => ({
        kind: 'zone_overlaps_aid',
        checkpointName: station.name,
        zoneLabel: zone.label,
      })),
  );
  if (course?.finishM === 0) {
    warnings.unshift({ kind: 'finish_off_course', checkpointName: finish.name, zoneLabel: null });
  }
  return warnings;
}

export async function getLayout(ctx, eventId) {
  const { plan } = await loadEvent(ctx, eventId);
  const { checkpoints, staffPosts, dangerZones } = plan;
  const course = await findCourse(ctx.db, eventId);
  return { course, checkpoints, staffPosts, dangerZones, warnings: warningsOf(plan) };
}

/** Runs `change(db)`, which gives what it changed or null if that is gone, and has the rules follow. */
export const changeLayout = (ctx, eventId, change) =>
  withLockedEvent(ctx, eventId, async tx => {
    const changed = await change(tx.db);
    if (!changed) throw notFound();
    await layoutChanged(tx, eventId);
    return changed;
  });

export async function importCourse(ctx, eventId, bytes) {
  const course = await readInWorker('course', bytes);
  return changeLayout(ctx, eventId, async db => {
    await replaceCourse(db, eventId, course);
    return findCourse(db, eventId);
  });
}

export const chooseCoursePiece = (ctx, eventId, index) =>
  changeLayout(ctx, eventId, async db => {
    const piece = await copyPieceToCourse(db, eventId, index);
    return piece && findCourse(db, eventId);
  });
