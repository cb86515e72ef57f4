import { FieldPair } from '../../../../components/form/FieldPair.jsx';
import { FormField } from '../../../../components/form/FormField.jsx';
import { t } from '../../../../i18n/index.js';
import { EventFields } from '../../shared/EventFields.jsx';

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
      <FieldPair>
        {field('hqPhone', 'tel')}
        {field('emergencyPhone', 'tel')}
      </FieldPair>
      <FieldPair>
        <FieldPair>
          {field('laps', 'numeric')}
          {field('ageOfMajority', 'numeric')}
        </FieldPair>
        {field('keepPositionsDays', 'numeric')}
      </FieldPair>
    </>
  );
}
