import { formatDate, formatDay, formatTime } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';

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
