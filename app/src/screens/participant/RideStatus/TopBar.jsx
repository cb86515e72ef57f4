import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { Chip } from '../../../components/Chip.jsx';
import { Text } from '../../../components/Text.jsx';
import { t } from '../../../i18n/index.js';
import { space } from '../../../theme/index.js';

// A longer bib in large type would leave no room for the group.
const LONGEST_LARGE_BIB = 4;

export function TopBar({ status: { participant, readiness }, onOpen }) {
  const isMute = readiness.some(({ name, isPassed }) => name === 'voice' && !isPassed);

  return (
    <View style={styles.bar}>
      <View style={styles.rider}>
        <Text
          aria-label={t('common.bib', { bib: participant.bib })}
          variant={participant.bib.length > LONGEST_LARGE_BIB ? 'heading' : 'display'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.bib}
        >
          {participant.bib}
        </Text>
        {participant.group !== '' && <Chip label={participant.group} />}
      </View>
      <Button
        isIconOnly
        icon={isMute ? VolumeX : Volume2}
        label={t(isMute ? 'ride.voiceOff' : 'ride.voiceOn')}
        onPress={() => onOpen('readiness')}
      />
      <Button isIconOnly icon={Ellipsis} label={t('common.more')} onPress={() => onOpen('menu')} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  rider: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  bib: { flexShrink: 0, maxWidth: '70%' },
});
