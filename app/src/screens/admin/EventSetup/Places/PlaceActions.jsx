import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/Button.jsx';
import { Confirm } from '../../../../components/Confirm.jsx';
import { problemOf } from '../../../../components/form/problemOf.js';
import { Notice } from '../../../../components/Notice.jsx';
import { t } from '../../../../i18n/index.js';
import { space } from '../../../../theme/index.js';
import { purposeOf } from './placeKinds.js';

export function PlaceActions({ event, editor: { form, place, close, remove } }) {
  const [isRemoving, setIsRemoving] = useState(false);
  const saved = form.formState.defaultValues;

  return (
    <>
      <Notice text={problemOf(form)} />
      <View style={styles.buttons}>
        {place.id && (
          <Button
            isIconOnly
            icon={Trash}
            label={t('common.remove')}
            onPress={() => setIsRemoving(true)}
          />
        )}
        <Button label={t('common.cancel')} onPress={close} />
        <Button
          kind="action"
          label={t('common.save')}
          isBusy={form.isBusy}
          onPress={form.submit}
          style={styles.save}
        />
      </View>
      {isRemoving && (
        <Confirm
          kind="danger"
          label={event.status === 'live' && t('setup.eventIs.live')}
          title={t('setup.removeNamed', { name: saved.name })}
          text={t(`setup.places.removal.${purposeOf(saved.kind)}`)}
          confirmLabel={t('setup.places.removeConfirm')}
          onConfirm={remove}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm },
  save: { flex: 1 },
});
