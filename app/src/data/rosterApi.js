import { api, changes } from './api.js';
import { changesLiveList } from './feed/liveLists.js';

export const {
  useImportRosterMutation,
  useAddParticipantMutation,
  useUpdateParticipantMutation,
  useRemoveParticipantMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    importRoster: build.mutation(changes('importRoster', ['participants'])),
    addParticipant: build.mutation(
      changesLiveList('addParticipant', 'participants', ['participants']),
    ),
    updateParticipant: build.mutation(
      changesLiveList('updateParticipant', 'participants', ['participants']),
    ),
    removeParticipant: build.mutation(changes('removeParticipant', ['participants'])),
  }),
});
