import Trash from 'lucide-react-native/icons/trash';
import { ConfirmButton } from '../../../../components/ConfirmButton.jsx';
import { useRemoveResponderMutation } from '../../../../data/respondersApi.js';
import { t } from '../../../../i18n/index.js';

export function RemoveResponder({ responder: { id, name }, onRemoved }) {
  const [removeResponder] = useRemoveResponderMutation();

  return (
    <ConfirmButton
      kind="plain"
      icon={Trash}
      label={t('setup.responders.remove')}
      question={{
        kind: 'danger',
        title: t('setup.removeNamed', { name }),
        text: t('setup.responders.removeText'),
        confirmLabel: t('common.remove'),
      }}
      onConfirm={() => removeResponder({ id }).unwrap().then(onRemoved)}
    />
  );
}
