import { useState } from 'react';
import { Button } from '../../../components/Button.jsx';
import { useCheckedForm } from '../../../components/form/useCheckedForm.js';
import { Notice } from '../../../components/Notice.jsx';
import { Sheet } from '../../../components/Sheet.jsx';
import { useCreateEventMutation } from '../../../data/eventsApi.js';
import { useRuntime } from '../../../data/runtimeHooks.js';
import { t } from '../../../i18n/index.js';
import { EventFields } from './EventFields.jsx';
import { newEventSchema, newEventValues } from './eventForm.js';

export function NewEventSheet({ onCreated, onClose }) {
  const { clock } = useRuntime();
  const [createEvent] = useCreateEventMutation();
  const [defaultValues] = useState(() => newEventValues(clock.now()));
  const form = useCheckedForm({
    schema: newEventSchema,
    defaultValues,
    onSubmit: async values => onCreated(await createEvent(values).unwrap()),
  });

  const footer = (
    <>
      <Notice text={form.problem} />
      <Button
        isLarge
        kind="action"
        label={t('events.create')}
        isBusy={form.isBusy}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Sheet
      title={t('events.new')}
      width={780}
      footer={footer}
      hasChanges={form.hasChanges}
      onClose={onClose}
    >
      <EventFields form={form} />
    </Sheet>
  );
}
