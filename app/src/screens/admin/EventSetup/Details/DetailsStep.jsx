import { useEffect, useMemo, useState } from 'react';
import { useCheckedForm } from '../../../../components/form/useCheckedForm.js';
import { Notice } from '../../../../components/Notice.jsx';
import { useUpdateEventMutation } from '../../../../data/eventsApi.js';
import { useRuntime } from '../../../../data/runtimeHooks.js';
import { t } from '../../../../i18n/index.js';
import { changesOf, detailsSchema, detailsValues } from '../../shared/eventForm.js';
import { SaveBar } from '../frame/SaveBar.jsx';
import { StepPage } from '../frame/StepPage.jsx';
import { useMarkUnsaved } from '../unsaved.js';
import { useQuestion } from '../useQuestion.jsx';
import { consequencesOf } from './consequences.js';
import { DetailsFields } from './DetailsFields.jsx';
import { Ownership } from './Ownership.jsx';

const questionAbout = (event, consequences) => ({
  label: t(`setup.eventIs.${event.status}`),
  title: t('setup.details.confirmTitle'),
  confirmLabel: t('setup.details.confirm'),
  children: consequences.map(name => (
    <Notice key={name} color="warning" text={t(`setup.details.consequences.${name}`)} />
  )),
});

export function DetailsStep({ event, isGone }) {
  const { clock } = useRuntime();
  const [updateEvent] = useUpdateEventMutation();
  const [hasSaved, setHasSaved] = useState(false);
  const { ask, question } = useQuestion();
  const stored = useMemo(() => detailsValues(event), [event]);
  const form = useCheckedForm({ schema: detailsSchema, defaultValues: stored, onSubmit: save });
  const { reset } = form;
  const { dirtyFields } = form.formState;
  useMarkUnsaved('details', form.hasChanges);

  // A colleague's change shows in every field that is not being edited here.
  useEffect(
    () => reset(stored, { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true }),
    [reset, stored],
  );

  async function save(values) {
    const changes = changesOf(values, dirtyFields);
    const consequences = consequencesOf(event, changes, clock.now());
    if (consequences.length > 0 && !(await ask(questionAbout(event, consequences)))) return;
    reset(detailsValues(await updateEvent({ id: event.id, ...changes }).unwrap()));
    setHasSaved(true);
  }

  return (
    <StepPage
      title={t('setup.steps.details')}
      aside={<Ownership event={event} isGone={isGone} />}
      footer={(form.hasChanges || hasSaved) && <SaveBar form={form} />}
    >
      <DetailsFields form={form} />
      {question}
    </StepPage>
  );
}
