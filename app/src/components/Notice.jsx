import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { corners, faded, sizes, space } from '../theme/index.js';
import { Text } from './Text.jsx';
import { useTone } from './Tone.jsx';

const ICONS = { accent: Info, good: CircleCheck, warning: TriangleAlert, danger: CircleAlert };

/** A message in a tinted box, or nothing when there is no `text`. Children go under the words. */
export function Notice({ color = 'danger', icon, title, text, style, children }) {
  const tint = useTone()[color];
  const Icon = icon ?? ICONS[color];
  if (!text) return null;

  return (
    <View
      role={color === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: faded(tint, 0.12) }, style]}
    >
      <Icon size={sizes.icon} color={tint} />
      <View style={styles.words}>
        {Boolean(title) && <Text variant="smallStrong">{title}</Text>}
        <Text variant={title ? 'small' : 'smallStrong'}>{text}</Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: corners.row,
  },
  words: { flex: 1, gap: space.xs },
});
