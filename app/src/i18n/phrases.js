// What HQ's sections and the responder all say of where someone is, and of their phone.
import { AID_RADIUS_M } from '@lanterne/shared/constants';
import { formatAgo, formatBattery, formatDistance, formatKm, joinFacts } from './format.js';
import { t } from './index.js';

export const describeKilometre = courseM =>
  courseM !== null && t('alert.place.kilometre', { km: formatKm(courseM) });

export const describeLandmark = ({ name, distanceM }) =>
  distanceM <= AID_RADIUS_M
    ? t('alert.place.at', { name })
    : t('alert.place.from', { name, distance: formatDistance(distanceM) });

/** "km 58.4 · 300 m from Sawmill aid". */
export function describePlace({ lat, courseM, placeName: name, placeDistanceM }) {
  if (lat === null) return t('alert.place.unknown');
  const landmark = name && describeLandmark({ name, distanceM: placeDistanceM });
  return joinFacts(describeKilometre(courseM), landmark) || t('alert.place.unnamed');
}

export const describeBattery = ({ battery }) =>
  battery !== null && t('common.facts.battery', { level: formatBattery(battery) });

export const describeLastFix = ({ lastFixAt }, now) =>
  lastFixAt && t('common.facts.lastFix', { ago: formatAgo(lastFixAt, now) });
