import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Button } from '../../../../components/Button.jsx';
import { Notice } from '../../../../components/Notice.jsx';
import { useAttempt } from '../../../../components/useAttempt.js';
import { useArmEventMutation } from '../../../../data/eventsApi.js';
import { t } from '../../../../i18n/index.js';
import { useStep } from '../useStep.js';

const SECTION_OF_STATUS = { live: 'Monitor', ended: 'Report' };

/** The one thing to do next: a missing step, arming, inviting, and then running the event. */
export function MainAction({ event, nextStep }) {
  const navigation = useNavigation();
  const { openStep } = useStep();
  const [armEvent] = useArmEventMutation();
  const { attempt, isBusy, problem } = useAttempt();

  function choose() {
    const section = SECTION_OF_STATUS[event.status];
    if (section) return { name: section, onPress: () => navigation.navigate(section) };
    if (nextStep) return { name: nextStep, onPress: () => openStep(nextStep) };
    if (event.status === 'armed') return { name: 'sms', onPress: () => openStep('sms') };
    const onPress = () => attempt(() => armEvent({ id: event.id }).unwrap());
    return { name: 'arm', icon: ShieldCheck, onPress };
  }

  const { name, ...button } = choose();
  return (
    <>
      <Notice text={problem} />
      <Button
        isLarge
        kind="action"
        label={t(`setup.checklist.actions.${name}`)}
        isBusy={isBusy}
        {...button}
      />
    </>
  );
}
