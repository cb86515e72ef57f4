import { fromMetres, toMetres, toPoint } from '@lanterne/shared/geo';
import { t } from '../../../i18n/index.js';
import { pixelsApart } from '../camera.js';

const MERGE_WITHIN = 20;

const place = (symbol, label, { lat, lon }, target) => ({
  key: target ? `${target.kind}-${target.id}` : symbol,
  lat,
  lon,
  name: label,
  target,
  look: { symbol, label },
});

function middleOf(polygon) {
  const origin = toPoint(polygon[0]);
  const corners = polygon.map(corner => toMetres(origin, toPoint(corner)));
  const mean = axis => corners.reduce((sum, corner) => sum + corner[axis], 0) / corners.length;
  return fromMetres(origin, { x: mean('x'), y: mean('y') });
}

/** With no such checkpoints, the start and finish are the course's ends. */
function impliedEnds({ course, checkpoints }) {
  if (!course) return [];
  return [
    place('start', t('map.start'), toPoint(course.points[0])),
    place('finish', t('map.finish'), toPoint(course.points.at(-1))),
  ].filter(end => !checkpoints.some(({ kind }) => kind === end.look.symbol));
}

/** One marker stands for both ends: for the selected one, or else one that can be edited. */
function mergeEnds(markers, view, selectedId) {
  const ends = ['finish', 'start'].map(end => markers.find(({ look }) => look.symbol === end));
  if (ends.includes(undefined) || pixelsApart(view, ...ends) > MERGE_WITHIN) return markers;

  const editable = ends.filter(end => end.target);
  const kept = editable.find(end => end.target.id === selectedId) ?? editable[0] ?? ends[0];
  const both = place('finish', t('map.startAndFinish'), kept, kept.target);
  return [...markers.filter(marker => !ends.includes(marker)), both];
}

export function placeMarkers(layout, view, selectedId) {
  if (!layout) return [];
  const markers = [
    ...layout.dangerZones.map(({ id, label, polygon }) =>
      place('zone', label, middleOf(polygon), { kind: 'zone', id }),
    ),
    ...layout.staffPosts.map(post =>
      place('post', post.label, post, { kind: 'post', id: post.id }),
    ),
    ...layout.checkpoints.map(point =>
      place(point.kind, point.name, point, { kind: 'checkpoint', id: point.id }),
    ),
    ...impliedEnds(layout),
  ];
  return mergeEnds(markers, view, selectedId);
}
