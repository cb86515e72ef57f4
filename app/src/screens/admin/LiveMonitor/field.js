// Sorts the field for the monitor. Records are as the API sends them.
import { MINUTE_MS, OFF_COURSE_M } from '@lanterne/shared/constants';
import { isBatteryLow, isUnclosed, standingOf } from '@lanterne/shared/rules';
import { isOnlineWithoutGps } from '../../../data/freshness.js';

const LONG_AID_STAY_MS = 20 * MINUTE_MS;

/**
 * Reasons to keep an eye on someone, most worrying first. Before the start people are still on
 * their way, so silence and distance from the course mean nothing yet.
 */
const CONCERNS = {
  silent: (person, { hasStarted }) => hasStarted && person.standing === 'signal_lost',
  no_gps: (person, { now }) => isOnlineWithoutGps(person, now),
  off_course: (person, { hasStarted }) => hasStarted && person.offCourseM > OFF_COURSE_M,
  at_aid: ({ aidStay }, { now }) => aidStay && now - Date.parse(aidStay.since) > LONG_AID_STAY_MS,
  battery: ({ battery }) => isBatteryLow(battery),
};
const CONCERN_NAMES = Object.keys(CONCERNS);

function concernsOf(person, moment) {
  const isOut = person.state === 'tracking' || (person.state === 'waiting' && moment.hasStarted);
  if (!isOut || person.untracked || person.alert) return [];
  return CONCERN_NAMES.filter(name => CONCERNS[name](person, moment));
}

/** Each participant with their unclosed `alert`, their `standing` and any `concerns`. */
export function peopleOf({ participants, alerts, event }, now) {
  const alertOf = new Map(alerts.filter(isUnclosed).map(alert => [alert.participantId, alert]));
  const moment = { now, hasStarted: now >= Date.parse(event.startAt) };
  return participants.map(participant => {
    const alert = alertOf.get(participant.id);
    const person = { ...participant, alert, standing: standingOf(participant, alert, now) };
    person.concerns = concernsOf(person, moment);
    return person;
  });
}

export const CONCERNS_LIST = 'concerns';

/** `list` is a standing, or CONCERNS_LIST. */
export function peopleIn(people, list) {
  if (list !== CONCERNS_LIST) return people.filter(({ standing }) => standing === list);
  const rank = ({ concerns }) => CONCERN_NAMES.indexOf(concerns[0]);
  return people.filter(({ concerns }) => concerns.length > 0).sort((a, b) => rank(a) - rank(b));
}

const STANDINGS = [
  'tracking',
  'stopped',
  'alerting',
  'signal_lost',
  'untracked',
  'finished',
  'not_started',
  'withdrawn',
  'ended',
];
const ALWAYS_COUNTED = ['tracking', 'stopped', 'alerting', 'signal_lost', 'finished'];

export const isList = list => list === CONCERNS_LIST || STANDINGS.includes(list);

/** `[{ standing, count }]`, adding up to the roster. */
export const countsOf = people =>
  STANDINGS.map(standing => ({ standing, count: peopleIn(people, standing).length })).filter(
    ({ standing, count }) => count > 0 || ALWAYS_COUNTED.includes(standing),
  );
