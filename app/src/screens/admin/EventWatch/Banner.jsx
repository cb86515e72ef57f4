import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { Text } from '../../../components/Text.jsx';
import { Tone } from '../../../components/Tone.jsx';
import { useIsWide } from '../../../components/useIsWide.js';
import { colors, corners, sizes, space, tones } from '../../../theme/index.js';

const LEVELS = {
  urgent: { tone: 'dark', fill: colors.help },
  warning: { tone: 'amber', fill: tones.amber.ground },
  calm: { tone: 'dark', fill: colors.panel },
};

/** A strip that says one thing, with a button named `action` for what to do about it. */
export function Banner({ level = 'warning', icon: Icon, title, text, action, onPress }) {
  const isWide = useIsWide();
  const { tone, fill } = LEVELS[level];
  const isCalm = level === 'calm';

  return (
    <Tone name={tone}>
      <View style={[styles.banner, { backgroundColor: fill }]}>
        {(isWide || !action) && <Icon size={sizes.icon} color={tones[tone].text} />}
        <View role={isCalm ? undefined : 'alert'} style={[styles.words, isWide && styles.inLine]}>
          <Text variant={isWide ? 'strong' : 'smallStrong'} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          <Text variant="small" numberOfLines={3} maxFontSizeMultiplier={1.3} style={styles.text}>
            {text}
          </Text>
        </View>
        {Boolean(action) && (
          <Button
            kind={isCalm ? 'soft' : 'strong'}
            label={action}
            onPress={onPress}
            style={!isWide && styles.narrow}
          />
        )}
      </View>
    </Tone>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 6,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderRadius: corners.row,
  },
  words: { flex: 1 },
  inLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.md },
  text: { flexShrink: 1 },
  narrow: { maxWidth: '40%', paddingHorizontal: space.lg },
});
