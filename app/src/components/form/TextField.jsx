import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { space } from '../../theme/index.js';
import { useTone } from '../Tone.jsx';
import { FieldFrame, useFieldBox } from './FieldFrame.jsx';

export function TextField({ label, hint, error, value, onChange, style, inputStyle, ...props }) {
  const tone = useTone();
  const [isFocused, setIsFocused] = useState(false);
  const box = useFieldBox({ error, isFocused });

  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value ?? ''}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholderTextColor={tone.muted}
        style={[
          box,
          styles.input,
          props.multiline && styles.multiline,
          { color: tone.text },
          inputStyle,
        ]}
        {...props}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // The border shows the focus.
  input: { fontSize: 16, fontWeight: '500', outlineWidth: 0, outlineStyle: 'solid' },
  multiline: { minHeight: 96, paddingVertical: space.md, textAlignVertical: 'top' },
});
