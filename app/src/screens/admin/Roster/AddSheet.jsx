import { routes } from '@lanterne/shared/api';
import { useState } from 'react';
import { Checkbox } from '../../../components/form/Checkbox.jsx';
import { useCheckedForm } from '../../../components/form/useCheckedForm.js';
import { Notice } from '../../../components/Notice.jsx';
import { useAddParticipantMutation } from '../../../data/rosterApi.js';
import { formatPerson } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { DetailsSheet } from './DetailsSheet.jsx';

// Age starts unanswered: a child entered as an adult would be tracked without a guardian's consent.
const BLANK = { bib: '', name: '', group: '', phone: '', isMinor: null };

export function AddSheet({ event, onAdded, onClose }) {
  const [addParticipant] = useAddParticipantMutation();
  const [hasMoreToAdd, setHasMoreToAdd] = useState(false);
  const [lastAdded, setLastAdded] = useState(null);

  const form = useCheckedForm({
    schema: routes.addParticipant.body,
    defaultValues: BLANK,
    async onSubmit(details) {
      const added = await addParticipant({ id: event.id, ...details }).unwrap();
      if (hasMoreToAdd) {
        setLastAdded(added);
        form.reset({ ...BLANK, group: details.group }, { keepFieldsRef: true });
        form.setFocus('bib');
      } else {
        onClose();
        onAdded(added);
      }
    },
  });

  const isBetweenPeople = lastAdded !== null && !form.hasChanges;

  return (
    <DetailsSheet
      form={form}
      event={event}
      label={t('common.sections.Roster')}
      title={t('roster.add.title')}
      submitLabel={t('roster.add.submit')}
      notice={
        isBetweenPeople && (
          <Notice color="good" text={t('roster.add.added', { person: formatPerson(lastAdded) })} />
        )
      }
      onClose={onClose}
    >
      <Checkbox label={t('roster.add.another')} value={hasMoreToAdd} onChange={setHasMoreToAdd} />
    </DetailsSheet>
  );
}
