import { LOW_BATTERY_FIX_EVERY_MS } from '@lanterne/shared/constants';

// Three missed fixes of a phone that is saving its battery.
const OLD_AFTER_MS = 3 * LOW_BATTERY_FIX_EVERY_MS;

export const isOld = (moment, now) => moment === null || now - Date.parse(moment) > OLD_AFTER_MS;

export const isOnlineWithoutGps = ({ lastContactAt, lastFixAt }, now) =>
  !isOld(lastContactAt, now) && isOld(lastFixAt, Date.parse(lastContactAt));
