import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, corners, faded, space, tones } from '../../theme/index.js';
import { alertLooks } from '../looks.js';
import { DIRECTIONS, frameOf, LABEL_HEIGHT } from './layers/labels.js';
import { sizeOf } from './layers/symbols.js';
import { MarkerSymbol } from './MarkerSymbol.jsx';

const ALIGNMENTS = ['flex-end', 'center', 'flex-start'];

/** Like the base map's own labels, it keeps its size under large text, since its room is fixed. */
function Label({ look, pillColor }) {
  const { symbol, label, side, isOld } = look;
  const size = sizeOf(look);
  const [across, down] = DIRECTIONS[side];
  const besideSymbol = {
    left: across > 0 ? size : 0,
    right: across < 0 ? size : 0,
    top: down > 0 ? size : 0,
    bottom: down < 0 ? size : 0,
    alignItems: ALIGNMENTS[across + 1],
  };

  return (
    <View style={[styles.room, besideSymbol]}>
      <View style={[styles.tag, pillColor && [styles.pill, { backgroundColor: pillColor }]]}>
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[
            styles.label,
            pillColor && styles.onPill,
            symbol === 'zone' && styles.warning,
            (symbol === 'kilometre' || isOld) && styles.quiet,
          ]}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

/** A marker's symbol and label, the same on both maps. Its props are the marker's `look`. */
export const MarkerFace = memo(function MarkerFace(look) {
  const { width, height, x, y } = frameOf(look);
  const size = sizeOf(look);
  const alertColor = look.symbol === 'alert' && alertLooks[look.kind].color;

  return (
    // Android sizes a marker by its first native child, so this view must not be flattened away.
    <View collapsable={false} style={[styles.face, { width, height }]}>
      <View
        style={[
          styles.halo,
          { left: x - size / 2, top: y - size / 2, width: size, height: size },
          look.isSelected && styles.selected,
          alertColor && { backgroundColor: faded(alertColor, 0.3) },
        ]}
      >
        <MarkerSymbol look={look} />
      </View>
      {look.side && <Label look={look} pillColor={alertColor} />}
    </View>
  );
});

const styles = StyleSheet.create({
  face: { pointerEvents: 'box-none' },
  halo: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.round,
  },
  selected: {
    borderWidth: 2,
    borderColor: colors.white,
    backgroundColor: faded(colors.action, 0.55),
  },
  room: { position: 'absolute', justifyContent: 'center', pointerEvents: 'box-none' },
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 5,
    borderRadius: corners.round,
    backgroundColor: faded(colors.map, 0.72),
  },
  pill: { height: LABEL_HEIGHT, justifyContent: 'center', paddingHorizontal: space.sm },
  label: { color: colors.white, fontSize: 13, lineHeight: 18, fontWeight: '700' },
  onPill: { color: colors.ink },
  warning: { color: tones.dark.warning },
  quiet: { color: colors.mist, fontSize: 12, fontWeight: '500' },
});
