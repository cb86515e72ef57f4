import { api, reads } from './api.js';

export const { useReportQuery } = api.injectEndpoints({
  endpoints: build => ({
    report: build.query({ ...reads('getReport'), keepUnusedDataFor: 0 }),
  }),
});
