import { StyleSheet, View } from 'react-native';
import { CallButton } from '../../../components/CallButton.jsx';
import { t } from '../../../i18n/index.js';
import { space } from '../../../theme/index.js';

/** A voice call can get through where data does not. */
export function Calls({ event: { hqPhone, emergencyPhone } }) {
  const calls = [
    { phone: hqPhone, label: t('ride.callHq') },
    { phone: emergencyPhone, label: t('ride.callNumber', { number: emergencyPhone }) },
  ].filter(({ phone }) => phone);

  return (
    <View style={styles.calls}>
      {calls.map(call => (
        <CallButton key={call.label} isLarge kind="strong" style={styles.call} {...call} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  calls: { flexDirection: 'row', gap: space.sm },
  call: { flex: 1, paddingHorizontal: space.sm },
});
