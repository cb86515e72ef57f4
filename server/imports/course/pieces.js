import { distanceM, metresAlong, toPoint } from '@lanterne/shared/geo';
import { compact, groupBy, uniq } from 'es-toolkit/array';

const JOIN_WITHIN_M = 500;
// The server indexes a course on its main thread. More points would hold up a live event.
const MOST_POINTS = 120_000;

const isNear = (a, b) => distanceM(toPoint(a), toPoint(b)) <= JOIN_WITHIN_M;

/** Runs of segments, in the file's order, in which each starts near the end of the one before. */
function toChains(segments) {
  const chains = [];
  for (const segment of segments) {
    const end = chains.at(-1)?.at(-1).points.at(-1);
    if (end && isNear(end, segment.points[0])) chains.at(-1).push(segment);
    else chains.push([segment]);
  }
  return chains;
}

/**
 * Tracks that leave from one place may be the laps of one race or, say, its long and short
 * distances. The file cannot tell, so each is also offered alone.
 */
function alternativesIn(chain) {
  const tracks = Object.values(groupBy(chain, segment => segment.trackIndex));
  const hasSharedStart = tracks
    .slice(1)
    .some(([first]) => isNear(first.points[0], chain[0].points[0]));
  return hasSharedStart ? tracks : [];
}

function toPiece(chain) {
  const all = chain.flatMap(segment => segment.points);
  const step = Math.ceil(all.length / MOST_POINTS);
  const points = all.filter((_point, index) => index % step === 0 || index === all.length - 1);
  const names = uniq(compact([chain[0].name, chain.at(-1).name]));
  return { name: names.join(' – '), points, lengthM: metresAlong(points).at(-1) };
}

/** The lines that `tracks` could stand for, longest first. */
export function findPieces(tracks) {
  const segments = tracks
    .flatMap(({ name, segments }, trackIndex) =>
      segments.map(points => ({ name, trackIndex, points })),
    )
    .filter(({ points }) => points.length > 0);
  return toChains(segments)
    .flatMap(chain => [chain, ...alternativesIn(chain)])
    .map(toPiece)
    .filter(({ lengthM }) => lengthM > 0)
    .sort((a, b) => b.lengthM - a.lengthM);
}
