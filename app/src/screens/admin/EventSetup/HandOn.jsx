import Share from 'lucide-react-native/icons/share';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { CopyButton } from '../../../components/CopyButton.jsx';
import { useDevices } from '../../../data/runtimeHooks.js';
import { t } from '../../../i18n/index.js';

/** Copy, and Share where the device can. */
export function HandOn({ text, disabled }) {
  const { sharing, crashReports } = useDevices();
  return (
    <>
      <CopyButton kind="strong" text={text} disabled={disabled} style={styles.copy} />
      {sharing.canShare && (
        <Button
          isIconOnly
          icon={Share}
          label={t('common.share')}
          disabled={disabled}
          onPress={() => sharing.share(text).catch(crashReports.report)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  copy: { flexGrow: 1 },
});
