import { routes } from '@lanterne/shared/api';
import { DONE_STATES } from '@lanterne/shared/constants';
import { useState } from 'react';
import { useCheckedForm } from '../../../components/form/useCheckedForm.js';
import { Notice } from '../../../components/Notice.jsx';
import { useUpdateParticipantMutation } from '../../../data/rosterApi.js';
import { formatPerson } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { DetailsSheet } from './DetailsSheet.jsx';

const detailsOf = ({ bib, name, group, phone, isMinor }) => ({ bib, name, group, phone, isMinor });

function consequenceOfNewAge({ isMinor, consentAt, state }) {
  if (isMinor) return 'toAdult';
  return consentAt && !DONE_STATES.includes(state) ? 'trackedToMinor' : 'toMinor';
}

export function EditSheet({ participant, event, onClose }) {
  const [updateParticipant] = useUpdateParticipantMutation();
  const [before] = useState(detailsOf(participant));

  const form = useCheckedForm({
    schema: routes.addParticipant.body,
    defaultValues: before,
    async onSubmit(details) {
      // Sending the untouched fields too would undo what another administrator changed meanwhile.
      const changes = Object.entries(details).filter(([name, value]) => value !== before[name]);
      await updateParticipant({ id: participant.id, ...Object.fromEntries(changes) }).unwrap();
      onClose();
    },
  });
  const consequence =
    form.watch('isMinor') !== before.isMinor && consequenceOfNewAge({ ...participant, ...before });
  const stopsTracking = consequence === 'trackedToMinor';

  return (
    <DetailsSheet
      form={form}
      event={event}
      label={formatPerson(before)}
      title={t('roster.edit.title')}
      submitLabel={t(stopsTracking ? 'roster.edit.saveAndStop' : 'common.save')}
      ageNotice={
        consequence && (
          <Notice
            color={stopsTracking ? 'warning' : 'accent'}
            text={t(`roster.edit.${consequence}`)}
          />
        )
      }
      onClose={onClose}
    />
  );
}
