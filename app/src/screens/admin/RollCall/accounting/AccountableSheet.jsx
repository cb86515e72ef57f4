import Undo2 from 'lucide-react-native/icons/undo-2';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState } from 'react';
import { Button } from '../../../../components/Button.jsx';
import { Confirm } from '../../../../components/Confirm.jsx';
import { Text } from '../../../../components/Text.jsx';
import { useAccountForMutation } from '../../../../data/fieldApi.js';
import { formatDayAndTime, formatPerson } from '../../../../i18n/format.js';
import { t } from '../../../../i18n/index.js';
import { WhereaboutsSheet } from '../WhereaboutsSheet.jsx';
import { AccountForSheet } from './AccountForSheet.jsx';

/** A person's whereabouts, with the step that takes them off the roll call's list or puts them back. */
export function AccountableSheet({ event, ...sheet }) {
  const { participant, status, onClose } = sheet;
  const [accountFor] = useAccountForMutation();
  const [task, setTask] = useState(null);
  const endTask = () => setTask(null);

  const steps = {
    unaccounted: (
      <Button
        isLarge
        kind="action"
        icon={UserCheck}
        label={t('rollCall.account.start')}
        onPress={() => setTask('note')}
      />
    ),
    accounted_for: (
      <Button
        isLarge
        icon={Undo2}
        label={t('rollCall.putBack.start')}
        onPress={() => setTask('putBack')}
      />
    ),
  };
  return (
    <WhereaboutsSheet {...sheet} footer={steps[status.category]}>
      {status.category === 'accounted_for' && (
        <Text variant="small" color="muted">
          {t('rollCall.account.recorded', {
            by: participant.accountedFor.by,
            time: formatDayAndTime(participant.accountedFor.at, event),
          })}
        </Text>
      )}
      {task === 'note' && (
        <AccountForSheet people={[participant]} onSaved={onClose} onClose={endTask} />
      )}
      {task === 'putBack' && (
        <Confirm
          label={formatPerson(participant)}
          title={t('rollCall.putBack.title')}
          text={t('rollCall.putBack.text')}
          confirmLabel={t('rollCall.putBack.confirm')}
          onConfirm={() =>
            accountFor({ id: event.id, participantIds: [participant.id], note: null }).unwrap()
          }
          onClose={endTask}
        />
      )}
    </WhereaboutsSheet>
  );
}
