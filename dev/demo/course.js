import { fromMetres, metresAlong } from '@lanterne/shared/geo';

const POINTS = 1600;

/** Waves of [how many per lap, size, phase]: a few broad valleys, and many small bends. */
const BENDS = [
  [2, 0.2, 0.6],
  [3, 0.13, 2.2],
  [5, 0.08, 4.1],
  [9, 0.04, 1.3],
  [17, 0.018, 5.2],
  [31, 0.009, 0.4],
  [67, 0.003, 2.9],
];
const HILLS = [
  [1, 0.55, -1.57],
  [2, 0.2, -2.4],
  [4, 0.16, 0.5],
  [7, 0.07, 2],
  [19, 0.02, 1],
];

const wave = (waves, angle) =>
  waves.reduce((sum, [count, size, phase]) => sum + size * Math.sin(count * angle + phase), 0);

/** A winding loop of [lat, lon, elevation] points around `centre`. */
export function generateLoop({ centre, radiusM, climbM }) {
  return Array.from({ length: POINTS + 1 }, (_, index) => {
    const lap = (2 * Math.PI * index) / POINTS;
    const angle = 3.7 - lap;
    const reachM = radiusM * (1 + wave(BENDS, lap));
    const { lat, lon } = fromMetres(centre, {
      x: 1.2 * reachM * Math.cos(angle),
      y: 0.9 * reachM * Math.sin(angle),
    });
    return [lat, lon, 120 + climbM * (1 + wave(HILLS, lap))];
  });
}

/** The line's length, and `at(metres)` for the point that far along it. */
export function walkAlong(points) {
  const marks = metresAlong(points);
  const lengthM = marks.at(-1);

  function at(metres) {
    const clamped = Math.min(Math.max(metres, 0), lengthM);
    const next = Math.max(
      1,
      marks.findIndex(mark => mark >= clamped),
    );
    const share = (clamped - marks[next - 1]) / (marks[next] - marks[next - 1]);
    const between = axis =>
      points[next - 1][axis] + share * (points[next][axis] - points[next - 1][axis]);
    return { lat: between(0), lon: between(1) };
  }

  return { lengthM, at };
}
