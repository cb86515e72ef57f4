import { AID_RADIUS_M } from '../constants/index.js';
import { distanceM, isInsidePolygon } from '../geo/index.js';

const START_AREA_M = 500;

export const isInStartArea = (plan, point) =>
  plan.start !== null && distanceM(plan.start, point) <= START_AREA_M;

export const aidStationAt = (plan, point) =>
  plan.aidStations.find(station => distanceM(station, point) <= AID_RADIUS_M);

export const dangerZoneAt = (plan, point) =>
  plan.dangerZones.find(zone => isInsidePolygon(point, zone.polygon));

/** The nearest checkpoint or staff post, as `{ name, distanceM }`, or null when there is none. */
export function nearestPlace({ checkpoints, staffPosts }, point) {
  const places = [...checkpoints, ...staffPosts].map(place => ({
    name: place.name ?? place.label,
    distanceM: distanceM(place, point),
  }));
  return places.sort((a, b) => a.distanceM - b.distanceM)[0] ?? null;
}
