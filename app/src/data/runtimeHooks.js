import { createContext, useContext, useEffect, useReducer, useSyncExternalStore } from 'react';

export const RuntimeContext = createContext(null);

export const useRuntime = () => useContext(RuntimeContext);

export const useDevices = () => useRuntime().devices;

/** The current value of anything with `get` and `subscribe`, such as a saved value. */
export const useSubscribed = source => useSyncExternalStore(source.subscribe, source.get);

export const useSession = () => useSubscribed(useRuntime().session);

/** The server's time. The component draws again every `everyMs`, so keep it small. */
export function useNow(everyMs = 1000) {
  const { clock } = useRuntime();
  const [, redraw] = useReducer(count => count + 1, 0);
  useEffect(() => clock.subscribe(redraw), [clock]);
  useEffect(() => {
    const timer = setInterval(redraw, everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return clock.now();
}
