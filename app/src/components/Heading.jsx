import { StyleSheet, View } from 'react-native';
import { space } from '../theme/index.js';
import { Text } from './Text.jsx';

/** A small uppercase label over a heavy title. Children, such as buttons, sit beside or below it. */
export function Heading({ label, title, variant = 'display', children }) {
  return (
    <View style={styles.heading}>
      <View style={styles.words}>
        {Boolean(label) && (
          <Text variant="label" color="muted" numberOfLines={2}>
            {label}
          </Text>
        )}
        <Text role="heading" variant={variant}>
          {title}
        </Text>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  words: { flexGrow: 1, flexShrink: 1, gap: space.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.sm,
  },
});
