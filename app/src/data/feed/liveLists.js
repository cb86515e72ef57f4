// An event's participants, responders and alerts are each written by fetches, by the feed and by
// the replies to HQ's own steps. All three go through here, so that none undoes a newer one.
import { original } from '@reduxjs/toolkit';
import { api } from '../api.js';
import { applyUpdates } from './applyUpdates.js';

/** The query of a list. What is heard while it is fetched is applied again to the reply. */
export const readsLiveList = (name, list) => ({
  providesTags: [list],
  async queryFn(eventId, { extra: { openFetches } }, _options, callRoute) {
    const fetch = { list, eventId, heard: [] };
    openFetches.add(fetch);
    try {
      const { data, error } = await callRoute({ name, args: { id: eventId } });
      return error ? { error } : { data: applyUpdates(data, fetch.heard.flat()) };
    } finally {
      openFetches.delete(fetch);
    }
  },
});

export const updateLiveList =
  (list, eventId, updates) =>
  (dispatch, _getState, { openFetches }) => {
    for (const fetch of openFetches) {
      if (fetch.list === list && fetch.eventId === eventId) fetch.heard.push(updates);
    }
    dispatch(
      api.util.updateQueryData(list, eventId, held => applyUpdates(original(held), updates)),
    );
  };

/** A mutation whose reply, one record or several, belongs in a list. */
export const changesLiveList = (name, list, invalidatesTags) => ({
  invalidatesTags,
  async queryFn(args, { dispatch }, _options, callRoute) {
    const result = await callRoute({ name, args });
    const records = [result.data ?? []].flat();
    const updates = records.map(whole => ({ whole }));
    if (records.length > 0) dispatch(updateLiveList(list, records[0].eventId, updates));
    return result;
  },
});
