import { DONE_STATES } from '@lanterne/shared/constants';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { useRuntime } from '../../../data/runtimeHooks.js';
import { t } from '../../../i18n/index.js';
import { HelpButton } from './HelpButton.jsx';
import { OkButton } from './OkButton.jsx';

function Farewell({ status: { arePositionsDeleted }, onOpen }) {
  return (
    <View>
      <Button label={t('common.signOut')} onPress={() => onOpen('signOut')} />
      <Button
        kind="plain"
        icon={arePositionsDeleted ? Check : undefined}
        label={t(arePositionsDeleted ? 'ride.deletion.done' : 'ride.deletion.label')}
        disabled={arePositionsDeleted}
        onPress={() => onOpen('deletion')}
      />
    </View>
  );
}

function UpperButton({ status, onOpen }) {
  const { ride, devices } = useRuntime();

  function handleOk() {
    devices.haptics.confirm();
    ride.answerOk();
  }

  if (status.answer === 'ok') return <OkButton onPress={handleOk} />;
  if (status.answer === 'mistake') {
    return <OkButton hint={t('ride.mistake.label')} onPress={() => onOpen('mistake')} />;
  }
  const isOver = DONE_STATES.includes(status.phase);
  return isOver ? <Farewell status={status} onOpen={onOpen} /> : <OkButton />;
}

export function RiderButtons({ status, onOpen }) {
  const { signOut } = useRuntime();
  // Unlike the rider's own sign-out, this keeps an unsent help request for the next sign-in.
  if (status.signedOutBy) {
    return <Button isLarge kind="action" label={t('ride.signInAgain')} onPress={signOut} />;
  }
  return (
    <>
      <UpperButton status={status} onOpen={onOpen} />
      <HelpButton />
    </>
  );
}
