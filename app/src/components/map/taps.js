// What a tap on the bare map meant. Dots and lines are far thinner than a finger.
import { closestApproach, distanceM, isInsidePolygon, toPoint } from '@lanterne/shared/geo';
import { sizes } from '../../theme/index.js';
import { metresPerPixel } from './camera.js';
import { otherPiecesOf } from './layers/shapes.js';

const distanceToLineM = (position, points) =>
  points
    .slice(1)
    .map((to, index) => closestApproach(position, toPoint(points[index]), toPoint(to)).offM)
    .reduce((least, offM) => Math.min(least, offM), Infinity);

/**
 * The nearest marker or dot under the finger, or else a course piece, or else a zone, as
 * `{ kind, id }`. Only the `kinds` that the screen listens for count.
 */
export function targetAt(position, { markers, dots, layout, zoom, kinds }) {
  const reachM = (sizes.touch / 2) * metresPerPixel({ lat: position.lat, zoom });
  const nearest = candidates =>
    candidates
      .filter(({ kind, offM }) => offM <= reachM && kinds.includes(kind))
      .sort((a, b) => a.offM - b.offM)[0];

  const points = [
    ...markers.map(marker => ({ ...marker.target, offM: distanceM(position, marker) })),
    ...dots.map(dot => ({ kind: 'dot', id: dot.id, offM: distanceM(position, dot) })),
  ];
  const pieces = otherPiecesOf(layout).map(piece => ({
    kind: 'piece',
    id: piece.index,
    offM: distanceToLineM(position, piece.points),
  }));
  const zones = (layout?.dangerZones ?? [])
    .filter(zone => isInsidePolygon(position, zone.polygon))
    .map(zone => ({ kind: 'zone', id: zone.id, offM: 0 }));

  const found = nearest(points) ?? nearest(pieces) ?? nearest(zones);
  return found && { kind: found.kind, id: found.id };
}
