// Between the place form's values and what CourseMap draws and reports.
import { circleToPolygon, toPoint } from '@lanterne/shared/geo';
import { zoneRadius } from './placeForm.js';

export function toDraft({ kind, position, corners, zoneRadiusM }) {
  if (kind === 'polygon') return { polygon: corners };
  if (!position) return undefined;
  const { data: radiusM } = zoneRadius.safeParse(zoneRadiusM);
  return kind === 'circle' && radiusM ? { circle: { ...position, radiusM } } : { point: position };
}

export function fromDraft({ point, circle, polygon }) {
  if (polygon) return { corners: polygon };
  if (point) return { position: point };
  const { radiusM, ...position } = circle;
  return { position, zoneRadiusM: String(radiusM) };
}

/** The positions to keep in sight while a saved place is edited. */
export function extentOf(place) {
  const { point, circle, polygon } = toDraft(place);
  return point ? [point] : (polygon ?? circleToPolygon(circle)).map(toPoint);
}

/** The layout without the saved copy of the edited place. An aid station's ring follows its draft. */
export function layoutAround(layout, { id, kind, name, position }) {
  const others = list => list.filter(each => each.id !== id);
  const ringed = kind === 'aid' && position ? [{ id: 'draft', kind, name, ...position }] : [];
  return {
    ...layout,
    checkpoints: [...others(layout.checkpoints), ...ringed],
    staffPosts: others(layout.staffPosts),
    dangerZones: others(layout.dangerZones),
  };
}
