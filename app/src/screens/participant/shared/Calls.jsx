import { StyleSheet, View } from 'react-native';
import { CallButton } from '../../../components/CallButton.jsx';
import { t } from '../../../i18n/index.js';
import { space } from '../../../theme/index.js';

const LONGEST_SHOWN_NUMBER = 5;

/** A voice call can get through where data does not. */
export function Calls({ event: { hqPhone, emergencyPhone }, kind = 'strong' }) {
  const emergency = emergencyPhone.length > LONGEST_SHOWN_NUMBER ? 'callEmergency' : 'callNumber';
  const calls = [
    { phone: hqPhone, label: t('common.call.hq') },
    { phone: emergencyPhone, label: t(`ride.${emergency}`, { number: emergencyPhone }) },
  ].filter(({ phone }) => phone);

  return (
    <View style={styles.calls}>
      {calls.map(call => (
        <CallButton
          key={call.label}
          isLarge
          kind={kind}
          maxFontSizeMultiplier={1.2}
          style={styles.call}
          {...call}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  calls: { flexDirection: 'row', gap: space.sm },
  call: { flex: 1, paddingHorizontal: space.sm },
});
