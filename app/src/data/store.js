import { configureStore } from '@reduxjs/toolkit';
import { api } from './api.js';

export function createStore({ client, session }) {
  const store = configureStore({
    reducer: { [api.reducerPath]: api.reducer },
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: { client, session, openFetches: new Set() } },
        // These development checks walk all 2,000 participants on every update.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
    // The default waits for an animation frame, which a hidden tab never gets. Alerts must sound there.
    enhancers: defaults => defaults({ autoBatch: { type: 'tick' } }),
  });

  session.subscribe(() => {
    if (!session.get()) store.dispatch(api.util.resetApiState());
  });
  return store;
}
