import { routes } from '@lanterne/shared/api';
import { DEFAULT_CHECKPOINT_RADIUS_M } from '@lanterne/shared/constants';
import { toPoint } from '@lanterne/shared/geo';
import { z } from 'zod';
import { typedNumber } from '../../../../components/form/typedNumber.js';
import { t } from '../../../../i18n/index.js';
import { purposeOf } from './placeKinds.js';

const checkpoint = routes.addCheckpoint.body.shape;
const post = routes.addStaffPost.body.shape;
const zone = routes.addDangerZone.body.shape;
const position = z.object({ lat: post.lat, lon: post.lon }, t('setup.places.notPlaced'));

export const zoneRadius = typedNumber(zone.circle.unwrap().unwrap().shape.radiusM);

const ofKind = (kind, fields) => z.object({ kind: z.literal(kind), ...fields });

/** Checks only the fields that the chosen kind shows. */
export const placeSchema = z.discriminatedUnion('kind', [
  ofKind(['start', 'aid'], { name: checkpoint.name, position }),
  ofKind('finish', { name: checkpoint.name, position, radiusM: typedNumber(checkpoint.radiusM) }),
  ofKind('post', { name: post.label, position }),
  ofKind('circle', { name: zone.label, note: zone.note, position, zoneRadiusM: zoneRadius }),
  ofKind('polygon', { name: zone.label, note: zone.note, corners: zone.polygon }),
]);

/** The checked values as the body of the kind's route. */
export function toBody({ kind, name, note, position: at, radiusM, zoneRadiusM, corners }) {
  if (kind === 'post') return { label: name, ...at };
  if (kind === 'circle') return { label: name, note, circle: { ...at, radiusM: zoneRadiusM } };
  if (kind === 'polygon') return { label: name, note, polygon: corners };
  return { name, kind, radiusM, ...at };
}

export const BLANK_PLACE = {
  id: null,
  kind: 'aid',
  name: '',
  note: '',
  position: null,
  corners: [],
  radiusM: String(DEFAULT_CHECKPOINT_RADIUS_M),
  zoneRadiusM: '150',
};

const positionOf = ({ lat, lon }) => ({ lat, lon });

const zoneShape = ({ circle, polygon }) =>
  circle
    ? { kind: 'circle', position: positionOf(circle), zoneRadiusM: String(circle.radiusM) }
    : { kind: 'polygon', position: toPoint(polygon[0]), corners: polygon };

/** Everything on the layout, as the form's values. */
export const placesOf = ({ checkpoints, staffPosts, dangerZones }) =>
  [
    ...checkpoints.map(({ id, kind, name, radiusM, ...at }) => ({
      id,
      kind,
      name,
      radiusM: String(radiusM),
      position: positionOf(at),
    })),
    ...staffPosts.map(({ id, label, ...at }) => ({
      id,
      kind: 'post',
      name: label,
      position: positionOf(at),
    })),
    ...dangerZones.map(({ id, label, note, ...shape }) => ({
      id,
      name: label,
      note,
      ...zoneShape(shape),
    })),
  ].map(place => ({ ...BLANK_PLACE, ...place }));

/** "Finish", or "Aid station 3" with the first number that no place has. */
export function suggestName(kind, places) {
  const numbered = number => t(`setup.places.names.${purposeOf(kind)}`, { number });
  const names = Array.from({ length: places.length + 1 }, (_, index) => numbered(index + 1));
  return names.find(name => places.every(place => place.name !== name)) ?? names[0];
}
