import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/index.js';
import { Button } from '../Button.jsx';
import { FieldFrame } from './FieldFrame.jsx';

/** A form's choice between `options`, each `{ value, label }`, two to a line. */
export function ChoiceGrid({ label, options, value, error, onChange }) {
  return (
    <FieldFrame label={label} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map(option => (
          <Button
            key={option.value}
            isLarge
            role="radio"
            aria-checked={option.value === value}
            kind={option.value === value ? 'strong' : 'soft'}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={styles.option}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  option: { flexGrow: 1, flexBasis: '40%' },
});
