import { api, changes } from './api.js';

export const {
  useImportCourseMutation,
  useChooseCoursePieceMutation,
  useAddCheckpointMutation,
  useChangePlaceMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    importCourse: build.mutation(changes('importCourse', ['layout'])),
    chooseCoursePiece: build.mutation(changes('chooseCoursePiece', ['layout'])),
    addCheckpoint: build.mutation(changes('addCheckpoint', ['layout'])),
    // One editor serves checkpoints, posts and zones, so it names the route: `{ name, args }`.
    changePlace: build.mutation({ query: call => call, invalidatesTags: ['layout'] }),
  }),
});
