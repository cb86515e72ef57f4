import { Pressable, StyleSheet } from 'react-native';

/** A Pressable that shows when it is hovered, pressed or disabled. */
export function Tappable({ style, disabled, ...props }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ hovered, pressed }) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { opacity: 0.94 },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
