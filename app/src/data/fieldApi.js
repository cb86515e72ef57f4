// What HQ asks and decides about people in the field.
import polyline from '@mapbox/polyline';
import { api } from './api.js';
import { keepWhileRenewed } from './feed/keepWhileRenewed.js';
import { changesLiveList } from './feed/liveLists.js';

const fieldApi = api.injectEndpoints({
  endpoints: build => ({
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

export const {
  useMarkParticipantMutation,
  useReleaseBibMutation,
  useMarkNonStartersMutation,
  useAccountForMutation,
  useRaiseAlertMutation,
} = fieldApi;

/** The query of a participant's trail, fetched again with each new fix. With nobody, it rests. */
export function useTrail(participant) {
  const { id, lastFixAt } = participant ?? {};
  return keepWhileRenewed(
    fieldApi.useTrailQuery({ id, lastFixAt }, { skip: !lastFixAt }),
    lastFixAt && id,
  );
}
