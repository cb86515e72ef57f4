import { CallButton } from '../../../components/CallButton.jsx';
import { t } from '../../../i18n/index.js';

export function CallHq({ event, ...props }) {
  if (!event.hqPhone) return null;
  return <CallButton phone={event.hqPhone} label={t('common.call.hq')} {...props} />;
}
