import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/index.js';
import { useIsWide } from '../useIsWide.js';

/** Two fields: side by side at HQ, and one over the other on a phone. */
export function FieldPair({ children: [first, second] }) {
  const isWide = useIsWide();
  return (
    <View style={[styles.pair, isWide && styles.sideBySide]}>
      <View style={isWide && styles.half}>{first}</View>
      <View style={isWide && styles.half}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { rowGap: space.lg, columnGap: space.xxl },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
});
