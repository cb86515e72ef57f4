import { useState } from 'react';
import { SubmitSheet } from '../../../components/form/SubmitSheet.jsx';
import { useCheckedForm } from '../../../components/form/useCheckedForm.js';
import { useCreateEventMutation } from '../../../data/eventsApi.js';
import { useRuntime } from '../../../data/runtimeHooks.js';
import { t } from '../../../i18n/index.js';
import { EventFields } from '../shared/EventFields.jsx';
import { newEventSchema, newEventValues } from '../shared/eventForm.js';

export function CreateEventSheet({ onCreated, onClose }) {
  const { clock } = useRuntime();
  const [createEvent] = useCreateEventMutation();
  const [defaultValues] = useState(() => newEventValues(clock.now()));
  const form = useCheckedForm({
    schema: newEventSchema,
    defaultValues,
    onSubmit: async values => onCreated(await createEvent(values).unwrap()),
  });

  return (
    <SubmitSheet
      form={form}
      title={t('events.new')}
      submitLabel={t('events.create')}
      width={780}
      onClose={onClose}
    >
      <EventFields form={form} />
    </SubmitSheet>
  );
}
