import { followLaterEnd, nextDueAt, passDeadlines } from './deadlines.js';
import { hearFixes } from './hearFixes.js';
import { lastFixOf, raiseAlarm, reassure, stateOf } from './memory.js';

const LEAVING_OUTCOMES = ['evacuated', 'withdrawn'];

/** Leaving never undoes a finish or the end. */
function leave({ watch }) {
  if (watch.result || watch.hasEnded) return;
  Object.assign(watch, { result: 'withdrawn', prompt: null, untracked: null });
}

/** Everything that can happen to a participant, by the input's `type`. */
const HANDLERS = {
  time() {},

  fixes: hearFixes,

  ok(step, { promptId = step.watch.promptId }) {
    if (promptId !== step.watch.promptId) return;
    Object.assign(step.watch, { prompt: null, stopClockFrom: step.now });
    if (step.alert) reassure(step, 'tap');
  },

  /** The rider's call for help, or HQ's word from the radio. */
  trouble(step, { kind, position }) {
    step.watch.promptId += 1;
    step.watch.troubleSpot = position ?? lastFixOf(step.watch);
    raiseAlarm(step, kind);
  },

  mistake(step) {
    if (step.alert?.kind !== 'help') return;
    step.watch.stopClockFrom = step.now;
    reassure(step, 'mistake');
  },

  permission_lost(step) {
    const { plan, watch, now } = step;
    if (!watch.isTracking || watch.result || watch.isSilenceRaised || now >= plan.endAt) return;
    Object.assign(watch, { isSilenceRaised: true, permissionLostAt: now });
    raiseAlarm(step, 'signal_lost');
  },

  alert_closed(step, { outcome }) {
    step.alert = null;
    Object.assign(step.watch, { isKnownDown: false, stopClockFrom: step.now });
    // Only someone who has seen them can answer a waiting prompt in their place.
    if (outcome) step.watch.prompt = null;
    if (LEAVING_OUTCOMES.includes(outcome)) leave(step);
  },

  leave,

  /** `result` is `finished` or `withdrawn`, or null to undo either. */
  result({ watch }, { result }) {
    if (result) Object.assign(watch, { result, prompt: null, untracked: null });
    else if (watch.result)
      Object.assign(watch, { result, isTracking: false, stop: null, untracked: 'reopened' });
  },

  /** The phone may no longer report. A prompt that is already waiting runs its course. */
  tracking_ended({ watch }, { reason }) {
    if (watch.isTracking && !watch.result && !watch.hasEnded) watch.untracked = reason;
    Object.assign(watch, { isTracking: false, stop: null });
  },
};

/**
 * The one way in to the rules: what `input` does to a participant at `now`. It changes none of
 * its arguments.
 *
 * `alert` is their unclosed alert as `{ kind, status, isReassured }`, or null. `listeningSince` is
 * when the server last came back from being unable to hear phones.
 */
export function advanceWatch(
  { plan, watch, alert, hasConsent, now, listeningSince = -Infinity },
  input,
) {
  const step = {
    plan,
    watch: { ...watch },
    alert,
    hasConsent,
    now,
    listeningSince,
    happenings: [],
    keptFixes: [],
  };
  followLaterEnd(step);
  HANDLERS[input.type](step, input);
  passDeadlines(step);
  return {
    watch: step.watch,
    alert: step.alert,
    state: stateOf(step),
    dueAt: nextDueAt(step),
    happenings: step.happenings,
    keptFixes: step.keptFixes,
  };
}
