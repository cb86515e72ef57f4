import { api } from './api.js';

export const { useServerFileMutation } = api.injectEndpoints({
  endpoints: build => ({
    // A mutation, so that a file is never taken from the cache.
    serverFile: build.mutation({ query: ({ route, id }) => ({ name: route, args: { id } }) }),
  }),
});
