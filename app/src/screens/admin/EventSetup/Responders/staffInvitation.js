import { t } from '../../../../i18n/index.js';

/** All that a responder needs to sign in, as a message to send them. */
export const staffInvitation = (event, { name, staffCode }) =>
  t('setup.responders.invitation', { name, staffCode, event: event.name, code: event.code });
