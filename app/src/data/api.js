// RTK Query over the contract. Each area injects its endpoints from a file of its own.
import { ApiError } from '@lanterne/shared/api';
import { createApi } from '@reduxjs/toolkit/query/react';

const SCREEN_RETRIES = 2;

async function callRoute({ name, args }, { extra: { client, session } }) {
  const caller = session.get();
  try {
    return { data: await client.call(name, args, { retries: SCREEN_RETRIES }) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    // A participant's or responder's tracking must first stop and say so, and does that itself.
    const isAdminSignedOut = error.status === 401 && caller?.role === 'admin';
    if (isAdminSignedOut && session.get() === caller) await session.set(null);
    const { status, code, message, details } = error;
    return { error: { status, code, message, details } };
  }
}

export const api = createApi({
  baseQuery: callRoute,
  // The first five are what the socket's `changed` message can name.
  tagTypes: ['event', 'layout', 'participants', 'responders', 'alerts', 'admins', 'consent'],
  endpoints: () => ({}),
});

/** A query whose argument is the id in the route's path. */
export const reads = (name, providesTags) => ({
  query: id => ({ name, args: id === undefined ? {} : { id } }),
  providesTags,
});

/** A mutation whose argument is as for `client.call`. */
export const changes = (name, invalidatesTags) => ({
  query: args => ({ name, args }),
  invalidatesTags,
});
