import { useEffect, useEffectEvent, useState } from 'react';
import { useAttempt } from '../../../components/useAttempt.js';
import { useRuntime } from '../../../data/runtimeHooks.js';

// Goes on the consent record. Raise it when the meaning of i18n/en/consent.json changes.
const WORDING_VERSION = 'v1';

/**
 * `agree()` asks for the permissions and then gives consent, so HQ never counts on a phone that
 * cannot track. Until location is allowed, `blockedBy` is the permission that the phone has
 * instead. Allowing it in the system settings completes the agreement.
 */
export function useAgreement({ guardianConfirmed }) {
  const { ride, devices } = useRuntime();
  const { location, notices, lifecycle } = devices;
  const { attempt, isBusy, problem } = useAttempt();
  const [blockedBy, setBlockedBy] = useState(null);

  const goOnWith = readPermission =>
    attempt(async () => {
      const permission = await readPermission();
      setBlockedBy(permission === 'always' ? null : permission);
      if (permission !== 'always') return;
      await notices.ask();
      await ride.giveConsent({ guardianConfirmed, wordingVersion: WORDING_VERSION });
    });

  const recheck = useEffectEvent(() => isBusy || goOnWith(location.permission));
  useEffect(() => {
    if (!blockedBy) return undefined;
    const stops = [
      lifecycle.onResume(() => recheck()),
      location.onPermissionChange(() => recheck()),
    ];
    return () => stops.forEach(stop => stop());
  }, [blockedBy, lifecycle, location]);

  return {
    agree: () => goOnWith(location.askPermission),
    cancel: () => setBlockedBy(null),
    blockedBy,
    isBusy,
    problem,
  };
}
