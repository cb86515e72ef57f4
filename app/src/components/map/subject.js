import { toPoint } from '@lanterne/shared/geo';
import { located } from './layers/people.js';
import { otherPiecesOf } from './layers/shapes.js';

/**
 * The points that make up the whole event: its course and places, or with none, its people.
 * People are otherwise left out, so that one phone left at home cannot shrink the course.
 */
export function wholeEvent({ layout, dots, alerts, responders, me }, showsPieces) {
  const lines = [
    layout?.course?.points ?? [],
    ...(layout?.dangerZones.map(zone => zone.polygon) ?? []),
    ...(showsPieces ? otherPiecesOf(layout).map(piece => piece.points) : []),
  ];
  const fixed = [lines.flat().map(toPoint), layout?.checkpoints, layout?.staffPosts].flatMap(
    located,
  );
  return fixed.length > 0 ? fixed : [dots, alerts, responders, [me]].flatMap(located);
}
