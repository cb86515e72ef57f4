import { MINUTE_MS, OFF_COURSE_M, SECOND_MS, SIGNAL_LOSS_MS } from '../../constants/index.js';
import { distanceM } from '../../geo/index.js';
import { isImpossibleJump, isUsableFix } from '../fixes.js';
import { aidStationAt } from '../places.js';
import { isInWindow } from '../plan.js';
import { crossesFinish, followCourse } from '../progress.js';
import { findStop, FIXES_TO_BE_SURE, hasMovedOn, showsMovement } from '../stop.js';
import { stopDueAt } from './deadlines.js';
import { packFix, reassure, unpackFix } from './memory.js';

const SAMPLE_EVERY_MS = 8 * SECOND_MS;
// No still phone wanders this far, so older fixes from further away cannot be part of a stop.
const LEFT_BEHIND_M = 300;
const STILL_BEFORE_SILENCE_MS = MINUTE_MS;
const FRESH_MS = MINUTE_MS;
// Wrong fixes come in bursts, and several may fall within a few seconds.
const LONGEST_BURST_MS = MINUTE_MS;

/** Keeps the newest few fixes, and before them an even sample of one threshold's worth. */
function remember({ stopThresholdMs }, recent, fix) {
  recent.push(fix);
  const sample = recent.length - FIXES_TO_BE_SURE - 1;
  if (sample > 0 && recent[sample].t - recent[sample - 1].t < SAMPLE_EVERY_MS) {
    recent.splice(sample, 1);
  }
  const newest = recent.filter(
    (each, index) =>
      each.t >= fix.t - LONGEST_BURST_MS || index >= recent.length - FIXES_TO_BE_SURE,
  );
  const isOldestSpare = () =>
    recent[1].t <= fix.t - stopThresholdMs ||
    newest.every(each => distanceM(each, recent[0]) > LEFT_BEHIND_M);
  while (recent.length > FIXES_TO_BE_SURE && isOldestSpare()) recent.shift();
}

/** When the phone keeps saying that it is far away, it was the earlier fix that was wrong. */
function isBelievable(watch, lastFix, fix) {
  watch.jumpsInARow = lastFix && isImpossibleJump(lastFix, fix) ? watch.jumpsInARow + 1 : 0;
  if (watch.jumpsInARow >= FIXES_TO_BE_SURE && fix.t - lastFix.t > LONGEST_BURST_MS) {
    watch.jumpsInARow = 0;
  }
  return watch.jumpsInARow === 0;
}

function travelTo(step, recent, fix) {
  const { plan, watch } = step;
  const lastFix = recent.at(-1);
  if (lastFix?.t >= fix.t || !isBelievable(watch, lastFix, fix)) return;

  // The way out of the circle after an undone finish must not finish them again.
  const from = watch.isTracking && lastFix ? lastFix : fix;
  const before = watch.progress;
  const after = followCourse(plan, before, fix);
  const { name } = aidStationAt(plan, fix) ?? {};
  if (name !== watch.aidStay?.name) watch.aidStay = name ? { name, since: fix.t } : null;
  Object.assign(watch, { progress: after, isTracking: true, untracked: null });
  remember(plan, recent, fix);

  if (crossesFinish(plan, { lastFix: from, fix, before, after })) {
    Object.assign(watch, { result: 'finished', prompt: null });
    step.happenings.push({ type: 'finished' });
  }
}

/** A stop that fills all the kept fixes began before them, when the earlier one at that spot did. */
function currentStop({ stopThresholdMs }, earlier, recent) {
  const stop = findStop(recent, Math.min(STILL_BEFORE_SILENCE_MS, stopThresholdMs / 2));
  const isSameStop = earlier && stop?.since === recent[0].t && !hasMovedOn(recent, earlier);
  const isWhole = recent.at(-1).t - recent[0].t >= stopThresholdMs;
  return isSameStop && isWhole ? { ...stop, since: Math.min(earlier.since, stop.since) } : stop;
}

function takeStock({ plan, watch }, recent) {
  watch.recent = recent.map(packFix);
  watch.stop = currentStop(plan, watch.stop, recent);
  watch.offCourseM = plan.course && Math.round(plan.course.line.distanceToM(recent.at(-1)));
  watch.wasNearCourse ||=
    !plan.course || watch.offCourseM <= OFF_COURSE_M || watch.progress.guesses.length > 0;
}

function noticeMovingOn(step, recent) {
  const { watch, now } = step;
  if (!watch.prompt && !watch.isKnownDown) return;
  watch.troubleSpot ??= recent.at(-1);
  if (!hasMovedOn(recent, watch.troubleSpot)) return;

  if (watch.isKnownDown) reassure(step, 'moving');
  // A backlog can show that they left one spot only to lie at another.
  else if (stopDueAt(step) > now) watch.prompt = null;
}

function noticeSignalBack(step, recent) {
  const { watch, alert, now } = step;
  const since = ageMs => Math.max(now - ageMs, watch.permissionLostAt ?? -Infinity);
  if (recent.at(-1).t > since(SIGNAL_LOSS_MS)) watch.isSilenceRaised = false;

  if (alert?.kind !== 'signal_lost') return;
  const isMoving = showsMovement(recent.filter(fix => fix.t > since(FRESH_MS)));
  if (isMoving && alert.status === 'open') {
    step.alert = null;
    step.happenings.push({ type: 'signal_returned' });
  } else if ((isMoving || watch.result) && !alert.isReassured) {
    reassure(step, 'moving');
  }
}

export function hearFixes(step, { fixes, hasMore = false }) {
  const { plan, watch, now } = step;
  if (!step.hasConsent || !isInWindow(plan, now)) return;
  Object.assign(watch, { heardAt: now, hasBacklog: hasMore });

  const recent = watch.recent.map(unpackFix);
  const lastFix = recent.at(-1);
  for (const fix of fixes) {
    if (watch.result) break;
    if (isUsableFix(plan, fix, now)) {
      step.keptFixes.push(fix);
      travelTo(step, recent, fix);
    }
  }
  if (recent.at(-1) === lastFix) return;

  // Only where the batch ends matters, so a backlog raises nothing for a stop that is over.
  takeStock(step, recent);
  noticeMovingOn(step, recent);
  noticeSignalBack(step, recent);
}
