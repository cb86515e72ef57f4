import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n/index.js';
import { corners, sizes, space } from '../../theme/index.js';
import { Tappable } from '../Tappable.jsx';
import { Text } from '../Text.jsx';
import { useTone } from '../Tone.jsx';
import { FieldFrame, useFieldBox } from './FieldFrame.jsx';
import { OptionSheet } from './OptionSheet.jsx';

function Select({ label, options, value, onChange, variant, style }) {
  const tone = useTone();
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find(option => option.value === value);
  const words = chosen?.label ?? t('common.choose');

  return (
    <>
      <Tappable
        aria-label={`${label}: ${words}`}
        onPress={() => setIsOpen(true)}
        style={[styles.select, style]}
      >
        <Text
          variant={variant}
          color={chosen ? 'text' : 'muted'}
          numberOfLines={1}
          style={styles.words}
        >
          {words}
        </Text>
        <ChevronDown size={sizes.icon} color={tone.muted} style={styles.chevron} />
      </Tappable>
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** A form's choice between many `options`, each `{ value, label }`. */
export function SelectField({ label, hint, error, ...choice }) {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Select label={label} style={useFieldBox({ error })} {...choice} />
    </FieldFrame>
  );
}

/** The same choice as a pill, for a filter. */
export function SelectPill({ style, ...choice }) {
  return (
    <Select
      variant="smallStrong"
      style={[styles.pill, { backgroundColor: useTone().raised }, style]}
      {...choice}
    />
  );
}

const styles = StyleSheet.create({
  select: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  pill: {
    minHeight: sizes.touch,
    maxWidth: 240,
    paddingHorizontal: space.lg,
    borderRadius: corners.round,
  },
  words: { flexShrink: 1 },
  chevron: { flexShrink: 0 },
});
