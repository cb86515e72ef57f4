import { DAY_MS } from '@lanterne/shared/constants';
import { DateTime, IANAZone } from 'luxon';
import { invalid } from '../lib/refusals.js';

const FIRST_YEAR = 2000;
const LAST_YEAR = 2200;
const LONGEST_EVENT_MS = 366 * DAY_MS;
const ENDS_IN_OFFSET = /(Z|[+-]\d\d:\d\d)$/;

function readTime(field, text, zone) {
  const time = DateTime.fromISO(text, { zone });
  if (!(time.year >= FIRST_YEAR && time.year <= LAST_YEAR)) {
    throw invalid({ [field]: `Choose a year from ${FIRST_YEAR} to ${LAST_YEAR}` });
  }
  if (ENDS_IN_OFFSET.test(text)) return time.toJSDate();

  if (!text.startsWith(time.toFormat("yyyy-MM-dd'T'HH:mm"))) {
    throw invalid({
      [field]: 'The clocks go forward that day and skip this time. Choose an earlier or later one',
    });
  }
  if (time.getPossibleOffsets().length > 1) {
    throw invalid({
      [field]:
        'The clocks go back that day, so this time comes twice. Choose an earlier or later one',
    });
  }
  return time.toJSDate();
}

/** An event's zone, start and end, with those that were `typed` in place of those `stored`. */
export function readEventTimes(typed, stored = {}) {
  const timeZone = typed.timeZone ?? stored.timeZone;
  if (!IANAZone.isValidZone(timeZone)) {
    throw invalid({ timeZone: 'Unknown time zone. Choose one such as Europe/Paris' });
  }
  const [startAt, endAt] = ['startAt', 'endAt'].map(field =>
    typed[field] ? readTime(field, typed[field], timeZone) : stored[field],
  );
  if (endAt <= startAt) throw invalid({ endAt: 'The end must be after the start' });
  if (endAt - startAt > LONGEST_EVENT_MS) {
    throw invalid({ endAt: 'The end must be within a year of the start' });
  }
  return { timeZone, startAt, endAt };
}
