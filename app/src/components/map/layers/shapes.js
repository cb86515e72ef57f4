// Lines and areas, from the lowest to the highest. A shape with a `fill` is closed.
import { AID_RADIUS_M } from '@lanterne/shared/constants';
import { circleToPolygon } from '@lanterne/shared/geo';
import { colors, faded, tones } from '../../../theme/index.js';

const { accent, warning } = tones.dark;
const DASH = [6, 6];

export const otherPiecesOf = layout =>
  layout?.course?.pieces.filter(piece => !piece.isChosen) ?? [];

const zoneShape = (zone, isSelected) => ({
  key: `zone-${zone.id}`,
  points: zone.polygon,
  color: warning,
  fill: faded(warning, isSelected ? 0.28 : 0.14),
  width: isSelected ? 3 : 1.5,
  dash: DASH,
});

const aidRadiusShape = ({ id, lat, lon }) => ({
  key: `aid-radius-${id}`,
  points: circleToPolygon({ lat, lon, radiusM: AID_RADIUS_M }),
  color: faded(colors.white, 0.5),
  fill: faded(colors.white, 0.1),
  width: 1,
});

const pieceShape = ({ index, points }) => ({
  key: `piece-${index}`,
  points,
  color: accent,
  width: 3,
  dash: DASH,
});

export function layoutShapes(layout, { selectedId, showsAidRadius, showsPieces }) {
  if (!layout) return [];
  const { course, checkpoints, dangerZones } = layout;
  const aidStations = showsAidRadius ? checkpoints.filter(({ kind }) => kind === 'aid') : [];
  return [
    ...dangerZones.map(zone => zoneShape(zone, zone.id === selectedId)),
    ...aidStations.map(aidRadiusShape),
    ...(showsPieces ? otherPiecesOf(layout).map(pieceShape) : []),
    ...(course ? [{ key: 'course', points: course.points, color: colors.white, width: 3 }] : []),
  ];
}

function draftShape({ polygon = [], circle }) {
  const points = circle ? circleToPolygon(circle) : polygon;
  const fill = points.length > 2 ? faded(warning, 0.22) : undefined;
  return { key: 'draft', points, color: warning, fill, width: 2.5 };
}

function linkShape(ends) {
  const points = ends.filter(end => end?.lat != null).map(({ lat, lon }) => [lat, lon]);
  return { key: 'link', points, color: accent, width: 2.5, dash: DASH };
}

export const passingShapes = ({ trail, link, draft }) =>
  [
    // Wider than the dots, which would otherwise hide the trail of someone in a pack.
    trail && { key: 'trail-halo', points: trail, color: faded(accent, 0.5), width: 22 },
    trail && { key: 'trail', points: trail, color: accent, width: 5 },
    link && linkShape(link),
    draft && draftShape(draft),
  ].filter(shape => shape?.points?.length > 1);
