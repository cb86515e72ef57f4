import { useRuntime, useSubscribed } from '../../../data/runtimeHooks.js';

/** What the rider can do, and how the ride stands now. */
export function useRide() {
  const { ride } = useRuntime();
  return { ride, status: useSubscribed(ride) };
}
