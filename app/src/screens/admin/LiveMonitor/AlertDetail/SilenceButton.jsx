import BellOff from 'lucide-react-native/icons/bell-off';
import { Button } from '../../../../components/Button.jsx';
import { t } from '../../../../i18n/index.js';
import { useOpen } from '../../EventWatch/useOpen.js';

/** For alerts that sound while they are already open: the screen may have nobody in front of it. */
export function SilenceButton({ alerts }) {
  const open = useOpen();
  const sounding = alerts.filter(alert => alert.isSounding);
  if (sounding.length === 0) return null;

  return (
    <Button
      kind="danger"
      icon={BellOff}
      label={t('alert.silence')}
      onPress={() => open.answer(sounding)}
    />
  );
}
