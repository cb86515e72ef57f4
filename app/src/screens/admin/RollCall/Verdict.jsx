import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { DarkCard } from '../../../components/DarkCard.jsx';
import { Text } from '../../../components/Text.jsx';
import { useIsWide } from '../../../components/useIsWide.js';
import { corners, space, tones } from '../../../theme/index.js';

const ICONS = {
  accent: Clock,
  good: CircleCheck,
  signal: EyeOff,
  warning: TriangleAlert,
  danger: Siren,
};

/** Children are the buttons for what to do about it. */
export function Verdict({ title, text, color, children }) {
  const isWide = useIsWide();
  const Icon = ICONS[color];

  return (
    <DarkCard style={[styles.card, isWide && styles.across]}>
      <View style={[styles.across, isWide && styles.fill]}>
        <Icon size={28} color={tones.dark[color]} />
        <View style={styles.fill}>
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          {Boolean(text) && (
            <Text variant="small" color="muted">
              {text}
            </Text>
          )}
        </View>
      </View>
      {children}
    </DarkCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md, paddingHorizontal: space.lg, borderRadius: corners.row },
  across: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  fill: { flex: 1 },
});
