// Translates between the app's positions and cameras and the library's coordinates and regions.
import { Platform } from 'react-native';
import { fromPixel, toPixel } from '../../../components/map/camera.js';

export const toCoordinate = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

export const toPosition = ({ latitude, longitude }) => ({ lat: latitude, lon: longitude });

// On iOS a region's latitude is the one at the middle of the screen. On Android it is halfway
// between those at the top and bottom edges, which is a different place on a long course.
const isMeasuredFromEdges = () => Platform.OS === 'android';

const degreesAcross = (width, zoom) => (360 * width) / (256 * 2 ** zoom);

export function toRegion(camera, size) {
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

export function toCamera(region, size) {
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
