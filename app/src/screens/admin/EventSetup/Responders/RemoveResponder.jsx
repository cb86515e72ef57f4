import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Button } from '../../../../components/Button.jsx';
import { Confirm } from '../../../../components/Confirm.jsx';
import { useRemoveResponderMutation } from '../../../../data/respondersApi.js';
import { t } from '../../../../i18n/index.js';

export function RemoveResponder({ responder: { id, name }, onRemoved }) {
  const [removeResponder] = useRemoveResponderMutation();
  const [isAsking, setIsAsking] = useState(false);

  return (
    <>
      <Button
        kind="plain"
        icon={Trash}
        label={t('setup.responders.remove')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Confirm
          kind="danger"
          title={t('setup.removeNamed', { name })}
          text={t('setup.responders.removeText')}
          confirmLabel={t('common.remove')}
          onConfirm={() => removeResponder({ id }).unwrap().then(onRemoved)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
