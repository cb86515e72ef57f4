// The five records of an event that every administrator's screen shares. The live feed keeps
// them current. Each hook takes the event's id.
import { api, reads } from './api.js';

export const eventQueries = api.injectEndpoints({
  endpoints: build => ({
    event: build.query(reads('getEvent', ['event'])),
    layout: build.query(reads('getLayout', ['layout'])),
    participants: build.query(reads('listParticipants', ['participants'])),
    responders: build.query(reads('listResponders', ['responders'])),
    alerts: build.query(reads('listAlerts', ['alerts'])),
  }),
});

export const {
  useEventQuery,
  useLayoutQuery,
  useParticipantsQuery,
  useRespondersQuery,
  useAlertsQuery,
} = eventQueries;
