import { expect } from '@playwright/test';
import { createTestEvent } from '../../dev/testEvent.js';
import { openHq } from './fixtures.js';

export const alertRow = (page, name) =>
  page.getByRole('region', { name: 'Alerts' }).getByRole('button', { name });
export const anasCard = page => page.getByRole('region', { name: '101 · Ana Ruiz' });

export async function openMonitor(page, server, event, login) {
  await openHq(page, server, `/events/${event.id}/monitor`, login);
  await expect(page.getByRole('heading', { name: event.name })).toBeVisible();
}

/** Ana lies at 3 km, with her alert open. */
export async function createFall(server) {
  const event = await createTestEvent(server);
  const ana = await event.addRider({ name: 'Ana Ruiz' });
  await ana.fallAt(3000);
  const [alert] = await event.alerts();
  return { event, ana, alert };
}

/** Stands between the page and its live feed, which can then be `cut`, `mute` or `open`. */
export async function controlFeed(page) {
  const sockets = [];
  let state = 'open';
  await page.routeWebSocket('**/live', socket => {
    if (state === 'cut') return void socket.close();
    socket.connectToServer().onMessage(message => state === 'open' && socket.send(message));
    sockets.push(socket);
  });
  return next => {
    state = next;
    if (state === 'cut') sockets.splice(0).forEach(socket => socket.close());
  };
}
