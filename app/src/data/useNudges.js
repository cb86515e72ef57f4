import { SECOND_MS } from '@lanterne/shared/constants';
import { useEffect } from 'react';

/** Tracking owns no timer, and with GPS off it gets few events. An open screen lends it one. */
export function useNudges({ nudge }) {
  useEffect(() => {
    const timer = setInterval(nudge, SECOND_MS);
    return () => clearInterval(timer);
  }, [nudge]);
}
