// `alert` is as services/report.js gives it.
import { Duration } from 'luxon';

export const KIND_WORDS = {
  help: 'Help request',
  danger_zone: 'Stopped in danger zone',
  stopped: 'Stopped',
  signal_lost: 'Signal lost',
};

/** By outcome or, for an alert that has none, by status. */
export const OUTCOME_WORDS = {
  evacuated: 'Evacuated',
  treated: 'Treated',
  withdrawn: 'Withdrawn',
  ok: 'OK',
  false_alarm: 'False alarm',
  open: 'Still open',
  dispatched: 'Help on the way',
  on_scene: 'Help on scene',
};

export const joinFacts = facts => facts.filter(Boolean).join(' · ');

const placeWords = ({ courseM, dangerZone, placeName }) =>
  joinFacts([
    courseM !== null && `km ${(courseM / 1000).toFixed(1)}`,
    dangerZone?.label ?? (placeName && `nearest ${placeName}`),
  ]);

/** "45 s", "2 min 5 s" or "1 h 4 min". */
export function waitWords(totalSeconds) {
  const { hours, minutes, seconds } = Duration.fromObject({ seconds: totalSeconds }).shiftTo(
    'hours',
    'minutes',
    'seconds',
  );
  if (hours > 0) return `${hours} h ${minutes} min`;
  return minutes > 0 ? `${minutes} min ${seconds} s` : `${seconds} s`;
}

export const wordsOf = alert => ({
  what: KIND_WORDS[alert.kind],
  place: placeWords(alert),
  responder: alert.responders.join(', '),
  outcome: OUTCOME_WORDS[alert.outcome ?? alert.status],
  note: joinFacts(alert.notes),
});
