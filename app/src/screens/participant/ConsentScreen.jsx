import { useState } from 'react';
import { useNudges } from '../../data/useNudges.js';
import { ConsentRequest } from './Consent/ConsentRequest.jsx';
import { Declined } from './Consent/Declined.jsx';
import { GuardianNeeded } from './Consent/GuardianNeeded.jsx';
import { useRide } from './shared/useRide.js';

export function ConsentScreen() {
  const { ride, status } = useRide();
  const { participant, event, alert, hasConsented } = status;
  const [isReconsidering, setIsReconsidering] = useState(false);
  useNudges(ride);
  // Signing out empties the ride a moment before the navigator takes this screen away.
  if (!status.ride) return null;

  const { consent } = status.ride;
  if (consent === 'guardian_needed')
    return <GuardianNeeded participant={participant} event={event} />;
  if (consent === 'declined' && !isReconsidering) {
    return <Declined participant={participant} onReconsider={() => setIsReconsidering(true)} />;
  }
  return (
    <ConsentRequest
      participant={participant}
      event={event}
      mayNeedHelp={Boolean(alert) || hasConsented}
      onDeclined={() => setIsReconsidering(false)}
    />
  );
}
