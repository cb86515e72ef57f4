import { FormField } from '../../../../components/form/FormField.jsx';
import { t } from '../../../../i18n/index.js';
import { EventFields } from '../../Events/EventFields.jsx';
import { FieldRow } from '../../Events/FieldRow.jsx';

export function DetailsFields({ form }) {
  const field = (name, inputMode) => (
    <FormField
      form={form}
      name={name}
      label={t(`setup.details.${name}.label`)}
      hint={t(`setup.details.${name}.hint`)}
      inputMode={inputMode}
      onSubmitEditing={form.submit}
    />
  );

  return (
    <>
      <EventFields form={form} />
      <FieldRow>
        {field('hqPhone', 'tel')}
        {field('emergencyPhone', 'tel')}
      </FieldRow>
      <FieldRow>
        {field('laps', 'numeric')}
        {field('ageOfMajority', 'numeric')}
        {field('keepPositionsDays', 'numeric')}
      </FieldRow>
    </>
  );
}
