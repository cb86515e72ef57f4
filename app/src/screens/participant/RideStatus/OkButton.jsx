import { View } from 'react-native';
import { Tappable } from '../../../components/Tappable.jsx';
import { useTone } from '../../../components/Tone.jsx';
import { t } from '../../../i18n/index.js';
import { bigButton, BigLabel } from '../shared/BigLabel.jsx';

/** Without `onPress` it only keeps its place: a pocket must not answer for a rider who is down. */
export function OkButton({ hint, isQuiet, onPress }) {
  const tone = useTone();
  const shared = { testID: 'ok-button', 'aria-label': t('ride.ok') };

  if (!onPress) {
    return (
      <View
        accessible
        aria-disabled
        role="button"
        style={[bigButton, { backgroundColor: tone.panel }]}
        {...shared}
      >
        <BigLabel label={t('ride.ok')} color={tone.muted} />
      </View>
    );
  }
  return (
    <Tappable
      accessibilityHint={hint}
      onPress={onPress}
      style={[bigButton, { backgroundColor: isQuiet ? tone.raised : tone.text }]}
      {...shared}
    >
      <BigLabel label={t('ride.ok')} hint={hint} color={isQuiet ? tone.text : tone.inverse} />
    </Tappable>
  );
}
