import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { useAttempt } from '../../../components/useAttempt.js';
import { useRuntime } from '../../../data/runtimeHooks.js';
import { t } from '../../../i18n/index.js';
import { space } from '../../../theme/index.js';

/** The props of a "Go on duty" button, and the `obstacle` to show when a press did not succeed. */
export function useGoingOnDuty({ isLocationAllowed }) {
  const { duty } = useRuntime();
  const { attempt, isBusy, problem } = useAttempt();
  const [wasRefused, setWasRefused] = useState(false);
  const onPress = () => attempt(async () => setWasRefused(!(await duty.goOnDuty())));
  const button = { label: t('inbox.goOnDuty'), isBusy, onPress };

  if (problem) return { button, obstacle: <Notice text={problem} /> };
  if (!wasRefused || isLocationAllowed) return { button, obstacle: null };

  const obstacle = (
    <Notice
      color="signal"
      icon={MapPinOff}
      title={t('inbox.off.blocked.title')}
      text={t('inbox.off.blocked.text')}
    >
      <Button
        kind="strong"
        label={t('common.openSettings')}
        onPress={() => attempt(() => duty.mend('location'))}
        style={styles.button}
      />
    </Notice>
  );
  return { button, obstacle };
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginTop: space.xs },
});
