// A polygon is a list of [lat, lon] corners.
import { closestApproach, fromMetres, toMetres, toPoint } from './sphere.js';

const CIRCLE_CORNERS = 48;

const edgesOf = polygon =>
  polygon.map((corner, index) => [toPoint(polygon.at(index - 1)), toPoint(corner)]);

/** A point is inside when a ray from it crosses the outline an odd number of times. */
export function isInsidePolygon(point, polygon) {
  const origin = toPoint(polygon[0]);
  const { x, y } = toMetres(origin, point);
  const crossings = edgesOf(polygon)
    .map(edge => edge.map(corner => toMetres(origin, corner)))
    .filter(([a, b]) => a.y > y !== b.y > y && x < a.x + ((b.x - a.x) * (y - a.y)) / (b.y - a.y));
  return crossings.length % 2 === 1;
}

export function distanceToPolygonM(point, polygon) {
  if (isInsidePolygon(point, polygon)) return 0;
  return Math.min(...edgesOf(polygon).map(([a, b]) => closestApproach(point, a, b).offM));
}

export const circleToPolygon = ({ radiusM, ...centre }) =>
  Array.from({ length: CIRCLE_CORNERS }, (_, index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_CORNERS;
    const { lat, lon } = fromMetres(centre, {
      x: radiusM * Math.sin(angle),
      y: radiusM * Math.cos(angle),
    });
    return [lat, lon];
  });
