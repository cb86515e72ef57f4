import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, corners, faded, space, tones } from '../../theme/index.js';
import { alertLooks } from '../looks.js';
import { frameOf, LABEL_HEIGHT } from './layers/labels.js';
import { sizeOf } from './layers/symbols.js';
import { MarkerSymbol } from './MarkerSymbol.jsx';

const DIRECTIONS = { right: 'row', left: 'row-reverse', below: 'column', above: 'column-reverse' };

/**
 * A marker's symbol and label, the same on both maps. Its props are the marker's `look`.
 * Labels keep their size under large text, like the base map's own, since their room is fixed.
 */
export const MarkerFace = memo(function MarkerFace(look) {
  const { symbol, kind, label, side, isSelected, isOld } = look;
  const { width, height } = frameOf(look);
  const size = sizeOf(look);
  const alertColor = symbol === 'alert' && alertLooks[kind].color;

  return (
    // Android sizes a marker by its first native child, so this view must not be flattened away.
    <View
      collapsable={false}
      style={[styles.face, { width, height, flexDirection: DIRECTIONS[side] }]}
    >
      <View
        style={[
          styles.halo,
          { width: size, height: size },
          isSelected && styles.selected,
          alertColor && { backgroundColor: faded(alertColor, 0.3) },
        ]}
      >
        <MarkerSymbol look={look} />
      </View>
      {side && (
        <View style={[styles.tag, alertColor && [styles.pill, { backgroundColor: alertColor }]]}>
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={[
              styles.label,
              alertColor ? styles.onPill : styles.onMap,
              symbol === 'zone' && styles.warning,
              (symbol === 'kilometre' || isOld) && styles.quiet,
            ]}
          >
            {label}
          </Text>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  face: { alignItems: 'center', pointerEvents: 'box-none' },
  halo: { alignItems: 'center', justifyContent: 'center', borderRadius: corners.round },
  selected: {
    borderWidth: 2,
    borderColor: colors.white,
    backgroundColor: faded(colors.action, 0.55),
  },
  tag: { flexShrink: 1, maxWidth: '100%', height: LABEL_HEIGHT, justifyContent: 'center' },
  pill: { paddingHorizontal: space.xs, borderRadius: corners.round },
  label: { paddingHorizontal: space.xs, fontSize: 13, lineHeight: 20, fontWeight: '700' },
  onPill: { color: colors.ink },
  onMap: {
    color: colors.white,
    borderRadius: space.sm,
    backgroundColor: faded(colors.map, 0.72),
    marginHorizontal: 2,
    overflow: 'hidden',
  },
  warning: { color: tones.dark.warning },
  quiet: { color: colors.mist, fontSize: 12, fontWeight: '500' },
});
