import BellOff from 'lucide-react-native/icons/bell-off';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { t } from '../../../i18n/index.js';
import { callKeyOf } from '../EventWatch/calls.js';
import { useOpen } from '../EventWatch/useOpen.js';
import { useWatch } from '../EventWatch/watchHooks.js';

/** For alerts that sound while they are already open: the screen may have nobody in front of it. */
export function SilenceButton({ alerts }) {
  const open = useOpen();
  const { answered } = useWatch();
  const sounding = alerts.filter(alert => alert.isSounding && !answered.has(callKeyOf(alert)));
  if (sounding.length === 0) return null;

  return (
    <Button
      kind="danger"
      icon={BellOff}
      label={t('alert.silence')}
      onPress={() => open.answer(sounding)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: '100%' },
});
