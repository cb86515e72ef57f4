import { listRecordsOfEvent, listRecordsOfParticipant } from '../repositories/consentRecords.js';
import { findEvent } from '../repositories/events.js';
import { declineConsent, giveConsent } from '../services/consent.js';
import { deleteOnRequest } from '../services/deletePositions.js';
import { recordSignedForm, withdrawByOrganizer } from '../services/guardianConsent.js';
import { addMissingLinks, replaceLink } from '../services/guardianLinks.js';
import { consentRecordsCsv } from '../views/consentRecords.js';
import { linkFilesView, linkView } from '../views/guardianLinks.js';
import { guardianPageHandlers } from './guardianPage.js';

export const consentHandlers = {
  giveConsent: (ctx, { id, body }) => giveConsent(ctx, id, body),
  declineConsent: (ctx, { id }) => declineConsent(ctx, id),
  recordGuardianConsent: (ctx, { id, session, body }) => recordSignedForm(ctx, session, id, body),
  withdrawGuardianConsent: (ctx, { id, session }) => withdrawByOrganizer(ctx, session, id),
  createGuardianLink: async (ctx, { id, session, body }) =>
    linkView(await replaceLink(ctx, session, id), body.serverUrl),
  createMissingGuardianLinks: async (ctx, { id, session, body }) =>
    linkFilesView(await addMissingLinks(ctx, session, id, body), body.serverUrl),
  ...guardianPageHandlers,
  listConsentRecords: (ctx, { id }) => listRecordsOfParticipant(ctx.db, id),
  exportConsentRecords: async (ctx, { id }) =>
    consentRecordsCsv(await listRecordsOfEvent(ctx.db, id), await findEvent(ctx.db, id)),
  deletePositions: (ctx, { id, session }) => deleteOnRequest(ctx, session, id),
};
