// What HQ's sections and the responder all say of where someone is, and of their phone.
import { AID_RADIUS_M } from '@lanterne/shared/constants';
import { formatAgo, formatBattery, formatDistance, formatKm, joinFacts } from './format.js';
import { t } from './index.js';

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

export const describeBattery = ({ battery }) =>
  battery !== null && t('common.facts.battery', { level: formatBattery(battery) });

export const describeLastFix = ({ lastFixAt }, now) =>
  lastFixAt && t('common.facts.lastFix', { ago: formatAgo(lastFixAt, now) });
