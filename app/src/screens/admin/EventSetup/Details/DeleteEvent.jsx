import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import { ConfirmButton } from '../../../../components/ConfirmButton.jsx';
import { Notice } from '../../../../components/Notice.jsx';
import { useDeleteEventMutation } from '../../../../data/eventsApi.js';
import { t } from '../../../../i18n/index.js';
import { space } from '../../../../theme/index.js';
import { Group } from '../Group.jsx';

export function DeleteEvent({ event, onDeleted }) {
  const [deleteEvent] = useDeleteEventMutation();

  async function handleConfirm() {
    await deleteEvent({ id: event.id }).unwrap();
    onDeleted();
  }

  return (
    <View style={styles.apart}>
      <Group label={t('setup.delete.group')} text={t('setup.delete.text')}>
        <ConfirmButton
          icon={Trash}
          label={t('setup.delete.button')}
          question={{
            kind: 'danger',
            label: event.name,
            title: t('setup.delete.title'),
            text: t('setup.delete.text'),
            confirmLabel: t('setup.delete.confirm'),
          }}
          onConfirm={handleConfirm}
        >
          {event.status === 'live' && (
            <Notice title={t('setup.eventIs.live')} text={t('setup.delete.live')} />
          )}
        </ConfirmButton>
      </Group>
    </View>
  );
}

const styles = StyleSheet.create({
  apart: { marginTop: space.lg },
});
