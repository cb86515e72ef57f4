// What HQ asks about an alert, and does with it.
import { api } from './api.js';
import { keepWhileRenewed } from './feed/keepWhileRenewed.js';
import { changesLiveList } from './feed/liveLists.js';

const alertsApi = api.injectEndpoints({
  endpoints: build => ({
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

export const { useMarkAlertsSeenMutation, useAlertStepMutation } = alertsApi;

/** The query of an alert's helpers and timeline, fetched again whenever the alert changes. */
export function useAlertDetail(alert, options) {
  const { id, version } = alert ?? {};
  return keepWhileRenewed(
    alertsApi.useAlertDetailQuery({ id, version }, { skip: !id, ...options }),
    id,
  );
}
