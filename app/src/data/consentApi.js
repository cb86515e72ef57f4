import { api, changes, reads } from './api.js';

const CONSENT_CHANGED = ['participants', 'consent'];

export const {
  useConsentRecordsQuery,
  useCreateGuardianLinkMutation,
  useCreateMissingGuardianLinksMutation,
  useDeletePositionsMutation,
  useRecordGuardianConsentMutation,
  useWithdrawGuardianConsentMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    consentRecords: build.query(reads('listConsentRecords', ['consent'])),
    createGuardianLink: build.mutation(changes('createGuardianLink', CONSENT_CHANGED)),
    createMissingGuardianLinks: build.mutation(
      changes('createMissingGuardianLinks', CONSENT_CHANGED),
    ),
    deletePositions: build.mutation(changes('deletePositions', CONSENT_CHANGED)),
    recordGuardianConsent: build.mutation(changes('recordGuardianConsent', CONSENT_CHANGED)),
    withdrawGuardianConsent: build.mutation(changes('withdrawGuardianConsent', CONSENT_CHANGED)),
  }),
});
