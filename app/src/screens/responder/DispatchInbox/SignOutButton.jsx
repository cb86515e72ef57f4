import { useState } from 'react';
import { Button } from '../../../components/Button.jsx';
import { Confirm } from '../../../components/Confirm.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { useRuntime } from '../../../data/runtimeHooks.js';
import { formatPerson } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';

/** Neither going off duty nor signing out hands an assignment back. */
export function StillAssigned({ assignment }) {
  if (!assignment) return null;
  const person = formatPerson(assignment.participant);
  return <Notice color="warning" text={t('inbox.signOut.assigned', { person })} />;
}

export function SignOutButton({ status: { assignment, unsentSteps, isOffline }, ...props }) {
  const { duty } = useRuntime();
  const [isAsking, setIsAsking] = useState(false);

  return (
    <>
      <Button isLarge label={t('common.signOut')} onPress={() => setIsAsking(true)} {...props} />
      {isAsking && (
        <Confirm
          title={t('inbox.signOut.title')}
          text={t('inbox.signOut.text')}
          confirmLabel={t('common.signOut')}
          onConfirm={duty.signOut}
          onClose={() => setIsAsking(false)}
        >
          <StillAssigned assignment={assignment} />
          {unsentSteps.length > 0 && <Notice text={t('inbox.signOut.unsent')} />}
          {isOffline && <Notice color="warning" text={t('inbox.signOut.offline')} />}
        </Confirm>
      )}
    </>
  );
}
