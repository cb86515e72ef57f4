// Where the course passes one place several times, a position alone cannot say how far someone has
// come. So a few guesses are kept, each `[alongM, doubt]`, likeliest first. Doubt is the metres of
// travel that a guess fails to explain. Behind the start line, `alongM` is negative.
import { MINUTE_MS, OFF_COURSE_M } from '../constants/index.js';
import { distanceM } from '../geo/index.js';
import { LINE_ERROR_M } from './course.js';
import { FASTEST_MPS } from './fixes.js';
import { isInStartArea } from './places.js';

export const SMALLEST_MOVE_M = 15;
const MOST_GUESSES = 6;
// Ground that no fix shows is counted only on good evidence: finishing someone a lap early would
// leave them unwatched.
const DOUBT_PER_UNSEEN_M = 0.25;
const DOUBT_PER_TOO_FAST_M = 2;
// More than going backwards, which fails to explain each metre twice.
const DOUBT_PER_DETOUR_M = 3;
// In a gap they may have gone somewhat faster than their pace so far.
const PACE_MARGIN = 1.5;
const SHORT_CUT_M = 600;
const STRETCH_M = 1000;

/** Laps on one road are never drawn quite alike, so being nearer to one of them says nothing. */
const offTheRoadM = pass => Math.max(pass.offM - LINE_ERROR_M, 0);

/** Where a stretch of the course bends back on itself, they are on the side that the fix is on. */
function passesAt(course, fix) {
  const passes = course.passesNear(fix, OFF_COURSE_M);
  const onRoad = passes.filter(pass => offTheRoadM(pass) === 0);
  const isOwnStretch = pass =>
    onRoad.every(other => Math.abs(other.alongM - pass.alongM) > STRETCH_M);
  return passes.filter(pass => onRoad.includes(pass) || isOwnStretch(pass));
}

function firstGuesses(plan, passes, fix) {
  const { line, isLoop } = plan.course;
  const isAtStart = isInStartArea(plan, fix);
  const furthestM = (FASTEST_MPS * (fix.t - plan.startAt)) / 1000;
  // A start pen may lie beside a later part of the course.
  const pen = isAtStart ? [{ alongM: 0, offM: distanceM(plan.start, fix) }] : [];
  return [...passes, ...pen].map(pass => {
    const isYetToStart = isAtStart || pass.alongM > furthestM;
    const isBehindLine = isLoop && isYetToStart && pass.alongM > line.lengthM / 2;
    const guessM = isBehindLine ? pass.alongM - line.lengthM : pass.alongM;
    return [guessM, pass.offM + Math.abs(guessM) * DOUBT_PER_UNSEEN_M];
  });
}

/** The metres of the race at which a pass comes round, just before and just after `nearM`. */
function inLapsAround({ line, laps, isLoop }, pass, nearM) {
  const lap = Math.floor((nearM - pass.alongM) / line.lengthM);
  const [firstLap, lastLap] = isLoop ? [-1, laps] : [0, laps - 1];
  return [lap, lap + 1].map(
    each => Math.min(Math.max(each, firstLap), lastLap) * line.lengthM + pass.alongM,
  );
}

/** Where a guess may have gone. They have come at least `hopM`, and at most `mostM`. */
function movesFrom(course, fromM, passes, { hopM, mostM }) {
  const moves = [];
  for (const pass of passes) {
    for (const toM of inLapsAround(course, pass, fromM)) {
      const movedM = toM - fromM;
      const unexplainedM = Math.max(hopM - movedM, (movedM - mostM) * DOUBT_PER_TOO_FAST_M, 0);
      const unseenM = Math.max(movedM - hopM, 0);
      const doubt = Math.min(offTheRoadM(pass), hopM) + unexplainedM + unseenM * DOUBT_PER_UNSEEN_M;
      moves.push({ toM, doubt, isShortCut: movedM - mostM > SHORT_CUT_M });
    }
  }
  const detour = { toM: fromM, doubt: hopM * DOUBT_PER_DETOUR_M };
  const isLikely = move => move.doubt <= detour.doubt;
  if (moves.some(isLikely)) return moves.filter(move => isLikely(move) || !move.isShortCut);
  // On another part of the course, only later fixes can tell a short cut from a stray fix.
  return [...moves, detour];
}

function nextGuesses(plan, { guesses, placedFix }, passes, fix) {
  const hopM = distanceM(placedFix, fix);
  const gapShare = (fix.t - placedFix.t) / Math.max(placedFix.t - plan.startAt, MINUTE_MS);
  const [[likeliestM]] = guesses;
  const mostM = Math.max(hopM, PACE_MARGIN * likeliestM * gapShare);
  return guesses.flatMap(([fromM, doubt]) => {
    const moves = movesFrom(plan.course, fromM, passes, { hopM, mostM });
    return moves.map(move => [move.toM, doubt + move.doubt]);
  });
}

function keepLikeliest(guesses) {
  guesses.sort((a, b) => a[1] - b[1]);
  const [[, leastDoubt]] = guesses;
  const kept = [];
  for (const [alongM, doubt] of guesses) {
    if (kept.length === MOST_GUESSES) break;
    const isNew = kept.every(([keptM]) => Math.abs(keptM - alongM) > SMALLEST_MOVE_M);
    if (isNew) kept.push([Math.round(alongM), Math.round(doubt - leastDoubt)]);
  }
  return kept;
}

/** The guesses after the move from `progress.placedFix` to `fix`, or null if that is off course. */
export function reviseGuesses(plan, progress, fix) {
  const passes = passesAt(plan.course, fix);
  if (passes.length === 0) return null;
  return keepLikeliest(
    progress.placedFix ? nextGuesses(plan, progress, passes, fix) : firstGuesses(plan, passes, fix),
  );
}
