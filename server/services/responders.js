import { inTransaction } from '../db/transaction.js';
import { conflict, notFound } from '../lib/refusals.js';
import { randomCode } from '../lib/secrets.js';
import { tellHq } from '../realtime/publish.js';
import { findResponder, updateResponder } from '../repositories/responders.js';
import { deleteResponder, insertResponder, lockResponder } from '../repositories/staff.js';
import { setDuty, tellDuty } from './duty.js';
import { withLockedEvent } from './events.js';
import { endSessionsOf } from './sessions.js';

const STAFF_CODE_LENGTH = 8;

const respondersChanged = (ctx, eventId) =>
  tellHq(ctx, eventId, 'changed', { what: ['responders'] });

/** Runs `change(tx, responder)` under their lock, tells HQ, and gives them as they then are. */
const withResponder = (ctx, id, change) =>
  inTransaction(ctx, async tx => {
    await lockResponder(tx.db, id);
    const responder = await findResponder(tx.db, id);
    if (!responder) throw notFound();
    await change(tx, responder);
    respondersChanged(tx, responder.eventId);
    return findResponder(tx.db, id);
  });

export const addResponder = (ctx, eventId, responder) =>
  withLockedEvent(ctx, eventId, async tx => {
    const staffCode = randomCode(STAFF_CODE_LENGTH);
    const { id } = await insertResponder(tx.db, { ...responder, eventId, staffCode });
    respondersChanged(tx, eventId);
    return findResponder(tx.db, id);
  });

export const changeResponder = (ctx, id, changes) =>
  withResponder(ctx, id, async tx => {
    await updateResponder(tx.db, id, changes);
    await tellDuty(tx, id);
  });

export const replaceStaffCode = (ctx, id) =>
  withResponder(ctx, id, async tx => {
    await updateResponder(tx.db, id, { staffCode: randomCode(STAFF_CODE_LENGTH) });
    await setDuty(tx, id, false);
    await endSessionsOf(tx, id, 'CODE_REPLACED');
  });

export const removeResponder = (ctx, id) =>
  withResponder(ctx, id, async (tx, { name, alertId }) => {
    if (alertId) {
      throw conflict(
        'ALERT_UNCLOSED',
        `${name} is assigned to an alert. Close or reassign that alert first.`,
      );
    }
    await endSessionsOf(tx, id, 'SIGNED_OUT');
    await deleteResponder(tx.db, id);
  });
