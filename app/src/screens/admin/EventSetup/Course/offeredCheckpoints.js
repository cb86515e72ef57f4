import { OFF_COURSE_M } from '@lanterne/shared/constants';
import { distanceM, toPoint } from '@lanterne/shared/geo';
import { t } from '../../../../i18n/index.js';

const SAME_PLACE_M = 10;

/**
 * For each end of the line that lacks its checkpoint, the call that puts one there. A start or
 * finish that an earlier course left behind is moved.
 */
export function offeredEnds(eventId, { course, checkpoints }, ruler) {
  const ends = { start: toPoint(course.points[0]), finish: toPoint(course.points.at(-1)) };

  return Object.entries(ends).flatMap(([kind, position]) => {
    const placed = checkpoints.find(checkpoint => checkpoint.kind === kind);
    if (placed && ruler.locate(placed).offM <= OFF_COURSE_M) return [];
    const call = placed
      ? { name: 'updateCheckpoint', args: { id: placed.id, ...position } }
      : {
          name: 'addCheckpoint',
          args: { id: eventId, kind, name: t(`setup.places.kinds.${kind}`), ...position },
        };
    return [{ kind, call }];
  });
}

/** The file's waypoints that are not aid stations yet, each with its `index` in the file. */
export function offeredWaypoints({ course, checkpoints }) {
  const stations = checkpoints.filter(({ kind }) => kind === 'aid');
  return course.waypoints
    .map((waypoint, index) => ({ ...waypoint, index }))
    .filter(waypoint => stations.every(station => distanceM(station, waypoint) > SAME_PLACE_M));
}
