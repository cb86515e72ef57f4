// The stop rule. A still phone wanders and throws stray fixes, so a run of fixes is a stop when
// most of them lie around one spot, given their accuracy, and they show no steady progress.
import { distanceM } from '../geo/index.js';
import { centroid, median, middleOf, trendOf } from './scatter.js';

const STILL_RADIUS_M = 25;
const STILL_SPEED_MPS = 0.5;
const SHARE_AT_SPOT = 0.75;
const STEADY_FROM = 0.6;
const CREEPING_FROM = 0.9;
const MOVED_ON_M = 50;
// Every run at the default threshold, and a sample of the hundreds that a long one gives.
const MOST_RUNS_TRIED = 45;
export const FIXES_TO_BE_SURE = 3;

/** The newest fixes are all over 50 m from the spot, and clearly beyond their own accuracy. */
export const hasMovedOn = (fixes, spot) =>
  fixes.length >= FIXES_TO_BE_SURE &&
  fixes
    .slice(-FIXES_TO_BE_SURE)
    .every(fix => distanceM(fix, spot) > Math.max(MOVED_ON_M, 3 * fix.accuracyM));

function isPlainlyStill(fixes) {
  const centre = centroid(fixes);
  const speeds = fixes.map(fix => fix.speedMps).filter(speed => speed !== null);
  return (
    fixes.every(fix => distanceM(fix, centre) <= STILL_RADIUS_M) &&
    (speeds.length === 0 || median(speeds) < STILL_SPEED_MPS)
  );
}

function isProgressing(fixes) {
  const { metres, speedMps, steadiness } = trendOf(fixes);
  return steadiness >= STEADY_FROM && (metres > 2 * STILL_RADIUS_M || speedMps >= STILL_SPEED_MPS);
}

function isStillDespiteNoise(fixes, spot) {
  const isAtSpot = fix =>
    distanceM(fix, spot) <= STILL_RADIUS_M + Math.hypot(fix.accuracyM, spot.accuracyM);
  return (
    fixes.length >= FIXES_TO_BE_SURE &&
    isAtSpot(fixes[0]) &&
    fixes.filter(isAtSpot).length >= SHARE_AT_SPOT * fixes.length &&
    !isProgressing(fixes)
  );
}

/** Steady travel to the very end, too slow to have left the spot yet. */
function isCreeping(fixes) {
  if (fixes.length < 2 * FIXES_TO_BE_SURE) return false;
  const whole = trendOf(fixes);
  const end = trendOf(fixes.slice(-Math.ceil(fixes.length / 3)));
  return (
    whole.steadiness >= CREEPING_FROM &&
    whole.metres > STILL_RADIUS_M &&
    end.speedMps > whole.speedMps / 2
  );
}

/**
 * The longest stop that the fixes end in, as `{ since, lat, lon, isCreeping }`, or null. The fixes
 * must show it for at least `shortestMs`.
 */
export function findStop(fixes, shortestMs) {
  const stride = Math.ceil(fixes.length / MOST_RUNS_TRIED);
  for (let from = 0; from < fixes.length - 1; from += stride) {
    const run = fixes.slice(from);
    if (run.at(-1).t - run[0].t < shortestMs) return null;
    const spot = middleOf(run);
    if (!hasMovedOn(run, spot) && (isPlainlyStill(run) || isStillDespiteNoise(run, spot))) {
      return { since: run[0].t, lat: spot.lat, lon: spot.lon, isCreeping: isCreeping(run) };
    }
  }
  return null;
}

/** The fixes travel, in a way that neither wander nor one stray fix can imitate. */
export function showsMovement(fixes) {
  if (fixes.length < FIXES_TO_BE_SURE) return false;
  const [first, middle, last] = [fixes[0], fixes[Math.floor(fixes.length / 2)], fixes.at(-1)];
  const noiseM = Math.max(first.accuracyM, middle.accuracyM, last.accuracyM);
  return (
    Math.min(distanceM(first, middle), distanceM(middle, last)) > noiseM &&
    distanceM(first, last) > STILL_RADIUS_M + noiseM &&
    isProgressing(fixes)
  );
}
