import { isUnclosed } from '@lanterne/shared/rules';
import { createContext, useContext, useMemo, useSyncExternalStore } from 'react';
import { useAlertsQuery, useEventQuery, useParticipantsQuery } from '../../../data/eventQueries.js';
import { useDevices } from '../../../data/runtimeHooks.js';
import { useEventId } from '../../../navigation/eventId.js';
import { alertRowsOf } from './alertRows.js';
import { callKeyOf, isUntrackedChild } from './calls.js';

export const WatchContext = createContext(null);

/** The feed's `health`, and the keys of the calls that were `answered` on this screen. */
export const useWatch = () => useContext(WatchContext);

/** An alert falls silent here as soon as it is opened, even while the server cannot be told. */
export function useAlertRows() {
  const { currentData: alerts } = useAlertsQuery(useEventId());
  const { answered } = useWatch();
  return useMemo(() => {
    const asHeardHere = alert =>
      alert.isSounding && answered.has(callKeyOf(alert))
        ? { ...alert, isSounding: false, seenAt: alert.seenAt ?? alert.soundedAt }
        : alert;
    return alertRowsOf((alerts ?? []).filter(isUnclosed).map(asHeardHere));
  }, [alerts, answered]);
}

export function useUnnoticedChildren() {
  const { currentData: participants = [] } = useParticipantsQuery(useEventId());
  const { answered } = useWatch();
  return participants.filter(each => isUntrackedChild(each) && !answered.has(callKeyOf(each)));
}

/** `isUnderWay` while someone could need help now, and `isExpected` from arming on. */
export function useEventPhase() {
  const { currentData: event, error } = useEventQuery(useEventId());
  const hasAlerts = useAlertRows().length > 0;
  const isGone = error?.status === 404;
  const isUnderWay = !isGone && (event?.status === 'live' || hasAlerts);
  return { isGone, isUnderWay, isExpected: isUnderWay || event?.status === 'armed' };
}

export function useIsSoundBlocked() {
  const { alarm } = useDevices();
  return useSyncExternalStore(alarm.onBlockedChange, alarm.isBlocked);
}
