// `alert` is as services/report.js gives it.
import { AID_RADIUS_M } from '@lanterne/shared/constants';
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

const kilometres = metres => (metres / 1000).toFixed(1);

const nearbyWords = (name, metres) =>
  metres <= AID_RADIUS_M ? name : `${kilometres(metres)} km from ${name}`;

const placeWords = ({ courseM, dangerZone, placeName, placeDistanceM }) =>
  joinFacts([
    courseM !== null && `km ${kilometres(courseM)}`,
    dangerZone?.label ?? (placeName && nearbyWords(placeName, placeDistanceM)),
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

/** Without this, a lost signal that became a call for help would read as a call left waiting. */
const worseningWords = ({ firstKind, afterSec }) =>
  `Opened as "${KIND_WORDS[firstKind]}", raised after ${waitWords(afterSec)}`;

export const wordsOf = alert => ({
  what: KIND_WORDS[alert.kind],
  place: placeWords(alert),
  responder: alert.responders.join(', '),
  outcome: OUTCOME_WORDS[alert.outcome ?? alert.status],
  note: joinFacts([alert.worsening && worseningWords(alert.worsening), ...alert.notes]),
});
