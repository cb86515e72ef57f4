import { useEffect } from 'react';
import { FormField } from '../../../../components/form/FormField.jsx';
import { useCheckedForm } from '../../../../components/form/useCheckedForm.js';
import { useIsWide } from '../../../../components/useIsWide.js';
import { useUpdateEventMutation } from '../../../../data/eventsApi.js';
import { t } from '../../../../i18n/index.js';
import { SaveBar } from '../frame/SaveBar.jsx';
import { StepPage } from '../frame/StepPage.jsx';
import { useMarkUnsaved } from '../unsaved.js';
import { MessagePreview } from './MessagePreview.jsx';
import { STANDARD_TEMPLATE, templateSchema, toSavedTemplate } from './smsTemplate.js';
import { TemplateField } from './TemplateField.jsx';

const valuesOf = saved => ({ smsTemplate: saved ?? STANDARD_TEMPLATE });

export function SmsStep({ event }) {
  const isWide = useIsWide();
  const [updateEvent, { isSuccess: hasSaved }] = useUpdateEventMutation();
  const form = useCheckedForm({
    schema: templateSchema(event),
    defaultValues: valuesOf(event.smsTemplate),
    async onSubmit(values) {
      const smsTemplate = toSavedTemplate(values.smsTemplate, event);
      await updateEvent({ id: event.id, smsTemplate }).unwrap();
      reset(valuesOf(smsTemplate));
    },
  });
  const { reset } = form;
  useMarkUnsaved('sms', form.hasChanges);
  useEffect(
    () => reset(valuesOf(event.smsTemplate), { keepDirtyValues: true }),
    [reset, event.smsTemplate],
  );

  const preview = <MessagePreview event={event} template={form.watch('smsTemplate')} />;
  return (
    <StepPage
      title={t('setup.steps.sms')}
      aside={isWide && preview}
      footer={(form.hasChanges || hasSaved) && <SaveBar form={form} />}
    >
      {!isWide && preview}
      <FormField form={form} name="smsTemplate" as={TemplateField} event={event} />
    </StepPage>
  );
}
