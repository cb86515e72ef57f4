import { ConfirmButton } from '../../../components/ConfirmButton.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { useRuntime } from '../../../data/runtimeHooks.js';
import { t } from '../../../i18n/index.js';
import { StillAssigned } from './StillAssigned.jsx';

export function SignOutButton({ status: { assignment, unsentSteps, isOffline }, ...props }) {
  const { duty } = useRuntime();

  return (
    <ConfirmButton
      isLarge
      label={t('common.signOut')}
      question={{
        title: t('inbox.signOut.title'),
        text: t('inbox.signOut.text'),
        confirmLabel: t('common.signOut'),
      }}
      onConfirm={duty.signOut}
      {...props}
    >
      <StillAssigned assignment={assignment} />
      {unsentSteps.length > 0 && <Notice text={t('inbox.signOut.unsent')} />}
      {isOffline && <Notice color="warning" text={t('inbox.signOut.offline')} />}
    </ConfirmButton>
  );
}
