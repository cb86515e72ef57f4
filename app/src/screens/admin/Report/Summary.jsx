import { StyleSheet, View } from 'react-native';
import { DarkCard } from '../../../components/DarkCard.jsx';
import { Figure } from '../../../components/Figure.jsx';
import { Text } from '../../../components/Text.jsx';
import { useIsWide } from '../../../components/useIsWide.js';
import { space, tones } from '../../../theme/index.js';

export function Summary({ report: { figures, tallies } }) {
  const isWide = useIsWide();
  return (
    <DarkCard style={styles.card}>
      <View style={styles.figures}>
        {figures.map(figure => (
          <Figure
            key={figure.label}
            {...figure}
            variant={isWide ? 'title' : 'heading'}
            style={isWide ? styles.spread : styles.half}
          />
        ))}
      </View>
      <View style={styles.tallies}>
        {tallies.map(({ label, value }) => (
          <View key={label} style={[styles.shrink, isWide && styles.tally]}>
            <Text variant="small" color="muted">
              {label}
            </Text>
            <Text variant="small" style={styles.shrink}>
              {value}
            </Text>
          </View>
        ))}
      </View>
    </DarkCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.lg },
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  spread: { flexGrow: 1 },
  half: { width: '50%' },
  tallies: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.section,
    rowGap: space.xs,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: tones.dark.rule,
  },
  tally: { flexDirection: 'row', gap: space.sm },
  shrink: { flexShrink: 1 },
});
