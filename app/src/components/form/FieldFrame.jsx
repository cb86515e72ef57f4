import { StyleSheet, View } from 'react-native';
import { colors, corners, space } from '../../theme/index.js';
import { Text } from '../Text.jsx';
import { useTone } from '../Tone.jsx';

/** The style of the rounded box that a field's value sits in. */
export function useFieldBox({ error, isFocused } = {}) {
  const tone = useTone();
  const calmBorder = isFocused ? tone.accent : colors.clear;
  return [
    styles.box,
    { backgroundColor: tone.panel, borderColor: error ? tone.danger : calmBorder },
  ];
}

/** A field's label above it, and its error or hint below. */
export function FieldFrame({ label, hint, error, style, children }) {
  return (
    <View style={[styles.field, style]}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      {children}
      {Boolean(error) && (
        <Text role="alert" variant="small" color="danger">
          {error}
        </Text>
      )}
      {!error && Boolean(hint) && (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  box: {
    minHeight: 52,
    paddingHorizontal: space.lg - 2,
    borderWidth: 2,
    borderRadius: corners.input,
  },
});
