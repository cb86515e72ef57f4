import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { ADMIN_LOGIN } from '../../dev/logins.js';
import { createRunningClock } from '../../dev/standIns/clock.js';
import { startStandInServer } from '../../dev/standInServer.js';

// Chromium logs every refused request and dropped socket, which tests cause on purpose.
const NETWORK_NOISE = /Failed to load resource|WebSocket connection/;

/** `server` is the real server, serving the built HQ. A console error fails any test. */
export const test = base.extend({
  server: [
    async ({ browserName }, use) => {
      const server = await startStandInServer({
        purpose: browserName,
        clock: createRunningClock(),
      });
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  async context({ context }, use) {
    const errors = [];
    context.on('weberror', failure => errors.push(failure.error().stack));
    context.on('console', line => line.type() === 'error' && errors.push(line.text()));
    await use(context);
    expect(errors.filter(error => !NETWORK_NOISE.test(error))).toEqual([]);
  },
});

/** Signs in at an address under /hq, such as `/events/ID/monitor`. */
export async function openHq(page, server, address = '/', { email, password } = ADMIN_LOGIN) {
  await page.goto(`${server.url}/hq${address}`);
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** A spinner never ends, so it is not waited for. */
const animationsEnded = page =>
  page.evaluate(async () => {
    const ending = document
      .getAnimations()
      .filter(({ effect }) => effect.getTiming().iterations !== Infinity);
    await Promise.allSettled(ending.map(({ finished }) => finished));
  });

/** What axe rates serious or critical on the page, one line each. */
export async function seriousAxeFindings(page) {
  // A sheet that is still fading in has too little contrast.
  await animationsEnded(page);
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}
