// Progress along the course. Where the course passes one place several times, a position alone
// cannot say how far someone has come. So a few guesses are kept, each `[alongM, doubt]`, and each
// move adds doubt to the guesses that explain it badly. Behind a loop's start line, `alongM` is negative.
import { OFF_COURSE_M } from '../constants/index.js';
import { closestApproach, distanceM } from '../geo/index.js';
import { FASTEST_MPS } from './fixes.js';
import { isInStartArea } from './places.js';

const SMALLEST_MOVE_M = 15;
const ON_THE_LINE_M = 75;
const MOST_GUESSES = 4;
const MOST_DOUBT = 600;
// Between two guesses that explain a gap equally well, the shorter wins: finishing someone a lap
// early would leave them unwatched.
const DOUBT_PER_UNSEEN_M = 0.002;
const PACE_MARGIN = 1.5;

const SET_OFF_M = 100;
const MID_COURSE_SHARES = [0.15, 0.85];
const FINISH_SHARE = 0.9;
const FINISH_MARGIN_M = 100;

export const NO_PROGRESS = {
  guesses: [],
  placedFix: null,
  lowestM: 0,
  hasSetOff: false,
  wasMidCourse: false,
};

const alongOf = progress => progress.guesses[0]?.[0] ?? 0;

export const coveredM = ({ course }, progress) =>
  course ? Math.min(Math.max(alongOf(progress), 0), course.raceM) : 0;

/** Where on the course line they are, whatever the lap, or null before they have been on it. */
export function linePositionM({ course }, progress) {
  if (!course || progress.guesses.length === 0) return null;
  const metres = coveredM({ course }, progress);
  return metres === course.raceM ? course.line.lengthM : metres % course.line.lengthM;
}

function passesAt({ line }, fix) {
  const close = line.passesNear(fix, ON_THE_LINE_M);
  return close.length > 0 ? close : line.passesNear(fix, OFF_COURSE_M);
}

function firstGuesses(plan, passes, fix) {
  const { line, isLoop } = plan.course;
  const furthestM = (FASTEST_MPS * (fix.t - plan.startAt)) / 1000;
  return passes.map(({ alongM, offM }) => {
    const isYetToStart = isInStartArea(plan, fix) || alongM > furthestM;
    const isBehindLine = isLoop && isYetToStart && alongM > line.lengthM / 2;
    const guessM = isBehindLine ? alongM - line.lengthM : alongM;
    return [guessM, offM + Math.abs(guessM) * DOUBT_PER_UNSEEN_M];
  });
}

/** The metres of the race at which a pass comes round, in the laps on either side of `nearM`. */
function inLapsAround({ line, laps, isLoop }, pass, nearM) {
  const lap = Math.floor(nearM / line.lengthM);
  const [firstLap, lastLap] = isLoop ? [-1, laps] : [0, laps - 1];
  return [lap - 1, lap, lap + 1].map(
    each => Math.min(Math.max(each, firstLap), lastLap) * line.lengthM + pass.alongM,
  );
}

function nextGuesses(plan, { guesses, placedFix }, passes, fix) {
  const hopM = distanceM(placedFix, fix);
  const gapShare = (fix.t - placedFix.t) / Math.max(placedFix.t - plan.startAt, 1);
  const next = [];
  for (const [fromM, doubt] of guesses) {
    // They have come at least the straight hop, and at most somewhat more than their pace so far.
    const mostM = Math.max(hopM, PACE_MARGIN * fromM * gapShare);
    for (const pass of passes) {
      for (const toM of inLapsAround(plan.course, pass, fromM)) {
        const movedM = toM - fromM;
        const unexplainedM = Math.max(hopM - movedM, movedM - mostM, 0);
        next.push([toM, doubt + pass.offM + unexplainedM + Math.abs(movedM) * DOUBT_PER_UNSEEN_M]);
      }
    }
  }
  return next;
}

function keepLikeliest(guesses) {
  guesses.sort((a, b) => a[1] - b[1]);
  const [[, leastDoubt]] = guesses;
  const kept = [];
  for (const [alongM, doubt] of guesses) {
    if (kept.length === MOST_GUESSES || doubt - leastDoubt > MOST_DOUBT) break;
    const isNew = kept.every(([keptM]) => Math.abs(keptM - alongM) > SMALLEST_MOVE_M);
    if (isNew) kept.push([Math.round(alongM), Math.ceil(doubt - leastDoubt)]);
  }
  return kept;
}

/** Before the gun nothing counts, but where they stand is where "setting off" is measured from. */
function waitForGun(plan, fix) {
  const guesses = firstGuesses(plan, passesAt(plan.course, fix), fix);
  return {
    ...NO_PROGRESS,
    lowestM: guesses.length > 0 ? Math.max(keepLikeliest(guesses)[0][0], 0) : 0,
  };
}

export function followCourse(plan, progress, fix) {
  if (!plan.course) return progress;
  if (fix.t < plan.startAt) return waitForGun(plan, fix);
  const { placedFix } = progress;
  if (placedFix && distanceM(placedFix, fix) < SMALLEST_MOVE_M) {
    // Time spent standing is no gap in which they could have covered ground.
    return { ...progress, placedFix: { ...placedFix, t: fix.t } };
  }
  const passes = passesAt(plan.course, fix);
  if (passes.length === 0) return progress;

  const guesses = keepLikeliest(
    placedFix ? nextGuesses(plan, progress, passes, fix) : firstGuesses(plan, passes, fix),
  );
  const [[alongM]] = guesses;
  const share = alongM / plan.course.raceM;
  return {
    guesses,
    placedFix: { t: fix.t, lat: fix.lat, lon: fix.lon },
    lowestM: Math.min(progress.lowestM, Math.max(alongM, 0)),
    hasSetOff: progress.hasSetOff || alongM - progress.lowestM >= SET_OFF_M,
    wasMidCourse:
      progress.wasMidCourse || (share >= MID_COURSE_SHARES[0] && share <= MID_COURSE_SHARES[1]),
  };
}

/** Whether the move from `lastFix` to `fix` finishes the race. `before` and `after` are their progress. */
export function crossesFinish({ course, finish }, { lastFix, fix, before, after }) {
  if (!course || !lastFix || !before.wasMidCourse) return false;
  if (closestApproach(finish, lastFix, fix).offM > finish.radiusM) return false;
  // The fix may lie beyond the end of the line, where progress cannot follow.
  const reachedM = Math.max(alongOf(after), alongOf(before) + distanceM(lastFix, finish));
  const lastPassFromM = course.finishM - finish.radiusM - FINISH_MARGIN_M;
  return reachedM >= Math.max(FINISH_SHARE * course.raceM, lastPassFromM);
}
