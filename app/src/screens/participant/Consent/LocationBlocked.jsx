import Settings from 'lucide-react-native/icons/settings';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { useDevices } from '../../../data/runtimeHooks.js';
import { t } from '../../../i18n/index.js';
import { space } from '../../../theme/index.js';
import { NotTracked } from './NotTracked.jsx';

export function LocationBlocked({ participant, permission, onRetry, onBack }) {
  const { location } = useDevices();
  const always = t(`consent.blocked.always.${Platform.OS === 'ios' ? 'ios' : 'android'}`);

  return (
    <NotTracked
      participant={participant}
      title={t(`consent.blocked.${permission}.title`)}
      text={t(`consent.blocked.${permission}.text`, { always })}
    >
      <Button
        isLarge
        kind="action"
        icon={Settings}
        label={t('common.openSettings')}
        onPress={() => location.openSettings()}
      />
      <View style={styles.pair}>
        <Button kind="plain" label={t('common.back')} onPress={onBack} style={styles.half} />
        <Button kind="plain" label={t('common.retry')} onPress={onRetry} style={styles.half} />
      </View>
    </NotTracked>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.sm },
  half: { flex: 1 },
});
