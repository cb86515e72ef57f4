import { StyleSheet, View } from 'react-native';
import { corners, space } from '../theme/index.js';
import { Text } from './Text.jsx';
import { useTone } from './Tone.jsx';

/** Fills a place that has nothing to show. Children are the buttons for what to do next. */
export function EmptyState({ icon: Icon, title, text, children }) {
  const tone = useTone();
  return (
    <View style={styles.state}>
      <View style={[styles.badge, { backgroundColor: tone.panel }]}>
        <Icon size={32} color={tone.accent} />
      </View>
      <Text variant="heading" style={styles.words}>
        {title}
      </Text>
      {Boolean(text) && (
        <Text color="muted" style={styles.words}>
          {text}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xxl,
  },
  badge: { padding: space.xl, marginBottom: space.sm, borderRadius: corners.round },
  words: { maxWidth: 420, textAlign: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.sm,
    marginTop: space.md,
  },
});
