import { routes } from '@lanterne/shared/api';
import { useState } from 'react';
import { Button } from '../../../../components/Button.jsx';
import { ButtonRow } from '../../../../components/ButtonRow.jsx';
import { CallParticipantButton } from '../../../../components/CallParticipantButton.jsx';
import { Confirm } from '../../../../components/Confirm.jsx';
import { NoteSheet } from '../../../../components/form/NoteSheet.jsx';
import { alertLooks } from '../../../../components/looks.js';
import { useMarkParticipantMutation, useRaiseAlertMutation } from '../../../../data/fieldApi.js';
import { formatPerson } from '../../../../i18n/format.js';
import { t } from '../../../../i18n/index.js';
import { useOpen } from '../../EventWatch/useOpen.js';
import { useScene } from '../SceneProvider.jsx';
import { actionStyle } from './Panel.jsx';

const REPORTED_KINDS = ['help', 'stopped'];

function marksFor({ state }, event) {
  if (state !== 'finished' && state !== 'withdrawn') return ['finished', 'withdrawn'];
  return event.status === 'ended' ? [] : ['undone'];
}

function RaiseSheet({ person, onClose }) {
  const open = useOpen();
  const [raiseAlert] = useRaiseAlertMutation();
  const options = REPORTED_KINDS.map(value => ({ value, label: t(`monitor.raise.${value}`) }));

  return (
    <NoteSheet
      label={formatPerson(person)}
      action={t('monitor.raise.action')}
      text={t('monitor.raise.text')}
      kind="danger"
      schema={routes.raiseAlert.body}
      choice={{ name: 'kind', label: t('monitor.raise.kind'), options }}
      defaultValues={{ kind: 'help' }}
      onSubmit={async values => open.alert(await raiseAlert({ id: person.id, ...values }).unwrap())}
      onClose={onClose}
    />
  );
}

export function ParticipantActions({ person }) {
  const { event } = useScene();
  const [markParticipant] = useMarkParticipantMutation();
  const [isRaising, setIsRaising] = useState(false);
  const [mark, setMark] = useState(null);

  return (
    <ButtonRow>
      <CallParticipantButton
        kind="strong"
        phone={person.phone}

        style={actionStyle}
      />
      <Button
        icon={alertLooks.help.icon}
        label={t('monitor.raise.action')}
        onPress={() => setIsRaising(true)}
        style={actionStyle}
      />
      {marksFor(person, event).map(each => (
        <Button
          key={each}
          label={t(`monitor.mark.${each}.action`)}
          onPress={() => setMark(each)}
          style={actionStyle}
        />
      ))}
      {isRaising && <RaiseSheet person={person} onClose={() => setIsRaising(false)} />}
      {mark && (
        <Confirm
          label={formatPerson(person)}
          title={t(`monitor.mark.${mark}.title`)}
          text={t(`monitor.mark.${mark}.text`)}
          confirmLabel={t(`monitor.mark.${mark}.action`)}
          onConfirm={() => markParticipant({ id: person.id, as: mark }).unwrap()}
          onClose={() => setMark(null)}
        />
      )}
    </ButtonRow>
  );
}
