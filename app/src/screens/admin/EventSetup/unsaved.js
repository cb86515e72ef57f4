import { StackActions } from '@react-navigation/native';
import { createContext, useContext, useEffect } from 'react';

/** Leaves an event that is gone, or no longer theirs, where changes could not be saved anyway. */
export const LEAVE_UNASKED = StackActions.popToTop();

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
