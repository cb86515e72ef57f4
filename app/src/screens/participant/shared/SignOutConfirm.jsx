import { DONE_STATES } from '@lanterne/shared/constants';
import { Confirm } from '../../../components/Confirm.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { t } from '../../../i18n/index.js';
import { useRide } from './useRide.js';

/** Signing out empties the outbox, so it says first what HQ would never hear. */
export function SignOutConfirm({ onClose }) {
  const { ride, status } = useRide();
  const context = DONE_STATES.includes(status.phase) ? 'over' : undefined;

  return (
    <Confirm
      title={t('ride.signOut.title')}
      text={t('ride.signOut.text', { context })}
      confirmLabel={t('ride.signOut.confirm')}
      onConfirm={ride.signOut}
      onClose={onClose}
    >
      {status.alert?.stage === 'unsent' && <Notice text={t('ride.signOut.helpUnsent')} />}
      {status.isLeaveUnsent && <Notice color="warning" text={t('ride.signOut.leaveUnsent')} />}
    </Confirm>
  );
}
