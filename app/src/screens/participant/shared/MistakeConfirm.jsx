import { Confirm } from '../../../components/Confirm.jsx';
import { useRuntime } from '../../../data/runtimeHooks.js';
import { t } from '../../../i18n/index.js';

export function MistakeConfirm({ onClose }) {
  return (
    <Confirm
      title={t('ride.mistake.title')}
      text={t('ride.mistake.text')}
      confirmLabel={t('ride.mistake.confirm')}
      cancelLabel={t('ride.mistake.keep')}
      onConfirm={useRuntime().ride.retractHelp}
      onClose={onClose}
    />
  );
}
