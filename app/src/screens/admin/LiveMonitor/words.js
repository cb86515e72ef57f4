// The monitor's facts as phrases.
import { ACCEPT_WITHIN_MS, DAY_MS } from '@lanterne/shared/constants';
import {
  formatDayAndTime,
  formatDistance,
  formatDuration,
  formatTime,
  joinFacts,
} from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { describeBattery } from '../../../i18n/phrases.js';
import { CONCERNS_LIST } from './field.js';

/** The time, with the day when that is not plain from the hour. */
export function formatMoment(moment, { event, now }) {
  const isNear = Math.abs(Date.parse(moment) - now) < DAY_MS / 2;
  return isNear ? formatTime(moment, event) : formatDayAndTime(moment, event);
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

const since = (moment, now) => formatDuration(now - Date.parse(moment));

const CONCERN_PHRASES = {
  silent: ({ lastFixAt }, now) => t('monitor.concerns.silent', { duration: since(lastFixAt, now) }),
  no_gps: () => t('common.facts.noGps'),
  off_course: ({ offCourseM }) =>
    t('alert.place.offCourse', { distance: formatDistance(offCourseM) }),
  at_aid: ({ aidStay }, now) =>
    t('monitor.concerns.at_aid', { name: aidStay.name, duration: since(aidStay.since, now) }),
  battery: describeBattery,
};

export const describeConcerns = (person, now) =>
  joinFacts(...person.concerns.map(name => CONCERN_PHRASES[name](person, now)));

export const nameList = list =>
  t(list === CONCERNS_LIST ? 'monitor.concerns.title' : `common.standing.${list}`);
