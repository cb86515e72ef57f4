// Numbers and times as people read them. A moment is an ISO string or epoch milliseconds.
import { DateTime, Duration, FixedOffsetZone } from 'luxon';
import { t } from './index.js';

const toMs = moment => new Date(moment).getTime();

/**
 * The moment on the event's wall clock. `zone` is anything with the server's `utcOffsets`, such
 * as an event, so the phone needs no time-zone data of its own.
 */
export function inEventZone(moment, { utcOffsets }) {
  const ms = toMs(moment);
  const offset = utcOffsets.findLast(({ from }) => toMs(from) <= ms) ?? utcOffsets[0];
  return DateTime.fromMillis(ms, {
    zone: FixedOffsetZone.instance(offset.minutes),
    locale: 'en-US',
  });
}

export const formatTime = (moment, zone) =>
  inEventZone(moment, zone).toFormat(t('common.formats.time'));
export const formatDate = (moment, zone) =>
  inEventZone(moment, zone).toFormat(t('common.formats.date'));
export const formatDay = (moment, zone) =>
  inEventZone(moment, zone).toFormat(t('common.formats.day'));
export const formatDayAndTime = (moment, zone) =>
  inEventZone(moment, zone).toFormat(t('common.formats.dayAndTime'));

/** "Sun 2 May 2027, 07:00–15:00", with the end's day when that is another. */
export function formatSpan(event) {
  const startDate = formatDate(event.startAt, event);
  const isOneDay = startDate === formatDate(event.endAt, event);
  return t(isOneDay ? 'events.span' : 'events.spanOfDays', {
    startDate,
    startTime: formatTime(event.startAt, event),
    endDay: formatDay(event.endAt, event),
    endTime: formatTime(event.endAt, event),
  });
}

/** "45 s", "12 min", "3 h 5 min" or "2 d 4 h". */
export function formatDuration(ms) {
  const parts = Duration.fromMillis(Math.max(0, ms))
    .shiftTo('days', 'hours', 'minutes', 'seconds', 'milliseconds')
    .toObject();
  const largest = ['days', 'hours', 'minutes'].find(unit => parts[unit] > 0) ?? 'seconds';
  return t(`common.units.${largest}`, parts);
}

export const formatAgo = (moment, now) =>
  moment == null
    ? t('common.none')
    : t('common.units.ago', { duration: formatDuration(now - toMs(moment)) });

/** A running timer: "0:42", "8:12" or "1:02:09". */
export function formatTimer(ms) {
  const duration = Duration.fromMillis(Math.max(0, ms), { locale: 'en-US' });
  return duration.toFormat(duration.as('hours') >= 1 ? 'h:mm:ss' : 'm:ss');
}

/** Kilometres with no unit, for a figure whose label has it. */
export const formatKm = metres => (metres == null ? t('common.none') : (metres / 1000).toFixed(1));

/** "420 m" or "1.2 km". */
export function formatDistance(metres) {
  if (metres == null) return t('common.none');
  const rounded = Math.round(metres / 10) * 10;
  return rounded < 1000
    ? t('common.units.metres', { value: rounded })
    : t('common.units.kilometres', { value: formatKm(metres) });
}

export const formatBattery = level =>
  level == null ? t('common.none') : t('common.units.percent', { value: Math.round(level * 100) });

const COUNTS = new Intl.NumberFormat('en-US');
export const formatCount = count => COUNTS.format(count);

export const formatCoordinates = ({ lat, lon }) => `${lat.toFixed(5)}, ${lon.toFixed(5)}`;

/** "412 · Ana Ruiz". */
export const formatPerson = ({ bib, name }) => t('common.person', { bib, name });

/** The facts that are present, on one line. */
export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ');
