import { Button } from '../../../../components/Button.jsx';
import { ChoiceGrid } from '../../../../components/form/ChoiceGrid.jsx';
import { FormField } from '../../../../components/form/FormField.jsx';
import { useCheckedForm } from '../../../../components/form/useCheckedForm.js';
import { Notice } from '../../../../components/Notice.jsx';
import { Sheet } from '../../../../components/Sheet.jsx';
import { Text } from '../../../../components/Text.jsx';
import { t } from '../../../../i18n/index.js';

/**
 * Confirms a step that goes on an alert's timeline, with a note. `choice` adds a field to pick
 * from, as `{ name, label, options }`. It closes once `onSubmit` succeeds.
 */
export function NoteSheet({
  label,
  action,
  text,
  kind = 'action',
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

  const footer = (
    <>
      <Notice text={form.problem} />
      <Button isLarge kind={kind} label={action} isBusy={form.isBusy} onPress={form.submit} />
    </>
  );
  return (
    <Sheet
      label={label}
      title={action}
      hasChanges={form.watch('note') !== ''}
      footer={footer}
      onClose={onClose}
    >
      <Text color="muted">{text}</Text>
      {choice && <FormField form={form} as={ChoiceGrid} {...choice} />}
      <FormField multiline form={form} name="note" label={t('alert.note')} />
    </Sheet>
  );
}
