import { advanceWatch, createPlan, NEW_WATCH } from '@lanterne/shared/rules';

const toMs = seconds => seconds * 1000;

/** The recording's uploads and taps as inputs to the rules, in the order the server got them. */
function inputsOf({ fixes, okTapsS = [] }) {
  const uploads = new Map();
  for (const [t, lat, lon, accuracyM, speedMps, receivedS = t] of fixes) {
    if (!uploads.has(receivedS))
      uploads.set(receivedS, { at: toMs(receivedS), type: 'fixes', fixes: [] });
    uploads.get(receivedS).fixes.push({ t: toMs(t), lat, lon, accuracyM, speedMps });
  }
  const taps = okTapsS.map(seconds => ({ at: toMs(seconds), type: 'ok' }));
  return [...uploads.values(), ...taps].sort((a, b) => a.at - b.at);
}

function nameOf({ type, kind, isWorse }) {
  if (type === 'alarm') return isWorse ? `alert.${kind}` : null;
  return type === 'prompt' || type === 'finished' ? type : null;
}

/** Runs one participant's recording through the rules, and lists what happened as `{ atS, type }`. */
export function replay(recording) {
  const plan = createPlan({
    ...recording,
    startAt: 0,
    endAt: toMs(recording.endS),
    points: recording.course,
  });
  const happenings = [];
  let last = { watch: NEW_WATCH, alert: null, dueAt: null };

  function apply(input, now) {
    last = advanceWatch(
      { plan, watch: last.watch, alert: last.alert, hasConsent: true, now },
      input,
    );
    for (const type of last.happenings.map(nameOf).filter(Boolean))
      happenings.push({ atS: now / 1000, type });
  }

  // As on the server, time is looked at only when a stored deadline comes due.
  function runUntil(now) {
    while (last.dueAt !== null && last.dueAt < now) apply({ type: 'time' }, last.dueAt);
  }

  const until = toMs(recording.untilS);
  for (const input of inputsOf(recording).filter(({ at }) => at <= until)) {
    runUntil(input.at);
    apply(input, input.at);
  }
  runUntil(until + 1);
  return happenings;
}
