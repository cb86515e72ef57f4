import { api, changes } from './api.js';

export const {
  useAddResponderMutation,
  useUpdateResponderMutation,
  useReplaceStaffCodeMutation,
  useRemoveResponderMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    addResponder: build.mutation(changes('addResponder', ['responders'])),
    updateResponder: build.mutation(changes('updateResponder', ['responders'])),
    replaceStaffCode: build.mutation(changes('replaceStaffCode', ['responders'])),
    removeResponder: build.mutation(changes('removeResponder', ['responders'])),
  }),
});
