import { StyleSheet, View } from 'react-native';
import { corners, sizes, space } from '../../theme/index.js';
import { Tappable } from '../Tappable.jsx';
import { Text } from '../Text.jsx';
import { useTone } from '../Tone.jsx';
import { FieldFrame } from './FieldFrame.jsx';

/** A choice between a few `options`, each `{ value, label }`, all in sight. */
export function Segmented({ label, options, value, onChange, style }) {
  const tone = useTone();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: tone.panel }, style]}
    >
      {options.map(option => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.option, isChosen && { backgroundColor: tone.text }]}
          >
            <Text variant="smallStrong" color={isChosen ? 'inverse' : 'muted'} style={styles.label}>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

/** The same, with its label in sight and room for an error. */
export function SegmentedField({ label, hint, error, style, ...choice }) {
  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <Segmented label={label} {...choice} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 2, borderRadius: corners.round },
  option: {
    flex: 1,
    minHeight: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: corners.round,
  },
  label: { textAlign: 'center' },
});
