// What the monitor hands to its map.
import { RESPONDER_FIX_MAX_AGE_MS } from '@lanterne/shared/constants';
import { fromMetres } from '@lanterne/shared/geo';
import { standingLooks } from '../../../../components/looks.js';
import { isOld } from '../../../../data/freshness.js';
import { t } from '../../../../i18n/index.js';
import { AWAY } from '../../EventWatch/alertRows.js';

const SURROUNDINGS_M = 600;

/**
 * The dots of those who match the filter and have no pin. No filter hides someone who has stopped,
 * has an alert or is selected.
 */
export function dotsOf(people, { matches, pins, selectedId, now }) {
  const wanted = new Set(matches);
  const pinnedIds = new Set(pins.map(pin => pin.id));
  const isWanted = person =>
    wanted.has(person) || person.state === 'stopped' || person.alert || person.id === selectedId;
  return people
    .filter(person => person.lat !== null && !pinnedIds.has(person.alert?.id) && isWanted(person))
    .map(({ id, bib, lat, lon, courseM, standing, lastFixAt }) => ({
      id,
      bib,
      lat,
      lon,
      courseM,
      color: standingLooks[standing].color,
      isOld: isOld(lastFixAt, now),
      isStopped: standing === 'stopped',
    }));
}

function pinOf(row) {
  const [{ id, kind, lat, lon, courseM, participant }, ...others] = row.alerts;
  const { bib } = participant;
  const label = others.length > 0 ? t('alert.crowd.pin', { bib, count: others.length }) : bib;
  return { id, kind, lat, lon, courseM, bib: label, row };
}

/**
 * The alerts' pins, each with the `row` that it opens. A dead zone has one pin among its dots,
 * since hundreds would bury a call for help.
 */
export function pinsOf(rows, selectedId) {
  const alone = alert => ({ key: alert.id, alerts: [alert] });
  function split(row) {
    if (row.key === AWAY) return row.alerts.map(alone);
    const selected = row.alerts.find(({ id }) => id === selectedId);
    return selected ? alone(selected) : row;
  }
  return rows
    .flatMap(split)
    .map(pinOf)
    .filter(pin => pin.lat !== null);
}

export const responderPinsOf = (responders, now) =>
  responders.map(responder => ({
    ...responder,
    isBusy: responder.alertId !== null,
    isOld: now - Date.parse(responder.lastFixAt) >= RESPONDER_FIX_MAX_AGE_MS,
  }));

/** The positions to keep in sight for `subject`: some ground around it, and `others`. */
export function surroundingsOf(subject, others) {
  if (subject?.lat == null) return [];
  const corners = [-SURROUNDINGS_M, SURROUNDINGS_M].map(m => fromMetres(subject, { x: m, y: m }));
  return [...corners, ...others];
}
