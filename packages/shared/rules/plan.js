import { DEFAULT_CHECKPOINT_RADIUS_M, MINUTE_MS, TRACKING_LEAD_MIN } from '../constants/index.js';
import { createCourseLine, distanceM } from '../geo/index.js';

const LOOP_ENDS_WITHIN_M = 1000;
// A course drawn by hand or recorded by GPS can miss the finish circle by this much.
const LINE_ERROR_M = 50;

export const windowOpensAt = startAt => startAt - TRACKING_LEAD_MIN * MINUTE_MS;

export const isInWindow = ({ opensAt, endAt }, moment) => moment >= opensAt && moment < endAt;

export function eventStatus({ isArmed, opensAt, endAt }, now) {
  if (now >= endAt) return 'ended';
  if (!isArmed) return 'draft';
  return now >= opensAt ? 'live' : 'armed';
}

/** How far into the race the course passes the finish for the last time; 0 if it never does. */
function lastFinishPassM(line, finish, laps, isLoop) {
  const passes = line.passesNear(finish, finish.radiusM + LINE_ERROR_M);
  if (passes.length === 0) return 0;
  const lastM = Math.max(...passes.map(pass => pass.alongM));
  const isPastTheStartLine = isLoop && lastM < line.lengthM / 2;
  return (isPastTheStartLine ? laps : laps - 1) * line.lengthM + lastM;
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
  const finish =
    ofKind('finish')[0] ?? (line && { ...line.last, radiusM: DEFAULT_CHECKPOINT_RADIUS_M });
  const isLoop = line !== null && distanceM(line.first, line.last) <= LOOP_ENDS_WITHIN_M;

  return {
    opensAt: windowOpensAt(startAt),
    startAt,
    endAt,
    stopThresholdMs: stopThresholdSec * 1000,
    course: line && {
      line,
      laps,
      isLoop,
      raceM: laps * line.lengthM,
      finishM: lastFinishPassM(line, finish, laps, isLoop),
    },
    start: ofKind('start')[0] ?? line?.first ?? null,
    finish,
    aidStations: ofKind('aid'),
    checkpoints,
    staffPosts,
    dangerZones,
  };
}
