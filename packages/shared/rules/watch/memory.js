// A watch is what the rules remember of one participant. It is plain JSON, stored with them.
import { ALERT_KINDS } from '../../constants/index.js';
import { NO_PROGRESS } from '../progress.js';

const NO_POSITIONS = {
  /** The fixes that a stop could be made of, oldest first, as [t, lat, lon, accuracyM, speedMps]. */
  recent: [],
  /** `{ since, lat, lon, isCreeping }` while the fixes show them still. */
  stop: null,
  /** Where they were when the prompt or alert began. Leaving it counts as moving on. */
  troubleSpot: null,
  offCourseM: null,
  aidStay: null,
};

export const NEW_WATCH = {
  ...NO_POSITIONS,
  progress: NO_PROGRESS,
  wasNearCourse: false,
  jumpsInARow: 0,
  isTracking: false,
  untracked: null,
  /** `finished` or `withdrawn`. */
  result: null,
  hasEnded: false,
  heardAt: null,
  hasBacklog: false,
  /** Counts prompts and alarms, so that an answer to one cannot clear the next. */
  promptId: 0,
  /** `{ at, deadlineAt, kind, stillSince }` while "are you OK?" waits for an answer. */
  prompt: null,
  stopClockFrom: null,
  /** HQ knows that they are down, and nothing since has said otherwise. */
  isKnownDown: false,
  isSilenceRaised: false,
  permissionLostAt: null,
};

export const packFix = ({ t, lat, lon, accuracyM, speedMps }) => [t, lat, lon, accuracyM, speedMps];
export const unpackFix = ([t, lat, lon, accuracyM, speedMps]) => ({
  t,
  lat,
  lon,
  accuracyM,
  speedMps,
});

export const lastFixOf = ({ recent }) => (recent.length > 0 ? unpackFix(recent.at(-1)) : null);

export const withoutPositions = watch => ({
  ...watch,
  ...NO_POSITIONS,
  progress: { ...watch.progress, placedFix: null },
});

export function stateOf({ plan, watch, alert, hasConsent, now }) {
  if (watch.result) return watch.result;
  if (watch.hasEnded) return 'ended';
  if (watch.prompt) return 'stopped';
  if (alert) return 'alerting';
  if (!hasConsent) return 'registered';
  return watch.isTracking && now >= plan.opensAt ? 'tracking' : 'waiting';
}

/** Opens an alert, or sounds the open one again and raises its kind if this is worse. */
export function raiseAlarm(step, cause, details = {}) {
  const { watch, alert } = step;
  const isWorse = !alert || ALERT_KINDS.indexOf(cause) > ALERT_KINDS.indexOf(alert.kind);
  const kind = isWorse ? cause : alert.kind;
  step.alert = { status: 'open', ...alert, kind, isReassured: false };
  step.happenings.push({ type: 'alarm', cause, kind, isWorse, ...details });
  if (cause !== 'signal_lost') Object.assign(watch, { prompt: null, isKnownDown: true });
}

/** Notes on the open alert a sign that they are well, and watches for the next stop. */
export function reassure(step, by) {
  step.watch.isKnownDown = false;
  step.alert = { ...step.alert, isReassured: true };
  step.happenings.push({ type: 'reassured', by });
}
