import { routes } from '@lanterne/shared/api';
import Download from 'lucide-react-native/icons/download';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { useServerFileMutation } from '../data/serverFileApi.js';
import { useDevices } from '../data/runtimeHooks.js';
import { t } from '../i18n/index.js';
import { Button } from './Button.jsx';
import { Confirm } from './Confirm.jsx';
import { useAttempt } from './useAttempt.js';

// Reading a reply as text drops this mark, and without it Excel garbles every accented name.
const BYTE_ORDER_MARK = '\uFEFF';

/** Prints the page, or saves the CSV file, that the named `route` gives. `name` has no extension. */
export function ServerFileButton({ route, id, name, ...button }) {
  const { files } = useDevices();
  const [fetchFile] = useServerFileMutation();
  const { attempt, isBusy, problem } = useAttempt();
  const [hasFailed, setHasFailed] = useState(false);
  const mimeType = routes[route].text;
  const isPage = mimeType === 'text/html';

  async function deliver() {
    const text = await fetchFile({ route, id }).unwrap();
    if (isPage) await files.print({ name, html: text });
    else await files.save({ name: `${name}.csv`, mimeType, text: BYTE_ORDER_MARK + text });
  }

  const handlePress = async () => setHasFailed(!(await attempt(deliver)));

  return (
    <>
      <Button
        icon={isPage ? Printer : Download}
        isBusy={isBusy}
        onPress={handlePress}
        {...button}
      />
      {hasFailed && (
        <Confirm
          label={name}
          title={t('common.errors.notLoaded')}
          text={problem}
          confirmLabel={t('common.retry')}
          onConfirm={deliver}
          onClose={() => setHasFailed(false)}
        />
      )}
    </>
  );
}
