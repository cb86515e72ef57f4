import ShieldUser from 'lucide-react-native/icons/shield-user';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip.jsx';
import { alertLooks } from '../../../components/looks.js';
import { Text } from '../../../components/Text.jsx';
import { formatPerson } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { space, tones } from '../../../theme/index.js';

/** Who needs help, and why. */
export function Person({ assignment: { kind, participant } }) {
  const { icon: Icon, textColor } = alertLooks[kind];

  return (
    <View style={styles.person}>
      <View style={styles.kind}>
        <Icon aria-hidden size={16} color={tones.dark[textColor]} />
        <Text variant="label" color={textColor} style={styles.label}>
          {t(`common.alertKind.${kind}`)}
        </Text>
        {participant.isMinor && <Chip icon={ShieldUser} label={t('common.minor')} />}
      </View>
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.3}>
        {formatPerson(participant)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  person: { gap: space.xs },
  kind: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flex: 1 },
});
