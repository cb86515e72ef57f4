// Leaflet lays copies of the world side by side. Everything is drawn on the copy around one
// meridian, so that a course across the antimeridian stays in one piece.
import { Util } from 'leaflet';

/** Coarse, so that it seldom changes when the camera moves. */
export const meridianNear = ({ lon }) => 90 * Math.round(lon / 90);

export const toLatLng = ({ lat, lon }, meridian) => [
  lat,
  Util.wrapNum(lon, [meridian - 180, meridian + 180]),
];

export const toPosition = latLng => ({ lat: latLng.lat, lon: latLng.wrap().lng });
