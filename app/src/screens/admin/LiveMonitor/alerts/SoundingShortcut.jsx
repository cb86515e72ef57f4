import BellRing from 'lucide-react-native/icons/bell-ring';
import { StyleSheet } from 'react-native';
import { Button } from '../../../../components/Button.jsx';
import { useIsWide } from '../../../../components/useIsWide.js';
import { t } from '../../../../i18n/index.js';
import { space } from '../../../../theme/index.js';
import { mostSeriousOf } from '../../EventWatch/calls.js';
import { useOpen } from '../../EventWatch/useOpen.js';

const ROWS_IN_SIGHT = 3;

/** A new alert comes last in the list, which may be out of sight. This opens it without scrolling. */
export function SoundingShortcut({ rows }) {
  const open = useOpen();
  const isWide = useIsWide();
  const sounding = rows.filter(row => row.isSounding);
  if (!isWide || !rows.slice(ROWS_IN_SIGHT).some(row => row.isSounding)) return null;

  return (
    <Button
      kind="danger"
      icon={BellRing}
      label={t('monitor.alerts.openNew', { count: sounding.length })}
      onPress={() => open.row(mostSeriousOf(sounding))}
      style={styles.shortcut}
    />
  );
}

const styles = StyleSheet.create({
  shortcut: { marginTop: space.sm, marginHorizontal: space.xs },
});
