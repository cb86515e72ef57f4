import { useState } from 'react';
import { useAttempt } from '../../../components/useAttempt.js';
import { usePickedFile } from '../../../components/usePickedFile.js';
import { useImportRosterMutation } from '../../../data/rosterApi.js';

/** `outcome` is null, or the `file` with the server's `reply`, `isAgeUnknown` or `hasFailed`. */
export function useRosterImport(eventId) {
  const pickFile = usePickedFile('importRoster');
  const [importRoster, { isLoading }] = useImportRosterMutation();
  const { attempt, problem } = useAttempt();
  const [outcome, setOutcome] = useState(null);

  async function send(file, query) {
    try {
      const reply = await importRoster({ id: eventId, bytes: file.bytes, ...query }).unwrap();
      setOutcome({ file, reply });
    } catch (error) {
      if (error.code !== 'MINORS_UNKNOWN') throw error;
      setOutcome({ file, isAgeUnknown: true });
    }
  }

  async function start() {
    let file = null;
    const hasWorked = await attempt(async () => {
      file = await pickFile();
      if (file) await send(file);
    });
    if (!hasWorked) setOutcome({ file, hasFailed: true });
    else if (!file) setOutcome(null);
  }

  return {
    outcome,
    problem,
    isBusy: isLoading,
    start,
    confirmAllAdults: () => send(outcome.file, { allAdults: true }),
    // The question of age closes after its answer has brought the next outcome.
    dismiss: () => setOutcome(current => (current === outcome ? null : current)),
  };
}
