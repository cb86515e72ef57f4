// A draft is `{ point }`, `{ polygon }` or `{ circle }`: something being drawn and not yet saved.
import { distanceM, fromMetres, toPoint } from '@lanterne/shared/geo';
import { t } from '../../../i18n/index.js';
import { markerFor } from './people.js';

const handle = (id, name, position, kind) =>
  markerFor('handle', { ...position, id }, name, { symbol: 'handle', kind });

const cornerId = index => `corner-${index}`;

export function draftHandles(draft) {
  if (!draft) return [];
  const { point, circle, polygon } = draft;
  if (point) return [handle('point', t('map.draft.point'), point, 'place')];
  if (circle) {
    const edge = fromMetres(circle, { x: circle.radiusM, y: 0 });
    return [
      handle('centre', t('map.draft.centre'), circle),
      handle('edge', t('map.draft.edge'), edge),
    ];
  }
  return (polygon ?? []).map((corner, index) =>
    handle(cornerId(index), t('map.draft.corner', { number: index + 1 }), toPoint(corner)),
  );
}

/** The draft after one of its handles is dropped at `position`. */
export function moveHandle(draft, id, position) {
  const { point, circle, polygon } = draft;
  if (id === 'point') return { ...draft, point: { ...point, ...position } };
  if (id === 'centre') return { ...draft, circle: { ...circle, ...position } };
  if (id === 'edge') {
    return { ...draft, circle: { ...circle, radiusM: Math.round(distanceM(circle, position)) } };
  }
  const moved = [position.lat, position.lon];
  return { ...draft, polygon: polygon.map((old, index) => (cornerId(index) === id ? moved : old)) };
}
