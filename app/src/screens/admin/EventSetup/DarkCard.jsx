import { StyleSheet, View } from 'react-native';
import { Tone } from '../../../components/Tone.jsx';
import { colors, corners, space } from '../../../theme/index.js';

/** Sets off what is to be handed on: a code or a message. `buttons` share a line at its foot. */
export function DarkCard({ buttons, children }) {
  return (
    <Tone name="dark">
      <View style={styles.card}>
        {children}
        {buttons && <View style={styles.buttons}>{buttons}</View>}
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
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
