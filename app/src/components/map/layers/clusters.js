import Supercluster from 'supercluster';
import { isInReach, toPixel } from '../camera.js';

const SMALLEST_RADIUS = 44;

function gather(dots, view, radius) {
  const zoom = Math.floor(view.zoom);
  // The dots move every second, so only the zoom on show is worth indexing.
  const extent = 256 * 2 ** (view.zoom - zoom);
  const index = new Supercluster({ minZoom: zoom, maxZoom: zoom, radius, extent });
  index.load(
    dots.map(dot => ({
      type: 'Feature',
      properties: dot,
      geometry: { type: 'Point', coordinates: [dot.lon, dot.lat] },
    })),
  );

  const features = index.getClusters([-180, -90, 180, 90], zoom);
  return {
    singles: features.map(({ properties }) => properties).filter(({ cluster }) => !cluster),
    clusters: features
      .filter(({ properties }) => properties.cluster)
      .map(({ properties, geometry }) => ({
        lat: geometry.coordinates[1],
        lon: geometry.coordinates[0],
        members: index.getLeaves(properties.cluster_id, Infinity).map(leaf => leaf.properties),
      })),
  };
}

/** At most `limit` singles and clusters, which between them hold every dot in the view. */
export function thinOut(dots, view, limit) {
  if (dots.length <= limit) return { singles: dots, clusters: [] };

  const nearby = dots.filter(dot => isInReach(view, toPixel(view, dot)));
  let result = { singles: nearby, clusters: [] };
  let radius = SMALLEST_RADIUS;
  while (result.singles.length + result.clusters.length > limit) {
    result = gather(nearby, view, radius);
    radius *= 1.5;
  }
  return result;
}
