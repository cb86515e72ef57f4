import { currentDate } from '../lib/dates.js';
import { insertConsentRecords } from '../repositories/consentRecords.js';
import { actorName } from './sessions.js';

/** `record` has a `type` and a `method`, and may have `recordedBy`, `wordingVersion` and `guardian`. */
export const logConsent = (tx, participant, record) =>
  insertConsentRecords(tx.db, [{ ...record, participantId: participant.id, at: currentDate(tx) }]);

/** A record's `method` and `recordedBy`, for something that this session did. */
export const sourceOf = async (ctx, session) =>
  session.role === 'admin'
    ? { method: 'organizer', recordedBy: await actorName(ctx, session) }
    : { method: 'app' };
