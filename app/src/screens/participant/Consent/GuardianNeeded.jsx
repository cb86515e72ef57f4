import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState } from 'react';
import { CallButton } from '../../../components/CallButton.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { useDevices } from '../../../data/runtimeHooks.js';
import { t } from '../../../i18n/index.js';
import { NotTracked } from './NotTracked.jsx';
import { SignOutButton } from './SignOutButton.jsx';

// The ride's news of a withdrawal comes a moment before the participant's, which still says `given`.
const REASONS = { given: 'withdrawn', withdrawn: 'withdrawn', refused: 'refused' };

export function GuardianNeeded({ participant, event }) {
  const { network } = useDevices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => network.onChange(setIsOnline), [network]);

  const reason = REASONS[participant.guardian?.decision] ?? 'unanswered';
  return (
    <NotTracked
      participant={participant}
      title={t(`consent.guardianNeeded.${reason}.title`)}
      text={t(`consent.guardianNeeded.${reason}.text`)}
    >
      {!isOnline && (
        <Notice color="accent" icon={WifiOff} text={t('consent.guardianNeeded.offline')} />
      )}
      {Boolean(event.hqPhone) && (
        <CallButton
          isLarge
          kind="action"
          label={t('consent.callOrganizer')}
          phone={event.hqPhone}
        />
      )}
      <SignOutButton />
    </NotTracked>
  );
}
