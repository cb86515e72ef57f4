// What the passing of time does to a watch. A deadline that does not apply is Infinity.
import {
  MINUTE_MS,
  OFF_COURSE_M,
  PROMPT_MS,
  SECOND_MS,
  SIGNAL_LOSS_MS,
} from '../../constants/index.js';
import { aidStationAt, dangerZoneAt, isInStartArea } from '../places.js';
import { lastFixOf, raiseAlarm } from './memory.js';

const CATCH_UP_MS = MINUTE_MS;
const NEXT_BATCH_MS = 30 * SECOND_MS;

/** Until when newer fixes are to be expected: the rest of a backlog, or what an outage held up. */
function caughtUpAt({ watch, listeningSince }) {
  const unheardMs = listeningSince - watch.heardAt;
  if (unheardMs > 0) return listeningSince + Math.min(unheardMs, CATCH_UP_MS);
  return watch.hasBacklog ? watch.heardAt + NEXT_BATCH_MS : -Infinity;
}

const isWatched = ({ watch }) => watch.isTracking && !watch.result && watch.recent.length > 0;

function isStopExcused({ plan, watch, alert, now }) {
  // A start that is put back undoes everyone's setting off.
  const hasSetOff = watch.progress.hasSetOff && now >= plan.startAt;
  const isWaitingToStart = !hasSetOff && isInStartArea(plan, watch.stop);
  const isLookedAfter = watch.isKnownDown || (alert?.status === 'on_scene' && !alert.isReassured);
  const isAnswered = watch.stopClockFrom !== null && lastFixOf(watch).t <= watch.stopClockFrom;
  return isWaitingToStart || isLookedAfter || isAnswered || aidStationAt(plan, watch.stop);
}

export function stopDueAt(step) {
  const { plan, watch } = step;
  if (!isWatched(step) || !watch.stop || isStopExcused(step)) return Infinity;
  const thresholdMs = plan.stopThresholdMs / (dangerZoneAt(plan, watch.stop) ? 2 : 1);
  const since = Math.max(watch.stop.since, watch.stopClockFrom ?? -Infinity);
  // Silence counts as staying still, but not for someone last seen inching up a climb.
  if (watch.stop.isCreeping && lastFixOf(watch).t < since + thresholdMs) return Infinity;
  const checkedFrom = !plan.course || watch.offCourseM > OFF_COURSE_M ? plan.startAt : -Infinity;
  return Math.max(since + thresholdMs, checkedFrom, caughtUpAt(step));
}

function silenceDueAt(step) {
  const { plan, watch } = step;
  if (!isWatched(step) || watch.isSilenceRaised) return Infinity;
  return Math.max(lastFixOf(watch).t + SIGNAL_LOSS_MS, plan.startAt, caughtUpAt(step));
}

function checkStop(step) {
  const { plan, watch, alert, now } = step;
  const kind = dangerZoneAt(plan, watch.stop) ? 'danger_zone' : 'stopped';
  const stillSince = watch.stop.since;
  watch.promptId += 1;
  watch.troubleSpot = watch.stop;

  // HQ already has them as down, and is relying on a reassurance that no longer holds.
  if (alert && alert.kind !== 'signal_lost') {
    raiseAlarm(step, kind, { stillSince });
    return;
  }
  watch.prompt = { at: now, deadlineAt: now + PROMPT_MS, kind, stillSince };
  step.happenings.push({ type: 'prompt' });
}

/** Their phone stopped at the old end, and learns of the new one only when it is opened. */
export function followLaterEnd({ plan, watch, now }) {
  if (!watch.hasEnded || now >= plan.endAt) return;
  Object.assign(watch, {
    hasEnded: false,
    isTracking: false,
    untracked: watch.result ? null : 'reopened',
  });
}

export function passDeadlines(step) {
  const { plan, watch, now } = step;
  if (watch.prompt?.deadlineAt <= now) {
    const { kind, stillSince, at } = watch.prompt;
    raiseAlarm(step, kind, { stillSince, promptedAt: at });
  }
  if (now >= plan.endAt) {
    // The end closes tracking, not incidents.
    watch.hasEnded ||= step.hasConsent && !watch.prompt && !step.alert;
    return;
  }

  if (!watch.prompt && stopDueAt(step) <= now) checkStop(step);
  if (!watch.prompt && silenceDueAt(step) <= now) {
    watch.isSilenceRaised = true;
    raiseAlarm(step, 'signal_lost');
  }
}

/** When the watch must next be looked at if nothing is heard, or null. */
export function nextDueAt(step) {
  const { plan, watch, hasConsent, now } = step;
  if (watch.prompt) return watch.prompt.deadlineAt;
  if (now >= plan.endAt || watch.result || !hasConsent) return null;
  return Math.min(stopDueAt(step), silenceDueAt(step), plan.endAt);
}
