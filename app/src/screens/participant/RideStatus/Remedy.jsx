import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { useAttempt } from '../../../components/useAttempt.js';
import { useRuntime } from '../../../data/runtimeHooks.js';
import { t } from '../../../i18n/index.js';
import { space } from '../../../theme/index.js';
import { summarizeReadiness } from './ReadinessSheet.jsx';

/** The button under a headline that the rider can do something about. */
export function Remedy({ name, status, onOpen }) {
  const { ride } = useRuntime();
  const { attempt } = useAttempt();

  if (name === 'no_permission') {
    return (
      <Button
        kind="strong"
        label={t('common.openSettings')}
        onPress={() => attempt(() => ride.mend('location'))}
        maxFontSizeMultiplier={1.5}
        style={styles.button}
      />
    );
  }

  const { isReady, label } = summarizeReadiness(status.readiness);
  // Someone who signs in inside the window never sees the waiting screen.
  const canStillMend = name === 'tracking' && status.ride.distanceM === 0 && !isReady;
  if (name !== 'waiting' && !canStillMend) return null;
  return (
    <Button
      kind={isReady ? 'soft' : 'strong'}
      icon={isReady ? CircleCheck : CircleAlert}
      label={label}
      onPress={() => onOpen('readiness')}
      maxFontSizeMultiplier={1.5}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginTop: space.xs },
});
