// The five records of an event that every administrator's screen shares. The live feed keeps
// them current. Each hook takes the event's id. Read `currentData`: a hook's `data` stands still
// while its query is fetched again, and after a fetch has failed.
import { api, reads } from './api.js';
import { readsLiveList } from './feed/liveLists.js';

export const eventQueries = api.injectEndpoints({
  endpoints: build => ({
    event: build.query(reads('getEvent', ['event'])),
    layout: build.query(reads('getLayout', ['layout'])),
    participants: build.query(readsLiveList('listParticipants', 'participants')),
    responders: build.query(readsLiveList('listResponders', 'responders')),
    alerts: build.query(readsLiveList('listAlerts', 'alerts')),
  }),
});

export const {
  useEventQuery,
  useLayoutQuery,
  useParticipantsQuery,
  useRespondersQuery,
  useAlertsQuery,
} = eventQueries;
