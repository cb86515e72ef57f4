import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, corners, lifts, sizes, space } from '../theme/index.js';
import { Tappable } from './Tappable.jsx';
import { Text } from './Text.jsx';
import { useTone } from './Tone.jsx';

const paintOf = tone => ({
  action: { fill: colors.action, ink: colors.white },
  strong: { fill: tone.text, ink: tone.inverse },
  soft: { fill: tone.raised, ink: tone.text },
  plain: { fill: colors.clear, ink: tone.muted },
  danger: { fill: colors.help, ink: colors.white },
});

/**
 * A pill. `kind` is `action` (a screen's one main step), `strong`, `soft`, `plain` or `danger`.
 * With `isIconOnly` it is a circle, and the label is for screen readers.
 */
export function Button({
  label,
  icon: Icon,
  kind = 'soft',
  isLarge,
  isIconOnly,
  isBusy,
  disabled,
  maxFontSizeMultiplier,
  style,
  ...props
}) {
  const { fill, ink } = paintOf(useTone())[kind];

  return (
    <Tappable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.pill,
        isLarge && styles.large,
        isIconOnly && styles.circle,
        kind === 'action' && !disabled && lifts.action,
        { backgroundColor: fill },
        style,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={ink} />}
      {!isBusy && Icon && <Icon size={sizes.icon} color={ink} style={styles.icon} />}
      {!isIconOnly && (
        <Text
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          variant={isLarge ? 'strong' : 'smallStrong'}
          style={[styles.label, { color: ink }]}
        >
          {label}
        </Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.xs,
    borderRadius: corners.round,
  },
  large: { minHeight: 56 },
  circle: { width: sizes.touch, paddingHorizontal: 0 },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
});
