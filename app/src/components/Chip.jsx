import { StyleSheet, View } from 'react-native';
import { corners, space } from '../theme/index.js';
import { Text } from './Text.jsx';
import { useTone } from './Tone.jsx';

/** A small fact in a pill, after an icon or a dot of the given colour. It cannot be pressed. */
export function Chip({ label, icon: Icon, dot, style }) {
  const tone = useTone();
  return (
    <View style={[styles.chip, { backgroundColor: tone.raised }, style]}>
      {dot && <View style={[styles.dot, { backgroundColor: dot }]} />}
      {Icon && <Icon size={16} color={tone.text} />}
      <Text
        variant="smallStrong"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corners.round,
  },
  dot: { width: space.sm, height: space.sm, borderRadius: corners.round },
  label: { flexShrink: 1 },
});
