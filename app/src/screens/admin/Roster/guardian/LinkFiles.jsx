import Download from 'lucide-react-native/icons/download';
import Printer from 'lucide-react-native/icons/printer';
import { Button } from '../../../../components/Button.jsx';
import { Notice } from '../../../../components/Notice.jsx';
import { Text } from '../../../../components/Text.jsx';
import { useAttempt } from '../../../../components/useAttempt.js';
import { useDevices } from '../../../../data/runtimeHooks.js';
import { t } from '../../../../i18n/index.js';

export function LinkFiles({ made, event, onTaken }) {
  const { files } = useDevices();
  const { attempt, problem } = useAttempt();
  const name = t('guardian.bulk.fileName', { event: event.name });
  const save = () => files.save({ name: `${name}.csv`, mimeType: 'text/csv', text: made.csv });
  const print = () => files.print({ name, html: made.slips });
  const take = deliver => attempt(() => deliver().then(onTaken));

  return (
    <>
      <Text color="muted">{t('guardian.bulk.caution')}</Text>
      <Notice text={problem} />
      <Button
        isLarge
        kind="action"
        icon={Download}
        label={t('guardian.bulk.save')}
        onPress={() => take(save)}
      />
      <Button isLarge icon={Printer} label={t('guardian.bulk.print')} onPress={() => take(print)} />
    </>
  );
}
