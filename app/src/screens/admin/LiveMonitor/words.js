// The monitor's facts as phrases.
import { ACCEPT_WITHIN_MS, AID_RADIUS_M, DAY_MS } from '@lanterne/shared/constants';
import {
  formatBattery,
  formatDayAndTime,
  formatDistance,
  formatDuration,
  formatKm,
  formatTime,
  joinFacts,
} from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { CONCERNS_LIST } from './field.js';

/** The time, with the day when that is not plain from the hour. */
export function formatMoment(moment, { event, now }) {
  const isNear = Math.abs(Date.parse(moment) - now) < DAY_MS / 2;
  return isNear ? formatTime(moment, event) : formatDayAndTime(moment, event);
}

export const describeKilometre = courseM =>
  courseM !== null && t('alert.place.kilometre', { km: formatKm(courseM) });

/** "km 58.4 · 300 m from Sawmill aid". */
export function describePlace({ lat, courseM, placeName: name, placeDistanceM }) {
  if (lat === null) return t('alert.place.unknown');
  const landmark =
    placeDistanceM <= AID_RADIUS_M
      ? t('alert.place.at', { name })
      : t('alert.place.from', { name, distance: formatDistance(placeDistanceM) });
  return joinFacts(describeKilometre(courseM), name && landmark) || t('alert.place.unnamed');
}

/** An alert's status, with `dispatched` told apart into `sent`, `unanswered` and `accepted`. */
export function progressOf({ status, dispatchedAt, acceptedAt }, now) {
  if (status !== 'dispatched') return status;
  if (acceptedAt) return 'accepted';
  return now - Date.parse(dispatchedAt) >= ACCEPT_WITHIN_MS ? 'unanswered' : 'sent';
}

export const describeProgress = (alert, now) =>
  t(`alert.progress.${progressOf(alert, now)}`, {
    name: alert.assigneeName,
    outcome: alert.outcome && t(`common.outcome.${alert.outcome}`),
  });

const CONCERN_FACTS = {
  silent: ({ lastFixAt }, now) => ({ duration: formatDuration(now - Date.parse(lastFixAt)) }),
  no_gps: () => ({}),
  off_course: ({ offCourseM }) => ({ distance: formatDistance(offCourseM) }),
  at_aid: ({ aidStay: { name, since } }, now) => ({
    name,
    duration: formatDuration(now - Date.parse(since)),
  }),
  battery: ({ battery }) => ({ level: formatBattery(battery) }),
};

export const describeConcerns = (person, now) =>
  joinFacts(
    ...person.concerns.map(name => t(`monitor.concerns.${name}`, CONCERN_FACTS[name](person, now))),
  );

export const nameList = list =>
  t(list === CONCERNS_LIST ? 'monitor.concerns.title' : `common.standing.${list}`);
