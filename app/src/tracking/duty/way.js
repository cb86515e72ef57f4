import { bearingDeg, distanceM } from '@lanterne/shared/geo';
import { formatKm } from '../../i18n/format.js';

const POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'];
// Any closer, and the error of two phones' GPS would decide the direction.
const BESIDE_M = 25;

/** The straight line to an alert, or null when either end is unknown. `point` is of the compass. */
export function wayTo(alert, position) {
  if (!position || alert.lat === null) return null;
  const metres = distanceM(position, alert);
  const point = POINTS[Math.round(bearingDeg(position, alert) / 45) % POINTS.length];
  return { metres, point: metres < BESIDE_M ? null : point };
}

/** A distance as a figure and its unit apart, for a numeral under a label and for the voice. */
export function splitDistance(metres) {
  const rounded = Math.round(metres / 10) * 10;
  return rounded < 1000
    ? { value: String(rounded), unit: 'm' }
    : { value: formatKm(metres), unit: 'km' };
}
