import { StyleSheet, View } from 'react-native';
import { space } from '../../../../theme/index.js';

/** Buttons side by side, wrapping when they do not fit. Each takes `actionStyle`. */
export function Actions({ children }) {
  return <View style={styles.actions}>{children}</View>;
}

export const actionStyle = { flexGrow: 1, paddingHorizontal: space.md };

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
