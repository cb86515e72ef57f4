import { DONE_STATES } from '@lanterne/shared/constants';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { useRuntime } from '../../../data/runtimeHooks.js';
import { t } from '../../../i18n/index.js';
import { space } from '../../../theme/index.js';
import { HelpButton } from '../shared/HelpButton.jsx';
import { DeleteRouteButton } from './DeleteRouteButton.jsx';
import { OkButton } from './OkButton.jsx';

function UpperButton({ status, onOpen }) {
  const { ride, devices } = useRuntime();

  function handleOk() {
    devices.haptics.confirm();
    ride.answerOk();
  }

  if (status.answer === 'ok') return <OkButton onPress={handleOk} />;
  if (status.answer === 'mistake') {
    return <OkButton isQuiet hint={t('ride.mistake.label')} onPress={() => onOpen('mistake')} />;
  }
  if (!DONE_STATES.includes(status.phase)) return <OkButton />;
  return (
    <View style={styles.farewell}>
      <Button
        maxFontSizeMultiplier={1.5}
        label={t('common.signOut')}
        onPress={() => onOpen('signOut')}
      />
      <DeleteRouteButton />
    </View>
  );
}

export function RiderButtons({ status, onOpen }) {
  const { signOut } = useRuntime();
  // Unlike the rider's own sign-out, this keeps an unsent help request for the next sign-in.
  if (status.signedOutBy) {
    return <Button isLarge kind="action" label={t('common.signInAgain')} onPress={signOut} />;
  }
  return (
    <>
      <UpperButton status={status} onOpen={onOpen} />
      <HelpButton />
    </>
  );
}

const styles = StyleSheet.create({
  farewell: { gap: space.xs },
});
