import { StyleSheet, View } from 'react-native';
import { colors, corners, space } from '../theme/index.js';
import { ButtonRow } from './ButtonRow.jsx';
import { Tone } from './Tone.jsx';

/** Sets off one thing on a light page. `buttons` share a line at its foot. */
export function DarkCard({ buttons, style, children }) {
  return (
    <Tone name="dark">
      <View style={[styles.card, style]}>
        {children}
        {buttons && <ButtonRow>{buttons}</ButtonRow>}
      </View>
    </Tone>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.xl,
    borderRadius: corners.sheet,
    backgroundColor: colors.panel,
  },
});
