import { createCourseLine, fromMetres, metresAlong, toMetres, toPoint } from '@lanterne/shared/geo';
import { formatDistance, formatKm, joinFacts } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';

// A place this close to the line stands at the roadside.
const ROADSIDE_M = 40;
const SAME_PASS_WITHIN_M = 500;
const PASSES_NAMED = 3;

/** The segment of the rising `marks` that holds `value`, and how far along it that lies. */
function segmentAt(marks, value) {
  const next = marks.findIndex((mark, index) => index > 0 && mark >= value);
  const to = next === -1 ? marks.length - 1 : next;
  const from = to - 1;
  return { from, to, share: (value - marks[from]) / (marks[to] - marks[from] || 1) };
}

/** Converts between positions and distances along the layout's course. */
export function createRuler({ points, lengthM }) {
  const line = createCourseLine(points);
  // The points are thinned for drawing, so the line through them is shorter than the course.
  const drawnMarks = metresAlong(points);
  const trueMarks = points.map(([, , , alongM]) => alongM);

  function toTrueM(drawnM) {
    const { from, to, share } = segmentAt(drawnMarks, drawnM);
    return trueMarks[from] + share * (trueMarks[to] - trueMarks[from]);
  }

  return {
    lengthM,

    positionAt(alongM) {
      const { from, to, share } = segmentAt(trueMarks, alongM);
      const origin = toPoint(points[from]);
      const { x, y } = toMetres(origin, toPoint(points[to]));
      return fromMetres(origin, { x: x * share, y: y * share });
    },

    /** `passesM` holds the distance of each time that the course comes by. */
    locate(position) {
      const offM = line.distanceToM(position);
      const passes = [];
      for (const pass of line
        .passesNear(position, offM + ROADSIDE_M)
        .sort((a, b) => a.offM - b.offM)) {
        const isNew = passes.every(alongM => Math.abs(alongM - pass.alongM) > SAME_PASS_WITHIN_M);
        if (isNew) passes.push(pass.alongM);
      }
      return {
        offM,
        isOnCourse: offM <= ROADSIDE_M,
        passesM: passes.sort((a, b) => a - b).map(toTrueM),
      };
    },
  };
}

/** "km 5.7, 10.9" or "km 12.3 · 150 m off the course", for what `locate` gives. */
export function formatSpot({ offM, isOnCourse, passesM }) {
  const kilometres = passesM.slice(0, PASSES_NAMED).map(formatKm).join(', ');
  return joinFacts(
    kilometres &&
      t(passesM.length > PASSES_NAMED ? 'setup.spot.atMany' : 'setup.spot.at', { kilometres }),
    !isOnCourse && t('setup.spot.off', { distance: formatDistance(offM) }),
  );
}

/** The places, each with its `spot`, in the order that the course first reaches them. */
export const inCourseOrder = (places, ruler) =>
  places
    .map(place => ({ ...place, spot: ruler.locate(place) }))
    .sort((a, b) => a.spot.passesM[0] - b.spot.passesM[0]);
