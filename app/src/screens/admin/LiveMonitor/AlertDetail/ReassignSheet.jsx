import { Loaded } from '../../../../components/Loaded.jsx';
import { Notice } from '../../../../components/Notice.jsx';
import { Sheet } from '../../../../components/Sheet.jsx';
import { Text } from '../../../../components/Text.jsx';
import { formatPerson } from '../../../../i18n/format.js';
import { t } from '../../../../i18n/index.js';
import { Helpers } from './Helpers.jsx';
import { useDispatchAlert } from './useDispatchAlert.js';

export function ReassignSheet({ alert, query, onClose }) {
  const { send, isBusy, problem } = useDispatchAlert(alert);

  async function sendAndClose(helper) {
    if (await send(helper)) onClose();
  }

  return (
    <Sheet
      label={formatPerson(alert.participant)}
      title={t('alert.steps.reassign.action')}
      footer={problem && <Notice text={problem} />}
      onClose={onClose}
    >
      <Text color="muted">{t('alert.steps.reassign.text', { name: alert.assigneeName })}</Text>
      <Loaded queries={[query]}>
        {detail => <Helpers detail={detail} dispatch={{ send: sendAndClose, isBusy }} />}
      </Loaded>
    </Sheet>
  );
}
