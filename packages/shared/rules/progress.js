// Setting off, progress along the course, and the finish.
import { closestApproach, distanceM } from '../geo/index.js';
import { isImpossibleJump } from './fixes.js';
import { reviseGuesses, SMALLEST_MOVE_M } from './guesses.js';
import { FIXES_TO_BE_SURE } from './stop.js';

const SET_OFF_M = 100;
const MID_COURSE_SHARES = [0.15, 0.85];
const FINISH_SHARE = 0.9;
const FINISH_MARGIN_M = 100;

export const NO_PROGRESS = {
  guesses: [],
  placedFix: null,
  lowestM: 0,
  fixesUnderWay: 0,
  hasSetOff: false,
  wasMidCourse: false,
};

const alongOf = progress => progress.guesses[0]?.[0] ?? 0;

export const coveredM = ({ course }, progress) =>
  course ? Math.min(Math.max(alongOf(progress), 0), course.raceM) : 0;

/** Where on the course line they are, whatever the lap, or null before they have been on it. */
export function linePositionM({ course }, progress) {
  if (!course || progress.guesses.length === 0) return null;
  const { line, laps, startM } = course;
  const metres = startM + coveredM({ course }, progress);
  return Math.abs(metres - laps * line.lengthM) < 1 ? line.lengthM : metres % line.lengthM;
}

function moveTo(plan, progress, fix) {
  const { placedFix } = progress;
  if (!plan.course || (placedFix && isImpossibleJump(placedFix, fix))) return progress;
  if (placedFix && distanceM(placedFix, fix) < SMALLEST_MOVE_M) {
    // Time spent standing is no gap in which they could have covered ground.
    return { ...progress, placedFix: { ...placedFix, t: fix.t } };
  }
  const guesses = reviseGuesses(plan, progress, fix);
  if (!guesses) return progress;

  const share = alongOf({ guesses }) / plan.course.raceM;
  return {
    ...progress,
    guesses,
    placedFix: { t: fix.t, lat: fix.lat, lon: fix.lon },
    wasMidCourse:
      progress.wasMidCourse || (share >= MID_COURSE_SHARES[0] && share <= MID_COURSE_SHARES[1]),
  };
}

/** Along the course or, where none leads from the start, in a straight line. */
function metresFromStart(plan, progress, fix) {
  if (plan.course?.leadsFromStart) return coveredM(plan, progress);
  return plan.start ? Math.round(distanceM(plan.start, fix)) : 0;
}

export function followCourse(plan, before, fix) {
  // Before the gun nothing counts, but where they stand is where setting off is measured from.
  if (fix.t < plan.startAt) {
    return { ...NO_PROGRESS, lowestM: metresFromStart(plan, moveTo(plan, NO_PROGRESS, fix), fix) };
  }
  const progress = moveTo(plan, before, fix);
  if (progress.hasSetOff) return progress;

  // One stray fix must not have someone checked who still waits for their wave.
  const outM = metresFromStart(plan, progress, fix);
  const fixesUnderWay = outM - before.lowestM >= SET_OFF_M ? before.fixesUnderWay + 1 : 0;
  return {
    ...progress,
    lowestM: Math.min(before.lowestM, outM),
    fixesUnderWay,
    hasSetOff: fixesUnderWay >= FIXES_TO_BE_SURE,
  };
}

/** Whether the move from `lastFix` to `fix` finishes the race. `before` and `after` are their progress. */
export function crossesFinish({ course, finish }, { lastFix, fix, before, after }) {
  if (!course || !before.wasMidCourse || !before.placedFix) return false;
  if (closestApproach(finish, lastFix, fix).offM > finish.radiusM) return false;
  if ([lastFix, before.placedFix].some(from => isImpossibleJump(from, fix))) return false;
  // The fix may lie beyond the end of the line, where progress cannot follow.
  const reachedM = Math.max(alongOf(after), alongOf(before) + distanceM(before.placedFix, finish));
  const lastPassFromM = course.finishM - finish.radiusM - FINISH_MARGIN_M;
  return reachedM >= Math.max(FINISH_SHARE * course.raceM, lastPassFromM);
}
