import { routes } from '@lanterne/shared/api';
import { OUTCOMES } from '@lanterne/shared/constants';
import { useRuntime } from '../../../data/runtimeHooks.js';
import { formatPerson } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { NoteSheet } from '../../admin/LiveMonitor/detail/NoteSheet.jsx';

const outcomeChoice = () => ({
  name: 'outcome',
  label: t('alert.steps.resolveAlert.choice'),
  options: OUTCOMES.map(value => ({ value, label: t(`common.outcome.${value}`) })),
});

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
      choice={route === 'resolveAlert' ? outcomeChoice() : undefined}
      onSubmit={handleSubmit}
      onClose={onClose}
    />
  );
}
