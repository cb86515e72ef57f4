import { useState } from 'react';
import { useAttempt } from '../../../../components/useAttempt.js';
import { usePickedFile } from '../../../../components/usePickedFile.js';
import { useImportRosterMutation } from '../../../../data/rosterApi.js';

/** `outcome` is null, `{ file, reply }`, `{ file, isAgeUnknown }` or, with a `problem`, `{ hasFailed }`. */
export function useRosterImport(eventId) {
  const pickFile = usePickedFile('importRoster');
  const [importRoster, { isLoading }] = useImportRosterMutation();
  const { attempt, problem } = useAttempt();
  const [outcome, setOutcome] = useState(null);

  async function send(file, query) {
    try {
      return {
        file,
        reply: await importRoster({ id: eventId, bytes: file.bytes, ...query }).unwrap(),
      };
    } catch (error) {
      if (error.code !== 'MINORS_UNKNOWN') throw error;
      return { file, isAgeUnknown: true };
    }
  }

  async function showOutcomeOf(sending) {
    const hasWorked = await attempt(() => sending.then(setOutcome));
    if (!hasWorked) setOutcome({ hasFailed: true });
  }

  return {
    outcome,
    problem,
    isBusy: isLoading,
    start: () => showOutcomeOf(pickFile().then(file => file && send(file))),
    confirmAllAdults: () => showOutcomeOf(send(outcome.file, { allAdults: true })),
    dismiss: () => setOutcome(null),
  };
}
