import CupSoda from 'lucide-react-native/icons/cup-soda';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import Play from 'lucide-react-native/icons/play';
import Tent from 'lucide-react-native/icons/tent';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../../components/Row.jsx';
import { Tappable } from '../../../../components/Tappable.jsx';
import { Text } from '../../../../components/Text.jsx';
import { joinFacts } from '../../../../i18n/format.js';
import { t } from '../../../../i18n/index.js';
import { colors, corners, faded, sizes, space } from '../../../../theme/index.js';
import { formatSpot, inCourseOrder } from '../courseRuler.js';
import { Group } from '../Group.jsx';
import { LayoutWarnings } from '../LayoutWarnings.jsx';
import { PLACE_TYPES } from './placeKinds.js';

const TYPE_ICONS = { checkpoint: MapPin, post: Tent, zone: TriangleAlert };
const CHECKPOINT_ICONS = { start: Play, aid: CupSoda, finish: Flag };

function detailOf({ kind, spot, zoneRadiusM, corners, note }) {
  if (kind === 'circle')
    return joinFacts(t('setup.places.radiusOf', { radius: zoneRadiusM }), note);
  if (kind === 'polygon')
    return joinFacts(t('setup.places.corners', { count: corners.length }), note);
  return joinFacts(kind !== 'post' && t(`setup.places.kinds.${kind}`), spot && formatSpot(spot));
}

function AddTile({ type, onAdd }) {
  const Icon = TYPE_ICONS[type];
  return (
    <Tappable
      aria-label={t(`setup.places.types.${type}.add`)}
      onPress={() => onAdd(PLACE_TYPES[type].usualKind)}
      style={styles.tile}
    >
      <Icon size={sizes.icon} color={colors.action} />
      <Text variant="smallStrong" color="accent" style={styles.tileLabel}>
        {t(`setup.places.types.${type}.one`)}
      </Text>
    </Tappable>
  );
}

export function PlaceList({ layout, places, ruler, onAdd, onEdit }) {
  const ordered = useMemo(
    () =>
      ruler
        ? inCourseOrder(
            places.map(place => ({ ...place, ...place.position })),
            ruler,
          )
        : places,
    [places, ruler],
  );

  return (
    <>
      <Group label={t('setup.places.addTitle')}>
        <View style={styles.tiles}>
          {Object.keys(PLACE_TYPES).map(type => (
            <AddTile key={type} type={type} onAdd={onAdd} />
          ))}
        </View>
        <Text variant="small" color="muted">
          {t(ruler ? 'setup.places.howTo' : 'setup.places.noCourse')}
        </Text>
      </Group>
      <LayoutWarnings layout={layout} />
      {Object.keys(PLACE_TYPES).map(type => {
        const members = PLACE_TYPES[type].kinds.flatMap(kind =>
          ordered.filter(place => place.kind === kind),
        );
        return (
          <Group
            key={type}
            label={t(`setup.places.types.${type}.all`)}
            text={members.length === 0 && t(`setup.places.types.${type}.none`)}
          >
            {members.map(place => (
              <Row
                key={place.id}
                icon={CHECKPOINT_ICONS[place.kind] ?? TYPE_ICONS[type]}
                title={place.name}
                detail={detailOf(place)}
                lines={2}
                onPress={() => onEdit(place.id)}
              />
            ))}
          </Group>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: space.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    borderRadius: corners.row,
    backgroundColor: faded(colors.action, 0.08),
  },
  tileLabel: { textAlign: 'center' },
});
