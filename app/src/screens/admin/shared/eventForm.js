// A form holds times as the event's wall clock shows them, and numbers as they were typed.
import { routes } from '@lanterne/shared/api';
import { DEFAULT_STOP_THRESHOLD_SEC } from '@lanterne/shared/constants';
import { DateTime } from 'luxon';
import { z } from 'zod';
import { readNumber, typedNumber } from '../../../components/form/typedNumber.js';
import { inEventZone } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';

const { body } = routes.createEvent;

const toMinutes = seconds => String(Number((seconds / 60).toFixed(2)));
export const toWallClock = (moment, event) =>
  inEventZone(moment, event).toFormat("yyyy-MM-dd'T'HH:mm");

export const newEventSchema = body.extend({
  stopThresholdSec: z
    .string()
    .transform(minutes => Math.round(readNumber(minutes) * 60))
    .refine(
      seconds => body.shape.stopThresholdSec.safeParse(seconds).success,
      t('events.fields.thresholdError'),
    ),
});

export const detailsSchema = newEventSchema.extend({
  laps: typedNumber(body.shape.laps),
  ageOfMajority: typedNumber(body.shape.ageOfMajority),
  keepPositionsDays: typedNumber(body.shape.keepPositionsDays),
});

/** Tomorrow, in the device's zone. */
export function newEventValues(now) {
  const tomorrow = DateTime.fromMillis(now).plus({ days: 1 });
  return {
    name: '',
    sport: '',
    startAt: `${tomorrow.toISODate()}T08:00`,
    endAt: `${tomorrow.toISODate()}T18:00`,
    timeZone: tomorrow.zoneName,
    stopThresholdSec: toMinutes(DEFAULT_STOP_THRESHOLD_SEC),
  };
}

export const detailsValues = event => ({
  name: event.name,
  sport: event.sport,
  startAt: toWallClock(event.startAt, event),
  endAt: toWallClock(event.endAt, event),
  timeZone: event.timeZone,
  stopThresholdSec: toMinutes(event.stopThresholdSec),
  laps: String(event.laps),
  hqPhone: event.hqPhone,
  emergencyPhone: event.emergencyPhone,
  ageOfMajority: String(event.ageOfMajority),
  keepPositionsDays: String(event.keepPositionsDays),
});

/**
 * What to send of the checked `values`: only the `edited` fields, so that a save neither moves the
 * times nor undoes a colleague's change. A new zone takes both times along, to be read in it.
 */
export function changesOf(values, edited) {
  const isSent = name => edited[name] || (edited.timeZone && ['startAt', 'endAt'].includes(name));
  return Object.fromEntries(Object.entries(values).filter(([name]) => isSent(name)));
}
