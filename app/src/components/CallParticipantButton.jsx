import { t } from '../i18n/index.js';
import { CallButton } from './CallButton.jsx';

export function CallParticipantButton({ phone, ...props }) {
  return <CallButton phone={phone} label={t(phone ? 'alert.call' : 'alert.noPhone')} {...props} />;
}
