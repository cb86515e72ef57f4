import Flatbush from 'flatbush';
import { closestApproach, distanceM, lonScale, toMetres, toPoint } from './sphere.js';

// Closer points than this add work and no accuracy that GPS could use.
const NODE_SPACING_M = 15;
const NEAREST_CANDIDATES = 8;

/** For each [lat, lon] point of a line, the metres from its start. */
export function metresAlong(points) {
  let total = 0;
  return points.map((point, index) => {
    if (index > 0) total += distanceM(toPoint(points[index - 1]), toPoint(point));
    return total;
  });
}

function toNodes(points) {
  const nodes = [];
  metresAlong(points).forEach((alongM, index) => {
    const isEnd = index === 0 || index === points.length - 1;
    if (isEnd || alongM - nodes.at(-1).alongM >= NODE_SPACING_M) {
      nodes.push({ lat: points[index][0], lon: points[index][1], alongM });
    }
  });
  return nodes;
}

/** A line of two or more [lat, lon] points, indexed so that a position can be placed on it. */
export function createCourseLine(points) {
  const nodes = toNodes(points);
  const [origin] = nodes;
  const index = new Flatbush(nodes.length - 1);
  for (let segment = 0; segment < nodes.length - 1; segment += 1) {
    const [a, b] = [toMetres(origin, nodes[segment]), toMetres(origin, nodes[segment + 1])];
    index.add(Math.min(a.x, b.x), Math.min(a.y, b.y), Math.max(a.x, b.x), Math.max(a.y, b.y));
  }
  index.finish();

  function placeOn(segment, point) {
    const [a, b] = [nodes[segment], nodes[segment + 1]];
    const { share, offM } = closestApproach(point, a, b);
    return { segment, share, offM, alongM: a.alongM + share * (b.alongM - a.alongM) };
  }

  /** The line keeps coming closer beyond this segment's end, or was closer before its start. */
  const isOnTheWay = ({ segment, share }, point) =>
    (share === 1 && segment < nodes.length - 2) ||
    (share === 0 && segment > 0 && placeOn(segment - 1, point).share < 1);

  return {
    lengthM: nodes.at(-1).alongM,
    first: toPoint(points[0]),
    last: toPoint(points.at(-1)),

    /** Each place where the line passes within `radiusM`, as `{ alongM, offM }`. A loop has several. */
    passesNear(point, radiusM) {
      const { x, y } = toMetres(origin, point);
      const reachX = (radiusM * lonScale(origin.lat)) / lonScale(point.lat);
      return index
        .search(x - reachX, y - radiusM, x + reachX, y + radiusM)
        .map(segment => placeOn(segment, point))
        .filter(place => place.offM <= radiusM && !isOnTheWay(place, point));
    },

    distanceToM(point) {
      const { x, y } = toMetres(origin, point);
      const segments = index.neighbors(x, y, NEAREST_CANDIDATES);
      return Math.min(...segments.map(segment => placeOn(segment, point).offM));
    },
  };
}
