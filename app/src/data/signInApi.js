import { api, changes } from './api.js';

export const { useSignInAdminMutation, useSignInParticipantMutation, useSignInStaffMutation } =
  api.injectEndpoints({
    endpoints: build => ({
      signInAdmin: build.mutation(changes('signInAdmin')),
      signInParticipant: build.mutation(changes('signInParticipant')),
      signInStaff: build.mutation(changes('signInStaff')),
    }),
  });
