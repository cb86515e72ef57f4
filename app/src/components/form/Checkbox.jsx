import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { StyleSheet } from 'react-native';
import { sizes, space } from '../../theme/index.js';
import { Tappable } from '../Tappable.jsx';
import { Text } from '../Text.jsx';
import { useTone } from '../Tone.jsx';

export function Checkbox({ label, isLabelHidden, value, onChange }) {
  const tone = useTone();
  const Box = value ? SquareCheck : Square;
  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.checkbox, isLabelHidden && styles.alone]}
    >
      <Box size={28} color={value ? tone.accent : tone.muted} />
      {!isLabelHidden && <Text style={styles.label}>{label}</Text>}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  checkbox: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  alone: { width: sizes.touch, justifyContent: 'center' },
  label: { flex: 1 },
});
