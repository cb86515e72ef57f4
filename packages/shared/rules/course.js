// A course as it is raced. Its metres count from the start, which need not be the line's first point.
import { distanceM } from '../geo/index.js';

const LOOP_ENDS_WITHIN_M = 1000;
// A course drawn by hand or recorded by GPS can miss the road by this much.
export const LINE_ERROR_M = 50;

const metresAt = (line, checkpoint) =>
  line.passesNear(checkpoint, checkpoint.radiusM + LINE_ERROR_M).map(pass => pass.alongM);

/** How far into the race the course passes the finish for the last time; 0 if it never does. */
function lastFinishPassM({ line, laps, isLoop, startM }, finish) {
  const passesM = metresAt(line, finish);
  if (passesM.length === 0) return 0;
  const lastM = Math.max(...passesM) - startM;
  const lapsBefore = isLoop ? laps - Math.round(lastM / line.lengthM) : laps - 1;
  return Math.max(lapsBefore * line.lengthM + lastM, 0);
}

export function createCourse(line, { laps, start, finish }) {
  const isLoop = distanceM(line.first, line.last) <= LOOP_ENDS_WITHIN_M;
  const startsM = metresAt(line, start).filter(alongM => isLoop || alongM < line.lengthM / 2);
  const leadsFromStart = startsM.length > 0;
  const startM = leadsFromStart ? Math.min(...startsM) : 0;
  const finishM = lastFinishPassM({ line, laps, isLoop, startM }, finish);
  const allLapsM = laps * line.lengthM;

  return {
    line,
    laps,
    isLoop,
    leadsFromStart,
    startM,
    finishM,
    raceM: Math.min(Math.max(finishM, allLapsM - startM), allLapsM),
    /** Each place in the first lap that is within `radiusM`, as `{ alongM, offM }`. */
    passesNear: (point, radiusM) =>
      line.passesNear(point, radiusM).map(({ alongM, offM }) => ({
        alongM: alongM - startM + (isLoop && alongM < startM ? line.lengthM : 0),
        offM,
      })),
  };
}
