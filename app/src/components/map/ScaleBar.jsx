import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/index.js';
import { colors, corners, faded, space, textStyles } from '../../theme/index.js';
import { Text } from '../Text.jsx';
import { metresPerPixel } from './camera.js';
import { formatRoundDistance, roundDistanceBelow } from './roundDistances.js';

const LONGEST_BAR = 100;

export function ScaleBar({ view }) {
  const metres = roundDistanceBelow(LONGEST_BAR * metresPerPixel(view));
  const distance = formatRoundDistance(metres);

  return (
    <View accessible role="img" aria-label={t('map.scale', { distance })} style={styles.scale}>
      <View style={[styles.bar, { width: metres / metresPerPixel(view) }]} />
      <Text variant="small" color="muted" style={styles.distance}>
        {distance}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    borderRadius: corners.round,
    backgroundColor: faded(colors.map, 0.72),
    // The corner below belongs to the credit of whoever made the base map.
    marginBottom: space.xl,
    pointerEvents: 'none',
  },
  bar: { height: 6, borderWidth: 1, borderTopWidth: 0, borderColor: colors.mist },
  distance: { fontSize: textStyles.label.fontSize },
});
