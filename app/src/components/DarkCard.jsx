import { StyleSheet, View } from 'react-native';
import { colors, corners, space } from '../theme/index.js';
import { Tone } from './Tone.jsx';

export function DarkCard({ style, children }) {
  return (
    <Tone name="dark">
      <View style={[styles.card, style]}>{children}</View>
    </Tone>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.xl, borderRadius: corners.sheet, backgroundColor: colors.panel },
});
