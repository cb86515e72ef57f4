import { createContext, useContext } from 'react';

export const EventIdContext = createContext(null);

/** The event whose sections the administrator has open. */
export const useEventId = () => useContext(EventIdContext);
