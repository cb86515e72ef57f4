import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '../../../components/useIsWide.js';
import { space } from '../../../theme/index.js';

/** Fields that sit side by side at HQ, and one over the other on a phone. */
export function FieldRow({ children }) {
  const isWide = useIsWide();
  return (
    <View style={[styles.fields, isWide && styles.sideBySide]}>
      {Children.map(children, field => (
        <View style={isWide && styles.share}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { rowGap: space.lg, columnGap: space.xxl },
  sideBySide: { flexDirection: 'row' },
  share: { flex: 1 },
});
