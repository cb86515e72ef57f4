import { routes } from '@lanterne/shared/api';
import { NoteSheet } from '../../../components/form/NoteSheet.jsx';
import { OUTCOME_CHOICE } from '../../../components/form/outcomeChoice.js';
import { useRuntime } from '../../../data/runtimeHooks.js';
import { formatPerson } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';

/** Confirms a step that ends the assignment. `isGone` when HQ has ended it in the meantime. */
export function StepSheet({ route, assignment, isGone, onClose }) {
  const { duty } = useRuntime();

  function handleSubmit(fields) {
    // The step itself ends the assignment, which an open sheet would take for HQ's doing.
    onClose();
    return duty.takeStep(route, assignment, fields);
  }

  return (
    <NoteSheet
      label={formatPerson(assignment.participant)}
      action={t(`inbox.steps.${route}.label`)}
      text={t(isGone ? 'inbox.steps.gone' : `inbox.steps.${route}.text`)}
      schema={routes[route].body}
      choice={route === 'resolveAlert' ? OUTCOME_CHOICE : undefined}
      onSubmit={handleSubmit}
      onClose={onClose}
    />
  );
}
