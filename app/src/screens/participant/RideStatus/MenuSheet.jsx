import { DONE_STATES } from '@lanterne/shared/constants';
import ListChecks from 'lucide-react-native/icons/list-checks';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { Button } from '../../../components/Button.jsx';
import { Confirm } from '../../../components/Confirm.jsx';
import { Row } from '../../../components/Row.jsx';
import { Sheet } from '../../../components/Sheet.jsx';
import { Text } from '../../../components/Text.jsx';
import { formatDayAndTime, formatPerson, joinFacts } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { Calls } from '../shared/Calls.jsx';
import { SignOutConfirm } from '../shared/SignOutConfirm.jsx';
import { useRide } from '../shared/useRide.js';
import { ReadinessSheet, summarizeReadiness } from './ReadinessSheet.jsx';

/** Everything that is kept out of a moving rider's way. */
export function MenuSheet({ onClose }) {
  const { ride, status } = useRide();
  const { participant, event, phase, signedOutBy } = status;
  const [inner, setInner] = useState(null);
  const closeInner = () => setInner(null);
  const mayLeave = !signedOutBy && !DONE_STATES.includes(phase);

  return (
    <Sheet
      label={joinFacts(participant.group, event.name)}
      title={formatPerson(participant)}
      onClose={onClose}
    >
      <Text color="muted">
        {t('ride.menu.window', {
          from: formatDayAndTime(event.opensAt, event),
          until: formatDayAndTime(event.endAt, event),
        })}
      </Text>
      <Calls event={event} />
      <Row
        icon={ListChecks}
        title={t('ride.readiness.title')}
        detail={summarizeReadiness(status.readiness).label}
        onPress={() => setInner('readiness')}
      />
      {mayLeave && (
        <Row
          icon={LogOut}
          title={t('ride.leave.label')}
          detail={t('ride.leave.detail')}
          onPress={() => setInner('leave')}
        />
      )}
      {/* A tracked rider who only signed out would be searched for, so they leave instead. */}
      {phase !== 'open' && (
        <Button kind="plain" label={t('common.signOut')} onPress={() => setInner('signOut')} />
      )}

      {inner === 'readiness' && <ReadinessSheet onClose={closeInner} />}
      {inner === 'signOut' && <SignOutConfirm onClose={closeInner} />}
      {inner === 'leave' && (
        <Confirm
          title={t('ride.leave.title')}
          text={t('ride.leave.text')}
          confirmLabel={t('ride.leave.confirm')}
          cancelLabel={t('ride.leave.keep')}
          onConfirm={() => ride.leave().then(onClose)}
          onClose={closeInner}
        />
      )}
    </Sheet>
  );
}
