import { eventStatus } from '@lanterne/shared/rules';
import { api } from '../api.js';
import { eventQueries } from '../eventQueries.js';

const NAMES = ['event', 'layout', 'participants', 'responders', 'alerts'];

/** Fetches an event's five shared queries, and keeps them in the store until `release()`. */
export function holdRecords({ dispatch, getState }, eventId) {
  const { endpoints } = eventQueries;
  const fetchAnew = name => dispatch(endpoints[name].initiate(eventId, { forceRefetch: true }));
  const queries = new Map(NAMES.map(name => [name, fetchAnew(name)]));
  const hasFailed = name => endpoints[name].select(eventId)(getState()).isError;

  /** A fetch that is under way may have read the database too early, so another follows it. */
  async function refetch(name) {
    await dispatch(api.util.getRunningQueryThunk(name, eventId));
    queries.get(name)?.refetch();
  }

  return {
    refetch,
    refetchAll: () => NAMES.forEach(refetch),
    refetchFailed: () => NAMES.filter(hasFailed).forEach(refetch),

    pollEvery(pollingInterval) {
      queries.forEach(query => query.updateSubscriptionOptions({ pollingInterval }));
    },

    /** The window opens and closes with no message from the server. */
    followClock(now) {
      const setStatus = event => {
        const [opensAt, endAt] = [Date.parse(event.opensAt), Date.parse(event.endAt)];
        event.status = eventStatus({ isArmed: event.status !== 'draft', opensAt, endAt }, now);
      };
      dispatch(api.util.updateQueryData('event', eventId, setStatus));
    },

    release() {
      queries.forEach(query => query.unsubscribe());
      queries.clear();
    },
  };
}
