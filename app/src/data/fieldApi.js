// What HQ asks and decides about people in the field.
import { api, reads } from './api.js';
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
    trail: build.query({ ...reads('getTrail'), keepUnusedDataFor: 0 }),
    markParticipant: build.mutation(changesLiveList('markParticipant', 'participants')),
    releaseBib: build.mutation(changesLiveList('releaseBib', 'participants')),
    markNonStarters: build.mutation(changesLiveList('markNonStarters', 'participants', ['alerts'])),
    accountFor: build.mutation(changesLiveList('accountFor', 'participants')),
    raiseAlert: build.mutation(changesLiveList('raiseAlert', 'alerts')),
  }),
});
