import { circleToPolygon, fromMetres, metresAlong } from '@lanterne/shared/geo';
import { stateColors } from '../../../theme/index.js';

const HOME = { lat: 46, lon: 7 };

export const PHONE = { width: 390, height: 700 };

/** The position so many metres east and north of the start. */
export const at = (x, y = 0, origin = HOME) => fromMetres(origin, { x, y });

export const pair = ({ lat, lon }) => [lat, lon];

export const viewAt = (position, zoom) => ({ ...position, zoom, ...PHONE });

/** A straight course that runs east. */
export function straightCourse(lengthM, { origin, heightAt = () => null } = {}) {
  const line = Array.from({ length: 101 }, (_, step) =>
    pair(at((lengthM * step) / 100, 0, origin)),
  );
  const along = metresAlong(line);
  const points = line.map((point, step) => [...point, heightAt(step), along[step]]);
  return { lengthM: along.at(-1), points, pieces: [], waypoints: [] };
}

export const layoutOf = parts => ({
  course: straightCourse(10_000),
  checkpoints: [{ id: 'aid', kind: 'aid', name: 'Mill Bridge', ...at(3000) }],
  staffPosts: [],
  dangerZones: [
    { id: 'zone', label: 'Quarry', polygon: circleToPolygon({ ...at(7000), radiusM: 1500 }) },
  ],
  ...parts,
});

export const dotAt = (bib, position, details) => ({
  id: `rider-${bib}`,
  bib: String(bib),
  color: stateColors.tracking,
  ...position,
  ...details,
});

/** Riders five metres apart, from the start on. */
export const fieldOf = (count, details) =>
  Array.from({ length: count }, (_, index) => dotAt(index, at(5 * index), details));
