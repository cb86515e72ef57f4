import { giveConsent } from '../services/consent.js';

export const consentHandlers = {
  giveConsent: (ctx, { id, body }) => giveConsent(ctx, id, body),
};
