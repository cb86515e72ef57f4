import { DAY_MS, MINUTE_MS } from '@lanterne/shared/constants';
import { IANAZone } from 'luxon';

const WEEK_MS = 7 * DAY_MS;
// Consent can be dated long before the start, and the roll call some time after the end.
const BEFORE_MS = 53 * WEEK_MS;
const AFTER_MS = 8 * WEEK_MS;

/** The minute at which the offset changes, between two whole minutes whose offsets differ. */
function findChange(zone, before, after) {
  if (after - before <= MINUTE_MS) return after;
  const middle = before + Math.floor((after - before) / MINUTE_MS / 2) * MINUTE_MS;
  return zone.offset(middle) === zone.offset(before)
    ? findChange(zone, middle, after)
    : findChange(zone, before, middle);
}

export function utcOffsetsOf({ timeZone, startAt, endAt }) {
  const zone = IANAZone.create(timeZone);
  const first = Math.floor((startAt - BEFORE_MS) / DAY_MS) * DAY_MS;
  const changes = [first];
  for (let week = first; week < endAt.getTime() + AFTER_MS; week += WEEK_MS) {
    if (zone.offset(week) !== zone.offset(week + WEEK_MS))
      changes.push(findChange(zone, week, week + WEEK_MS));
  }
  return changes.map(from => ({ from: new Date(from).toISOString(), minutes: zone.offset(from) }));
}
