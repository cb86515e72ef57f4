import { api, changes, reads } from './api.js';

export const {
  useEventsQuery,
  useChecklistQuery,
  useEventAdminsQuery,
  useTimeZonesQuery,
  useCreateEventMutation,
  useUpdateEventMutation,
  useArmEventMutation,
  useDeleteEventMutation,
  useAddEventAdminMutation,
  useRemoveEventAdminMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    events: build.query(reads('listEvents', ['event'])),
    checklist: build.query(
      reads('getChecklist', ['event', 'layout', 'participants', 'responders', 'consent']),
    ),
    eventAdmins: build.query(reads('listEventAdmins', ['admins'])),
    timeZones: build.query(reads('listTimeZones')),
    createEvent: build.mutation(changes('createEvent', ['event'])),
    updateEvent: build.mutation(changes('updateEvent', ['event'])),
    armEvent: build.mutation(changes('armEvent', ['event'])),
    deleteEvent: build.mutation(changes('deleteEvent', ['event'])),
    addEventAdmin: build.mutation(changes('addEventAdmin', ['admins'])),
    removeEventAdmin: build.mutation(changes('removeEventAdmin', ['admins', 'event'])),
  }),
});
