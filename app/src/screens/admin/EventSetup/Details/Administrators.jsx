import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Button } from '../../../../components/Button.jsx';
import { Confirm } from '../../../../components/Confirm.jsx';
import { Loaded } from '../../../../components/Loaded.jsx';
import { Row } from '../../../../components/Row.jsx';
import { useEventAdminsQuery, useRemoveEventAdminMutation } from '../../../../data/eventsApi.js';
import { useSession } from '../../../../data/runtimeHooks.js';
import { t } from '../../../../i18n/index.js';
import { Group } from '../Group.jsx';
import { AddAdministratorSheet } from './AddAdministratorSheet.jsx';

export function Administrators({ event, onLeft }) {
  const myId = useSession()?.admin.id;
  const query = useEventAdminsQuery(event.id, { refetchOnMountOrArgChange: true });
  const [removeEventAdmin] = useRemoveEventAdminMutation();
  const [isAdding, setIsAdding] = useState(false);
  const [leaver, setLeaver] = useState(null);

  async function remove() {
    await removeEventAdmin({ id: event.id, adminId: leaver.id }).unwrap();
    if (leaver.id === myId) onLeft();
  }

  return (
    <Group label={t('setup.admins.title')} text={t('setup.admins.text')}>
      <Loaded queries={[query]}>
        {admins =>
          admins.map(admin => (
            <Row
              key={admin.id}
              title={admin.email}
              detail={admin.id === myId && t('setup.admins.you')}
              lines={2}
            >
              {admins.length > 1 && (
                <Button
                  isIconOnly
                  kind="plain"
                  icon={X}
                  label={t('setup.admins.remove', admin)}
                  onPress={() => setLeaver(admin)}
                />
              )}
            </Row>
          ))
        }
      </Loaded>
      <Button icon={UserPlus} label={t('setup.admins.add')} onPress={() => setIsAdding(true)} />
      {isAdding && <AddAdministratorSheet event={event} onClose={() => setIsAdding(false)} />}
      {leaver && (
        <Confirm
          kind="danger"
          title={t('setup.admins.removeTitle')}
          text={t(
            leaver.id === myId ? 'setup.admins.removeSelf' : 'setup.admins.removeOther',
            leaver,
          )}
          confirmLabel={t('common.remove')}
          onConfirm={remove}
          onClose={() => setLeaver(null)}
        />
      )}
    </Group>
  );
}
