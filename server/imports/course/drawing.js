// A course can have 100,000 points. Maps get a few thousand that look the same.
import { metresAlong, toMetres, toPoint } from '@lanterne/shared/geo';
import { chunk } from 'es-toolkit/array';
import { round } from 'es-toolkit/math';
import simplify from 'simplify-js';

const MOST_FOR_MAP = 3000;
const MOST_FOR_PROFILE = 600;
const MOST_FOR_OUTLINE = 200;
// Simplifying a zigzag takes time by the square of its points, so a line is taken in stretches.
const POINTS_PER_STRETCH = 250;
const FINEST_TOLERANCE_M = 1;

/** At most `most` of the points: those that best keep the shape that `toXy` gives them. */
function keepShape(points, most, toXy) {
  let kept = points.map(point => ({ point, ...toXy(point) }));
  let toleranceM = FINEST_TOLERANCE_M;
  do {
    kept = chunk(kept, POINTS_PER_STRETCH).flatMap(stretch => simplify(stretch, toleranceM));
    toleranceM *= 1.5;
  } while (kept.length > most);
  return kept.map(({ point }) => point);
}

/** [lat, lon, elevation, metres from the start] for the bends, summits and dips of a line. */
export function toDrawing(points) {
  const along = metresAlong(points);
  const candidates = points.map(([lat, lon, elevation], index) => ({
    lat,
    lon,
    elevation,
    alongM: along[index],
  }));
  const withElevation = candidates.filter(({ elevation }) => elevation !== null);
  const kept = new Set([
    ...keepShape(candidates, MOST_FOR_MAP, point => toMetres(candidates[0], point)),
    ...keepShape(withElevation, MOST_FOR_PROFILE, point => ({
      x: point.alongM,
      y: point.elevation,
    })),
  ]);
  return candidates
    .filter(point => kept.has(point))
    .map(({ lat, lon, elevation, alongM }) => [
      round(lat, 6),
      round(lon, 6),
      elevation && round(elevation, 1),
      round(alongM, 1),
    ]);
}

export function toOutline(drawing) {
  const origin = toPoint(drawing[0]);
  return keepShape(drawing, MOST_FOR_OUTLINE, point => toMetres(origin, toPoint(point))).map(
    ([lat, lon]) => [lat, lon],
  );
}
