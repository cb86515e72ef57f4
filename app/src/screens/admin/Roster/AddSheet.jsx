import { routes } from '@lanterne/shared/api';
import { useCheckedForm } from '../../../components/form/useCheckedForm.js';
import { Notice } from '../../../components/Notice.jsx';
import { useAddParticipantMutation } from '../../../data/rosterApi.js';
import { formatPerson } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { DetailsSheet } from './DetailsSheet.jsx';

// Age starts unanswered: a child entered as an adult would be tracked without a guardian's consent.
const BLANK = { bib: '', name: '', group: '', phone: '', isMinor: null };

const describeAdded = added =>
  t(added.isMinor ? 'roster.add.addedMinor' : 'roster.add.added', { person: formatPerson(added) });

/** It stays open for the next person, since late entries come in a queue. */
export function AddSheet({ event, onClose }) {
  const [addParticipant, { data: added }] = useAddParticipantMutation();

  const form = useCheckedForm({
    schema: routes.addParticipant.body,
    defaultValues: BLANK,
    async onSubmit(details) {
      await addParticipant({ id: event.id, ...details }).unwrap();
      form.reset({ ...BLANK, group: details.group }, { keepFieldsRef: true });
      form.setFocus('bib');
    },
  });

  return (
    <DetailsSheet
      form={form}
      event={event}
      label={t('common.sections.Roster')}
      title={t('roster.add.title')}
      submitLabel={t('roster.add.submit')}
      onClose={onClose}
    >
      {added && !form.hasChanges && <Notice color="good" text={describeAdded(added)} />}
    </DetailsSheet>
  );
}
