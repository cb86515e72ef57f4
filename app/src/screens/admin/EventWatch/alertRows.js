// HQ's list of unclosed alerts. A row is one alert or a crowd with one cause, and sounds as one.
import { MINUTE_MS } from '@lanterne/shared/constants';
import { distanceM } from '@lanterne/shared/geo';

const SAME_PLACE_M = 500;
// A crowd keeps growing after it is opened. Whoever joins it much later is news again.
const CROWD_QUIET_MS = 5 * MINUTE_MS;

export const AWAY = 'away';

export const isUnattendedHelp = ({ kind, status }) => kind === 'help' && status === 'open';

/** Most likely at home, with the app still signed in. */
export const isAwayFromCourse = ({ kind, status, lat, wasNearCourse }) =>
  status === 'open' && ['stopped', 'signal_lost'].includes(kind) && lat !== null && !wasNearCourse;

const isLostSignal = ({ kind, status, lat }) =>
  status === 'open' && kind === 'signal_lost' && lat !== null;

function rowKeyOf(alert, deadZones) {
  const isHandedBack = alert.isSounding && alert.seenAt !== null;
  if (isHandedBack) return alert.id;
  if (isAwayFromCourse(alert)) return AWAY;
  if (!isLostSignal(alert)) return alert.id;

  const first = deadZones.find(other => distanceM(other, alert) <= SAME_PLACE_M);
  if (!first) deadZones.push(alert);
  return (first ?? alert).id;
}

function isRowSounding(alerts) {
  if (alerts.length === 1) return alerts[0].isSounding;
  const seenAt = Math.max(...alerts.map(alert => (alert.seenAt ? Date.parse(alert.seenAt) : 0)));
  return alerts.some(
    alert => alert.isSounding && Date.parse(alert.soundedAt) - seenAt > CROWD_QUIET_MS,
  );
}

/** `[{ key, alerts, isSounding }]`, oldest first. */
export function alertRowsOf(alerts) {
  const oldestFirst = [...alerts].sort((a, b) => Date.parse(a.openedAt) - Date.parse(b.openedAt));
  const rows = new Map();
  const deadZones = [];
  for (const alert of oldestFirst) {
    const key = rowKeyOf(alert, deadZones);
    if (!rows.has(key)) rows.set(key, []);
    rows.get(key).push(alert);
  }
  return [...rows].map(([key, held]) => ({ key, alerts: held, isSounding: isRowSounding(held) }));
}
