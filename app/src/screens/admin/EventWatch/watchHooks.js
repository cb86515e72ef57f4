import { createContext, useContext, useSyncExternalStore } from 'react';
import { useEventQuery, useParticipantsQuery } from '../../../data/eventQueries.js';
import { useDevices } from '../../../data/runtimeHooks.js';
import { useEventId } from '../../../navigation/eventId.js';
import { callKeyOf, isUntrackedChild } from './calls.js';

export const WatchContext = createContext(null);

/** The feed's `health`, the alert `rows`, and the keys of the calls `answered` on this screen. */
export const useWatch = () => useContext(WatchContext);

export function useUnnoticedChildren() {
  const { currentData: participants = [] } = useParticipantsQuery(useEventId());
  const { answered } = useWatch();
  return participants.filter(each => isUntrackedChild(each) && !answered.has(callKeyOf(each)));
}

/** `isUnderWay` while someone could need help now, and `isExpected` from arming on. */
export function useEventPhase() {
  const { currentData: event, error } = useEventQuery(useEventId());
  const hasAlerts = useWatch().rows.length > 0;
  const isGone = error?.status === 404;
  const isUnderWay = !isGone && (event?.status === 'live' || hasAlerts);
  return { isGone, isUnderWay, isExpected: isUnderWay || event?.status === 'armed' };
}

export function useIsSoundBlocked() {
  const { alarm } = useDevices();
  return useSyncExternalStore(alarm.onBlockedChange, alarm.isBlocked);
}
