// Which fixes to believe. To the rules a fix is `{ t, lat, lon, accuracyM, speedMps }`, with `t`
// in epoch milliseconds.
import { SECOND_MS, WORST_ACCURACY_M } from '../constants/index.js';
import { distanceM } from '../geo/index.js';
import { isInWindow } from './plan.js';

export const FASTEST_MPS = 70;
const STRAY_M = 300;
const CLOCK_ERROR_MS = 30 * SECOND_MS;

/** Whether the fix may be stored. A receiver with no position yet reports 0, 0. */
export const isUsableFix = (plan, fix, now) =>
  isInWindow(plan, fix.t) &&
  fix.t <= now + CLOCK_ERROR_MS &&
  fix.accuracyM <= WORST_ACCURACY_M &&
  !(fix.lat === 0 && fix.lon === 0);

export const isImpossibleJump = (from, to) =>
  distanceM(from, to) > STRAY_M + (FASTEST_MPS * (to.t - from.t)) / 1000;
