import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../../components/Chip.jsx';
import { Text } from '../../../../components/Text.jsx';
import { formatCount } from '../../../../i18n/format.js';
import { t } from '../../../../i18n/index.js';
import { space } from '../../../../theme/index.js';
import { useIsSoundBlocked } from '../../EventWatch/watchHooks.js';
import { useScene } from '../SceneProvider.jsx';

export function AlertsHeading() {
  const { rows } = useScene();
  const isBlocked = useIsSoundBlocked();
  const total = formatCount(rows.flatMap(row => row.alerts).length);

  return (
    <View style={styles.heading}>
      <Text role="heading" aria-level={2} variant="heading" maxFontSizeMultiplier={1.2}>
        {t('monitor.alerts.title', { total })}
      </Text>
      <Chip
        icon={isBlocked ? VolumeX : Volume2}
        label={t(isBlocked ? 'monitor.sound.off' : 'monitor.sound.on')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.xs,
  },
});
