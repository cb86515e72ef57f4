import { t } from '../../i18n/index.js';
import { Text } from '../Text.jsx';
import { ChoiceGrid } from './ChoiceGrid.jsx';
import { FormField } from './FormField.jsx';
import { SubmitSheet } from './SubmitSheet.jsx';
import { useCheckedForm } from './useCheckedForm.js';

/**
 * Confirms a step that goes on an alert's timeline, with a note. `choice` adds a field to pick
 * from, as `{ name, label, options }`. It closes once `onSubmit` succeeds.
 */
export function NoteSheet({
  label,
  action,
  text,
  kind,
  schema,
  choice,
  defaultValues,
  onSubmit,
  onClose,
}) {
  const form = useCheckedForm({
    schema,
    defaultValues: { note: '', ...defaultValues },
    onSubmit: values => onSubmit(values).then(onClose),
  });

  return (
    <SubmitSheet
      form={form}
      kind={kind}
      label={label}
      title={action}
      hasChanges={form.watch('note') !== ''}
      submitLabel={action}
      problem={form.problem}
      onClose={onClose}
    >
      <Text color="muted">{text}</Text>
      {choice && <FormField form={form} as={ChoiceGrid} {...choice} />}
      <FormField multiline form={form} name="note" label={t('alert.note')} />
    </SubmitSheet>
  );
}
