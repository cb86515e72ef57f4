import { StyleSheet, View } from 'react-native';
import { space } from '../theme/index.js';

/** Buttons side by side, wrapping when they do not fit. */
export function ButtonRow({ style, children }) {
  return <View style={[styles.row, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
