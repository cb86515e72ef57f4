import { toPoint } from '@lanterne/shared/geo';
import { fromPixel, isInReach, metresPerPixel, toPixel } from '../camera.js';
import { formatRoundDistance, roundDistanceAbove } from '../roundDistances.js';

const MARK_SPACING = 130;
const TRACE_SPACING = 10;

function segmentsInReach(points, view) {
  const nodes = points.map(point => ({ ...toPixel(view, toPoint(point)), alongM: point[3] }));
  return nodes
    .slice(1)
    .map((to, index) => [nodes[index], to])
    .filter(([from, to]) => isInReach(view, from, to));
}

/** The pixel and heading at each multiple of `stepM` along the course. */
function stepsAlong(segments, view, stepM) {
  const steps = [];
  for (const [from, to] of segments) {
    const [dx, dy] = [to.x - from.x, to.y - from.y];
    for (let count = Math.floor(from.alongM / stepM) + 1; count * stepM <= to.alongM; count += 1) {
      const alongM = count * stepM;
      const share = (alongM - from.alongM) / (to.alongM - from.alongM);
      steps.push({ alongM, x: from.x + share * dx, y: from.y + share * dy, dx, dy });
    }
  }
  return steps.filter(step => isInReach(view, step));
}

/** The way that the line runs as drawn. One segment may be a hairpin too small to see. */
function headingDeg(step, trace, traceStepM) {
  const around = trace.filter(({ alongM }) => Math.abs(alongM - step.alongM) <= traceStepM);
  const [from, to] = [around[0], around.at(-1)];
  const [dx, dy] = around.length > 1 ? [to.x - from.x, to.y - from.y] : [step.dx, step.dy];
  return Math.round((Math.atan2(dx, -dy) * 180) / Math.PI);
}

/**
 * `marks` are the kilometre marks that suit the zoom, with direction arrows between them.
 * `trace` is the line as a row of pixels, for labels to keep off.
 */
export function courseMarks(course, view) {
  if (!course) return { marks: [], trace: [] };
  const segments = segmentsInReach(course.points, view);
  const traceStepM = TRACE_SPACING * metresPerPixel(view);
  const trace = stepsAlong(segments, view, traceStepM);
  const spacingM = roundDistanceAbove(MARK_SPACING * metresPerPixel(view));

  const marks = stepsAlong(segments, view, spacingM / 2).map(step => {
    const look =
      step.alongM % Math.max(1000, spacingM) === 0
        ? { symbol: 'kilometre', label: formatRoundDistance(step.alongM) }
        : { symbol: 'arrow', headingDeg: headingDeg(step, trace, traceStepM) };
    return { key: `${look.symbol}-${step.alongM}`, ...fromPixel(view, step), look };
  });
  return { marks, trace };
}
