// Statistics of a run of fixes.
import { fromMetres, toMetres } from '../geo/index.js';

const sum = values => values.reduce((total, value) => total + value, 0);
const mean = values => sum(values) / values.length;

export function median(values) {
  const sorted = new Float64Array(values).sort();
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

function axesOf(fixes) {
  const places = fixes.map(fix => toMetres(fixes[0], fix));
  return [places.map(({ x }) => x), places.map(({ y }) => y)];
}

function averagePlace(fixes, average) {
  const [x, y] = axesOf(fixes).map(average);
  return fromMetres(fixes[0], { x, y });
}

export const centroid = fixes => averagePlace(fixes, mean);

/** The typical place and accuracy, which stray fixes cannot drag away. */
export const middleOf = fixes => ({
  ...averagePlace(fixes, median),
  accuracyM: median(fixes.map(fix => fix.accuracyM)),
});

function centred(values) {
  const average = mean(values);
  return values.map(value => value - average);
}

const dot = (a, b) => sum(a.map((value, index) => value * b[index]));

/**
 * The straight, even journey that fits the fixes best, by least squares. `steadiness` is the
 * share of their spread that it explains: near 1 for travel, and near 0 for wander.
 */
export function trendOf(fixes) {
  const seconds = centred(fixes.map(fix => fix.t / 1000));
  const [xs, ys] = axesOf(fixes).map(centred);
  const timeSpread = dot(seconds, seconds);
  const speedMps = Math.hypot(dot(seconds, xs), dot(seconds, ys)) / timeSpread;
  const spread = dot(xs, xs) + dot(ys, ys);
  return {
    speedMps,
    metres: speedMps * (seconds.at(-1) - seconds[0]),
    steadiness: spread === 0 ? 0 : (speedMps ** 2 * timeSpread) / spread,
  };
}
