// What HQ asks about an alert, and does with it.
import { api } from './api.js';
import { changesLiveList } from './feed/liveLists.js';

export const { useAlertDetailQuery, useMarkAlertsSeenMutation, useAlertStepMutation } =
  api.injectEndpoints({
    endpoints: build => ({
      /** Takes `{ id, version }`, so that each change to the alert fetches it again. */
      alertDetail: build.query({
        query: ({ id }) => ({ name: 'getAlert', args: { id } }),
        providesTags: ['alerts'],
        keepUnusedDataFor: 0,
      }),
      markAlertsSeen: build.mutation(changesLiveList('markAlertsSeen', 'alerts')),
      /**
       * `step` names a route. `alert` is the alert as the administrator saw it when deciding, so
       * the server can refuse whoever came second.
       */
      alertStep: build.mutation({
        queryFn: ({ step, alert: { id, dispatchedAt }, ...fields }, ...context) =>
          changesLiveList(step, 'alerts').queryFn({ id, dispatchedAt, ...fields }, ...context),
        invalidatesTags: (_alert, error) => (error ? ['alerts'] : []),
      }),
    }),
  });
