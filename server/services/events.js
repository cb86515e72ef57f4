import {
  DEFAULT_AGE_OF_MAJORITY,
  DEFAULT_KEEP_POSITIONS_DAYS,
  DEFAULT_STOP_THRESHOLD_SEC,
} from '@lanterne/shared/constants';
import { pick } from 'es-toolkit';
import { inTransaction } from '../db/transaction.js';
import { conflict, notFound } from '../lib/refusals.js';
import { randomCode } from '../lib/secrets.js';
import { audience } from '../realtime/hub.js';
import { dismiss } from '../realtime/publish.js';
import { hasUnclosedAlert } from '../repositories/alerts.js';
import { insertEventAdmin } from '../repositories/eventAdmins.js';
import {
  deleteEvent,
  findEvent,
  insertEvent,
  listEventsOf,
  lockEvent,
  updateEvent,
} from '../repositories/events.js';
import { eventView } from '../views/eventSettings.js';
import { settingsChanged } from './eventChanges.js';
import { readEventTimes } from './eventTimes.js';

const EVENT_CODE_LENGTH = 6;

const DEFAULTS = {
  stopThresholdSec: DEFAULT_STOP_THRESHOLD_SEC,
  ageOfMajority: DEFAULT_AGE_OF_MAJORITY,
  keepPositionsDays: DEFAULT_KEEP_POSITIONS_DAYS,
};

/** Runs `work(tx, event)` in a transaction that holds the event's lock. */
export const withLockedEvent = (ctx, id, work) =>
  inTransaction(ctx, async tx => {
    const event = await lockEvent(tx.db, id);
    if (!event) throw notFound();
    return work(tx, event);
  });

export async function listEvents(ctx, adminId) {
  return (await listEventsOf(ctx.db, adminId)).map(event => ({
    ...eventView(event, ctx.clock.now()),
    ...pick(event, ['participantCount', 'unclosedAlertCount']),
  }));
}

export async function getEvent(ctx, id) {
  const event = await findEvent(ctx.db, id);
  if (!event) throw notFound();
  return eventView(event, ctx.clock.now());
}

export async function createEvent(ctx, adminId, typed) {
  const settings = { ...DEFAULTS, ...typed, ...readEventTimes(typed) };
  try {
    return await inTransaction(ctx, async tx => {
      const event = await insertEvent(tx.db, { ...settings, code: randomCode(EVENT_CODE_LENGTH) });
      await insertEventAdmin(tx.db, event.id, adminId);
      return eventView(event, tx.clock.now());
    });
  } catch (error) {
    if (error.constraint !== 'one_event_per_code') throw error;
    return createEvent(ctx, adminId, typed);
  }
}

export const changeEvent = (ctx, id, typed) =>
  withLockedEvent(ctx, id, async (tx, stored) => {
    const event = await updateEvent(tx.db, id, { ...typed, ...readEventTimes(typed, stored) });
    await settingsChanged(tx, id);
    return eventView(event, tx.clock.now());
  });

export const removeEvent = (ctx, id) =>
  withLockedEvent(ctx, id, async tx => {
    if (await hasUnclosedAlert(tx.db, id)) {
      throw conflict(
        'ALERT_UNCLOSED',
        'This event has an alert that is not closed. Close it first.',
      );
    }
    await deleteEvent(tx.db, id);
    dismiss(tx, audience.event(id));
  });
