import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { Confirm } from '../../../components/Confirm.jsx';
import { useRemoveParticipantMutation } from '../../../data/rosterApi.js';
import { formatPerson } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { space } from '../../../theme/index.js';
import { PersonSheet } from '../shared/PersonSheet.jsx';
import { EditSheet } from './EditSheet.jsx';
import { GuardianSection } from './guardian/GuardianSection.jsx';
import { PositionsRow } from './PositionsRow.jsx';
import { SignedInPhone } from './SignedInPhone.jsx';

export function ParticipantSheet({ participant, status, event, onClose }) {
  const [removeParticipant] = useRemoveParticipantMutation();
  const [task, setTask] = useState(null);
  const endTask = () => setTask(null);

  async function remove() {
    await removeParticipant({ id: participant.id }).unwrap();
    onClose();
  }

  const footer = (
    <View style={styles.actions}>
      <Button
        isIconOnly
        icon={Trash2}
        label={t('roster.remove.start')}
        onPress={() => setTask('remove')}
      />
      <Button
        kind="strong"
        icon={Pencil}
        label={t('roster.edit.title')}
        onPress={() => setTask('edit')}
        style={styles.fill}
      />
    </View>
  );
  return (
    <PersonSheet participant={participant} status={status} footer={footer} onClose={onClose}>
      {participant.signedInAt && <SignedInPhone participant={participant} event={event} />}
      {participant.isMinor && <GuardianSection participant={participant} event={event} />}
      <PositionsRow participant={participant} event={event} />
      {task === 'edit' && <EditSheet participant={participant} event={event} onClose={endTask} />}
      {task === 'remove' && (
        <Confirm
          kind="danger"
          label={formatPerson(participant)}
          title={t('roster.remove.title')}
          text={t(participant.hasEverConsented ? 'roster.remove.tracked' : 'roster.remove.text')}
          confirmLabel={t('common.remove')}
          onConfirm={remove}
          onClose={endTask}
        />
      )}
    </PersonSheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: space.sm },
  fill: { flex: 1 },
});
