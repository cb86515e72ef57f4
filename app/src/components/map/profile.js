// The geometry of the elevation profile, in a plot `{ left, right, top, bottom }` of pixels.
import { clamp, rangeOf } from './camera.js';
import { roundDistanceAbove } from './roundDistances.js';

const COLUMN_WIDTH = 3;
const TICK_SPACING = 62;
const TICK_LABEL_WIDTH = 48;
const BASE_HEIGHT = 8;
// Without a least height, the few metres of a flat city course would be drawn as mountains.
const LEAST_RISE_M = 70;

/** The height at each of `count` even steps, between the points that have one. */
function sampleHeights(known, lengthM, count) {
  let next = 1;
  return Array.from({ length: count }, (_, column) => {
    const alongM = (lengthM * column) / (count - 1);
    while (next < known.length - 1 && known[next].alongM < alongM) next += 1;
    const [from, to] = [known[next - 1], known[next]];
    const share = clamp((alongM - from.alongM) / (to.alongM - from.alongM || 1), 0, 1);
    return from.heightM + share * (to.heightM - from.heightM);
  });
}

function heightRangeOf(known) {
  // Some route planners write a height of zero for every point.
  const hasHeights = known.length > 1 && known.some(({ heightM }) => heightM !== 0);
  return hasHeights ? rangeOf(known.map(({ heightM }) => heightM)) : null;
}

function ticksOf(lengthM, { left, right }) {
  const metresPerPixel = lengthM / (right - left);
  const stepM = roundDistanceAbove(TICK_SPACING * metresPerPixel);
  return Array.from({ length: Math.floor(lengthM / stepM) + 1 }, (_, index) => ({
    alongM: index * stepM,
    x: left + (index * stepM) / metresPerPixel,
  })).filter(({ x }) => x + TICK_LABEL_WIDTH <= right);
}

/** `range` is null for a course with no elevation, whose line is level. */
export function profileOf(course, plot) {
  const { left, right, top, bottom } = plot;
  const lengthM = Math.max(1, course.lengthM);
  const known = course.points
    .map(([, , heightM, alongM]) => ({ heightM, alongM }))
    .filter(({ heightM }) => heightM != null);
  const range = heightRangeOf(known);
  const count = Math.ceil((right - left) / COLUMN_WIDTH) + 1;

  const shares = range
    ? sampleHeights(known, lengthM, count).map(
        heightM => (heightM - range.min) / Math.max(LEAST_RISE_M, range.max - range.min),
      )
    : Array(count).fill(0.25);
  const columns = shares.map((share, index) => ({
    x: left + ((right - left) * index) / (count - 1),
    y: bottom - BASE_HEIGHT - share * (bottom - BASE_HEIGHT - top),
  }));
  const line = `M${columns.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;

  return {
    range,
    line,
    area: `${line}V${bottom}H${left}Z`,
    ticks: ticksOf(lengthM, plot),
    pixelAt: courseM => columns[Math.round(clamp(courseM / lengthM, 0, 1) * (count - 1))],
  };
}

/** One path of round dots for each colour, with one dot to a column, and the stopped on top. */
export function fieldPaths(dots, { pixelAt }) {
  const groups = new Map();
  for (const { courseM, color, isStopped = false } of dots) {
    if (courseM == null) continue;
    const key = `${color}-${isStopped}`;
    if (!groups.has(key)) groups.set(key, { key, color, isStopped, pixels: new Set() });
    groups.get(key).pixels.add(pixelAt(courseM));
  }
  return [...groups.values()]
    .sort((a, b) => a.isStopped - b.isStopped)
    .map(({ pixels, ...group }) => ({
      ...group,
      path: [...pixels].map(({ x, y }) => `M${x.toFixed(1)} ${y.toFixed(1)}h0.1`).join(''),
    }));
}
