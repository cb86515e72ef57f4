import { useState } from 'react';
import { useDevices } from '../data/runtimeHooks.js';
import { t } from '../i18n/index.js';

/**
 * For work that a press starts and that can fail. `attempt(work)` gives whether it succeeded, and
 * leaves in `problem` the words to show when it did not.
 */
export function useAttempt() {
  const { crashReports } = useDevices();
  const [isBusy, setIsBusy] = useState(false);
  const [problem, setProblem] = useState(null);

  async function attempt(work) {
    setIsBusy(true);
    setProblem(null);
    try {
      await work();
      return true;
    } catch (error) {
      const isRefusal = error?.status !== undefined;
      if (!isRefusal) crashReports.report(error);
      setProblem(isRefusal ? error.message : t('common.errors.unexpected'));
      return false;
    } finally {
      setIsBusy(false);
    }
  }

  return { attempt, isBusy, problem };
}
