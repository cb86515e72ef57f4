import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { colors, corners, faded, space, tabular } from '../../theme/index.js';
import { Strip } from '../Strip.jsx';
import { Tappable } from '../Tappable.jsx';
import { Text } from '../Text.jsx';
import { useIsWide } from '../useIsWide.js';

function Tile({ label, count, dot, isChosen, ...handlers }) {
  return (
    <Tappable
      role="radio"
      aria-label={`${label}: ${formatCount(count)}`}
      aria-checked={isChosen}
      {...handlers}
      style={[styles.tile, isChosen && styles.chosen]}
    >
      <View style={styles.label}>
        {dot && <View style={[styles.dot, { backgroundColor: count > 0 ? dot : colors.mist }]} />}
        <Text variant="small" color={isChosen ? 'accent' : 'muted'}>
          {label}
        </Text>
      </View>
      <Text variant="title" color={count > 0 ? 'text' : 'muted'} style={tabular}>
        {formatCount(count)}
      </Text>
    </Tappable>
  );
}

/**
 * Counts that filter the list below them. Each tile is `{ value, label, count, dot }`, and before
 * them stands the `total`, whose value is null.
 */
export function CountTiles({ total, tiles, value, onChange }) {
  const isWide = useIsWide();
  const everyone = { value: null, label: t('common.filters.everyone'), count: total };
  const strip = useRef(null);
  const bringIntoSight = ({ nativeEvent }) =>
    strip.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - space.page), animated: false });

  return (
    <Strip
      ref={strip}
      role="radiogroup"
      aria-label={t('common.filters.show')}
      showsHorizontalScrollIndicator={isWide}
      style={!isWide && styles.toTheEdges}
      contentContainerStyle={[styles.tiles, !isWide && styles.inset]}
    >
      {[everyone, ...tiles].map(tile => (
        <Tile
          key={tile.label}
          {...tile}
          isChosen={tile.value === value}
          onLayout={event => tile.value === value && bringIntoSight(event)}
          onPress={() => onChange(tile.value)}
        />
      ))}
    </Strip>
  );
}

const styles = StyleSheet.create({
  toTheEdges: { marginHorizontal: -space.xl },
  tiles: { flexGrow: 1, gap: space.sm },
  inset: { paddingHorizontal: space.xl },
  tile: {
    flexGrow: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 2,
    borderColor: colors.clear,
    borderRadius: corners.row,
    backgroundColor: colors.row,
    // The strip would cut off a focus ring that lay outside the tile.
    outlineOffset: -3,
  },
  chosen: { borderColor: colors.action, backgroundColor: faded(colors.action, 0.06) },
  label: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  dot: { width: space.sm, height: space.sm, borderRadius: corners.round },
});
