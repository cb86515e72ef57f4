import { createContext, useContext, useEffect } from 'react';

export const UnsavedContext = createContext(null);

/** Tells Setup, for as long as it is so, that a step holds changes that are not saved. */
export function useMarkUnsaved(step, hasChanges) {
  const setUnsavedSteps = useContext(UnsavedContext);
  useEffect(() => {
    if (!hasChanges) return undefined;
    setUnsavedSteps(steps => [...steps, step]);
    return () => setUnsavedSteps(steps => steps.filter(each => each !== step));
  }, [setUnsavedSteps, step, hasChanges]);
}
