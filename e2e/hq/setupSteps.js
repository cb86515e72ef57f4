import { DAY_MS } from '@lanterne/shared/constants';
import { createTestEvent } from '../../dev/testEvent.js';
import { openHq } from './fixtures.js';

export const button = (page, name) => page.getByRole('button', { name, exact: true });

/** Presses the button that asks for a file, and chooses one that holds `text`. */
export async function chooseFile(page, buttonName, name, text) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  await (await choosing).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

/** Opens a step of Setup for a draft that starts tomorrow on the test course. */
export async function openSetup(page, server, step) {
  const event = await createTestEvent(server, { startsInMs: DAY_MS });
  await openHq(page, server, `/events/${event.id}/setup?step=${step}`);
  return event;
}
