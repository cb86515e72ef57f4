import { Pressable, StyleSheet } from 'react-native';

/** A Pressable that shows when it is hovered, pressed or disabled. */
export function Tappable({ role = 'button', style, disabled, onPress, ...props }) {
  // On a keyboard, Space presses a button by itself, but not a checkbox, a radio or a tab.
  function handleKeyDown(event) {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onPress}
      onKeyDown={handleKeyDown}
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
