import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { Text } from '../../../components/Text.jsx';
import { t } from '../../../i18n/index.js';
import { space } from '../../../theme/index.js';

// A longer bib in large type would be cut short beside the buttons.
const LONGEST_LARGE_BIB = 5;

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
        >
          {participant.bib}
        </Text>
        {participant.group !== '' && (
          <Text variant="smallStrong" color="muted" numberOfLines={2} maxFontSizeMultiplier={1.2}>
            {participant.group}
          </Text>
        )}
      </View>
      <Button
        icon={isMute ? VolumeX : Volume2}
        label={t(isMute ? 'ride.voiceOff' : 'ride.voiceOn')}
        onPress={() => onOpen('readiness')}
        maxFontSizeMultiplier={1.2}
        style={styles.voice}
      />
      <Button isIconOnly icon={Ellipsis} label={t('common.more')} onPress={() => onOpen('menu')} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  rider: { flex: 1 },
  voice: { paddingHorizontal: space.lg },
});
