import LogOut from 'lucide-react-native/icons/log-out';
import Moon from 'lucide-react-native/icons/moon';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { Sheet } from '../../../components/Sheet.jsx';
import { useRuntime } from '../../../data/runtimeHooks.js';
import { t } from '../../../i18n/index.js';
import { space } from '../../../theme/index.js';
import { CallHq } from './CallHq.jsx';
import { SignOutButton } from './SignOutButton.jsx';
import { StillAssigned } from './StillAssigned.jsx';

export function MenuSheet({ status, onClose }) {
  const { duty } = useRuntime();
  const { event, responder, isOnDuty, assignment } = status;

  function goOffDuty() {
    duty.goOffDuty();
    onClose();
  }

  return (
    <Sheet label={event.name} title={responder.name} onClose={onClose}>
      <StillAssigned assignment={assignment} />
      <View style={styles.buttons}>
        <CallHq isLarge event={event} />
        {isOnDuty && (
          <Button isLarge icon={Moon} label={t('inbox.goOffDuty')} onPress={goOffDuty} />
        )}
        <SignOutButton icon={LogOut} status={status} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: space.sm },
});
