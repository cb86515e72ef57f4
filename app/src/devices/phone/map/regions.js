// Translates between the app's positions and cameras and the library's coordinates and regions.
import { Platform } from 'react-native';
import { fromPixel, openingOf, toPixel } from '../../../components/map/camera.js';

export const toCoordinate = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

export const toPosition = ({ latitude, longitude }) => ({ lat: latitude, lon: longitude });

// On iOS a region's latitude is the one at the middle of the screen. On Android it is halfway
// between those at the top and bottom edges, which is a different place on a long course.
const isMeasuredFromEdges = () => Platform.OS === 'android';

const degreesAcross = (width, zoom) => (360 * width) / (256 * 2 ** zoom);

function regionOf(camera, size) {
  const [north, south] = [0, size.height].map(
    y => fromPixel({ ...camera, ...size }, { x: 0, y }).lat,
  );
  return {
    latitude: isMeasuredFromEdges() ? (north + south) / 2 : camera.lat,
    longitude: camera.lon,
    latitudeDelta: north - south,
    longitudeDelta: Math.min(359, degreesAcross(size.width, camera.zoom)),
  };
}

function cameraOf(region, size) {
  // Across the antimeridian, Android's east edge less its west edge is negative.
  const across = region.longitudeDelta > 0 ? region.longitudeDelta : region.longitudeDelta + 360;
  const camera = { ...toPosition(region), zoom: Math.log2(degreesAcross(size.width, 0) / across) };
  if (!isMeasuredFromEdges()) return camera;

  const view = { ...camera, ...size };
  const [top, bottom] = [0.5, -0.5].map(share =>
    toPixel(view, { lat: camera.lat + share * region.latitudeDelta, lon: camera.lon }),
  );
  return { ...camera, ...fromPixel(view, { x: top.x, y: (top.y + bottom.y) / 2 }) };
}

/** Keeps the map maker's logo in sight, as Apple and Google both require. */
export function toMapPadding(size, padding) {
  const { x, y, width, height } = openingOf(size, padding);
  const [left, top] = [x - width / 2, y - height / 2];
  return { top, right: size.width - width - left, bottom: size.height - height - top, left };
}

/** A camera is on the middle of the whole map, but a region is of the part inside the padding. */
export function toRegion(camera, size, padding) {
  const { x, y, ...inside } = openingOf(size, padding);
  return regionOf({ ...camera, ...fromPixel({ ...camera, ...size }, { x, y }) }, inside);
}

export function toCamera(region, size, padding) {
  const { x, y, ...inside } = openingOf(size, padding);
  const camera = cameraOf(region, inside);
  const middle = { x: size.width - x, y: size.height - y };
  return { ...camera, ...fromPixel({ ...camera, ...size }, middle) };
}
