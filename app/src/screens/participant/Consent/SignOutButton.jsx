import { Button } from '../../../components/Button.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { useAttempt } from '../../../components/useAttempt.js';
import { useRuntime } from '../../../data/runtimeHooks.js';
import { t } from '../../../i18n/index.js';

export function SignOutButton() {
  const { ride } = useRuntime();
  const { attempt, isBusy, problem } = useAttempt();
  return (
    <>
      <Button
        kind="plain"
        label={t('common.signOut')}
        isBusy={isBusy}
        onPress={() => attempt(ride.signOut)}
      />
      <Notice text={problem} />
    </>
  );
}
