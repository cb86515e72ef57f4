import { useState } from 'react';
import { useRuntime, useSubscribed } from '../../data/runtimeHooks.js';
import { useNudges } from '../../data/useNudges.js';
import { ConsentRequest } from './Consent/ConsentRequest.jsx';
import { Declined } from './Consent/Declined.jsx';
import { GuardianNeeded } from './Consent/GuardianNeeded.jsx';

export function ConsentScreen() {
  const tracking = useRuntime().ride;
  const { participant, event, ride, alert, hasConsented } = useSubscribed(tracking);
  const [isReconsidering, setIsReconsidering] = useState(false);
  useNudges(tracking);
  // Signing out empties the ride a moment before the navigator takes this screen away.
  if (!ride) return null;

  if (ride.consent === 'guardian_needed')
    return <GuardianNeeded participant={participant} event={event} />;
  if (ride.consent === 'declined' && !isReconsidering) {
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
