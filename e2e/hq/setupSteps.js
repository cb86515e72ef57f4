import { DAY_MS } from '@lanterne/shared/constants';
import { createTestEvent } from '../../dev/testEvent.js';
import { openHq } from './fixtures.js';

/** Opens a step of Setup for a draft that starts tomorrow on the test course. */
export async function openSetup(page, server, step) {
  const event = await createTestEvent(server, { startsInMs: DAY_MS });
  await openHq(page, server, `/events/${event.id}/setup?step=${step}`);
  return event;
}
