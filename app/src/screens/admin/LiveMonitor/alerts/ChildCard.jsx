import { StyleSheet, View } from 'react-native';
import { CallButton } from '../../../../components/CallButton.jsx';
import { Tappable } from '../../../../components/Tappable.jsx';
import { Text } from '../../../../components/Text.jsx';
import { Tone } from '../../../../components/Tone.jsx';
import { formatPerson } from '../../../../i18n/format.js';
import { t } from '../../../../i18n/index.js';
import { corners, sizes, space, tones } from '../../../../theme/index.js';
import { describeGuardian } from '../../EventWatch/calls.js';
import { useOpen } from '../../EventWatch/useOpen.js';

/** Children whose tracking ended on the course. It stays until each is tracked or brought in. */
export function ChildCard({ people }) {
  const open = useOpen();
  return (
    <Tone name="amber">
      <View style={styles.card}>
        <Text variant="label">{t('monitor.child.title')}</Text>
        {people.map(child => (
          <View key={child.id} style={styles.child}>
            <Tappable onPress={() => open.participant(child)} style={styles.words}>
              <Text variant="strong" numberOfLines={1}>
                {formatPerson(child)}
              </Text>
              <Text variant="small">{describeGuardian(child.guardian)}</Text>
            </Tappable>
            <CallButton
              isIconOnly
              kind="strong"
              phone={child.guardian?.phone || child.phone}
              label={t(child.guardian?.phone ? 'alert.guardian.call' : 'alert.call')}
            />
          </View>
        ))}
      </View>
    </Tone>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.xs,
    padding: space.md,
    borderRadius: corners.row,
    backgroundColor: tones.amber.ground,
  },
  child: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1, minHeight: sizes.touch, justifyContent: 'center' },
});
