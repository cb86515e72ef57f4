import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text.jsx';
import { space } from '../../../theme/index.js';

/** Rows under a small label, and a line that explains them. */
export function Group({ label, text, children }) {
  return (
    <View style={styles.group}>
      <Text role="heading" aria-level={2} variant="label" color="muted">
        {label}
      </Text>
      {Boolean(text) && (
        <Text variant="small" color="muted">
          {text}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
});
