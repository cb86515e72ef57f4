import { DEFAULT_CHECKPOINT_RADIUS_M, MINUTE_MS, TRACKING_LEAD_MIN } from '../constants/index.js';
import { createCourseLine } from '../geo/index.js';
import { createCourse } from './course.js';

export const windowOpensAt = startAt => startAt - TRACKING_LEAD_MIN * MINUTE_MS;

export const isInWindow = ({ opensAt, endAt }, moment) => moment >= opensAt && moment < endAt;

export function eventStatus({ isArmed, opensAt, endAt }, now) {
  if (now >= endAt) return 'ended';
  if (!isArmed) return 'draft';
  return now >= opensAt ? 'live' : 'armed';
}

/**
 * An event as the rules see it, worked out once. Times are epoch milliseconds, and `points` is
 * the course's [lat, lon] list, or null while there is none.
 */
export function createPlan({
  startAt,
  endAt,
  stopThresholdSec,
  laps = 1,
  points = null,
  checkpoints = [],
  staffPosts = [],
  dangerZones = [],
}) {
  const line = points && createCourseLine(points);
  const ofKind = wanted => checkpoints.filter(({ kind }) => kind === wanted);
  const circleAt = point => ({ ...point, radiusM: DEFAULT_CHECKPOINT_RADIUS_M });
  const start = ofKind('start')[0] ?? (line && circleAt(line.first));
  const finish = ofKind('finish')[0] ?? (line && circleAt(line.last));

  return {
    opensAt: windowOpensAt(startAt),
    startAt,
    endAt,
    stopThresholdMs: stopThresholdSec * 1000,
    course: line && createCourse(line, { laps, start, finish }),
    start,
    finish,
    aidStations: ofKind('aid'),
    checkpoints,
    staffPosts,
    dangerZones,
  };
}
