// What HQ asks and decides about people in the field.
import polyline from '@mapbox/polyline';
import { api } from './api.js';
import { changesLiveList } from './feed/liveLists.js';

export const {
  useTrailQuery,
  useMarkParticipantMutation,
  useReleaseBibMutation,
  useMarkNonStartersMutation,
  useAccountForMutation,
  useRaiseAlertMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    /** Takes `{ id, lastFixAt }`, so that each new fix fetches the trail again. */
    trail: build.query({
      query: ({ id }) => ({ name: 'getTrail', args: { id } }),
      transformResponse: (trail, _meta, { id }) => ({
        ...trail,
        id,
        points: polyline.decode(trail.polyline),
      }),
      keepUnusedDataFor: 0,
    }),
    markParticipant: build.mutation(changesLiveList('markParticipant', 'participants')),
    releaseBib: build.mutation(changesLiveList('releaseBib', 'participants')),
    markNonStarters: build.mutation(changesLiveList('markNonStarters', 'participants', ['alerts'])),
    accountFor: build.mutation(changesLiveList('accountFor', 'participants')),
    raiseAlert: build.mutation(changesLiveList('raiseAlert', 'alerts')),
  }),
});
