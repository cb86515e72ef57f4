// What the monitor hands to its map.
import { RESPONDER_FIX_MAX_AGE_MS } from '@lanterne/shared/constants';
import { fromMetres } from '@lanterne/shared/geo';
import { standingLooks } from '../../../components/looks.js';
import { isOld } from './field.js';

const SURROUNDINGS_M = 600;

/**
 * The dots of those who match the filter. No filter hides someone who has stopped or is selected,
 * and someone whose alert is on the map is drawn by it.
 */
export function dotsOf(people, { matches, selectedId, now }) {
  const wanted = new Set(matches);
  return people
    .filter(person => person.lat !== null && person.alert?.lat == null)
    .filter(
      person =>
        wanted.has(person) ||
        person.state === 'stopped' ||
        person.alert ||
        person.id === selectedId,
    )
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

export const pinsOf = rows =>
  rows.flatMap(row => row.alerts).map(alert => ({ ...alert, bib: alert.participant.bib }));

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
