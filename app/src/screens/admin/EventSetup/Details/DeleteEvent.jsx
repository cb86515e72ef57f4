import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/Button.jsx';
import { Confirm } from '../../../../components/Confirm.jsx';
import { Notice } from '../../../../components/Notice.jsx';
import { useDeleteEventMutation } from '../../../../data/eventsApi.js';
import { t } from '../../../../i18n/index.js';
import { space } from '../../../../theme/index.js';
import { Group } from '../Group.jsx';

export function DeleteEvent({ event, onDeleted }) {
  const [deleteEvent] = useDeleteEventMutation();
  const [isAsking, setIsAsking] = useState(false);

  async function handleConfirm() {
    await deleteEvent({ id: event.id }).unwrap();
    onDeleted();
  }

  return (
    <View style={styles.apart}>
      <Group label={t('setup.delete.group')} text={t('setup.delete.text')}>
        <Button icon={Trash} label={t('setup.delete.button')} onPress={() => setIsAsking(true)} />
      </Group>
      {isAsking && (
        <Confirm
          kind="danger"
          label={event.name}
          title={t('setup.delete.title')}
          text={t('setup.delete.text')}
          confirmLabel={t('setup.delete.confirm')}
          onConfirm={handleConfirm}
          onClose={() => setIsAsking(false)}
        >
          {event.status === 'live' && (
            <Notice title={t('setup.eventIs.live')} text={t('setup.delete.live')} />
          )}
        </Confirm>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  apart: { marginTop: space.lg },
});
