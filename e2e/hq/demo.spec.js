import { fork } from 'node:child_process';
import { once } from 'node:events';
import { expect } from '@playwright/test';
import { test as base, openHq } from './fixtures.js';
import { alertRow } from './monitorSteps.js';
import { button } from './steps.js';

/** `demo` is what `npm run dev` printed. It runs as a process of its own until the test ends. */
const test = base.extend({
  demo: [
    async ({ context }, use) => {
      const child = fork('dev/start.js', ['--port', '0', '--riders', '20'], {
        stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
        execArgv: [],
      });
      const exited = once(child, 'close');
      let printed = '';
      child.stdout.setEncoding('utf8').on('data', text => (printed += text));
      try {
        await expect.poll(() => printed, { timeout: 90_000 }).toContain('Ctrl-C stops everything');
        await use({
          url: printed.match(/^HQ +(\S+)\/hq/m)[1],
          previewUrl: printed.match(/^Phone preview +(\S+)/m)[1],
          eventCode: printed.match(/event code (\w+)/)[1],
          staffCode: printed.match(/staff code (\w+) \(Spare medic\)/)[1],
        });
        await Promise.all(context.pages().map(page => page.close()));
      } finally {
        child.kill('SIGINT');
      }
      const [exitCode] = await exited;
      expect(exitCode).toBe(0);
    },
    { timeout: 120_000 },
  ],
});

async function goOnDuty(preview, demo) {
  await preview.goto(demo.previewUrl);
  const phone = preview.frameLocator('iframe');
  await phone.getByRole('radio', { name: 'Staff' }).click();
  await phone.getByTestId('field-eventCode').fill(demo.eventCode);
  await phone.getByTestId('field-staffCode').fill(demo.staffCode);
  await button(phone, 'Sign in').click();
  await button(phone, 'Go on duty').click();
  return phone;
}

test("the demo's fall is dispatched at HQ and resolved in the phone preview", async ({
  page: hq,
  context,
  demo,
}) => {
  const preview = await context.newPage();
  const phone = await goOnDuty(preview, demo);
  await openHq(hq, demo);
  await hq.getByText('Larch Valley Gran Fondo').click();
  await button(preview, '5 min').click();

  await alertRow(hq, 'Jonas Jung').click();
  await button(hq, 'Dispatch Spare medic').click();
  for (const step of ['Accept', 'Arrived', 'Resolve']) await button(phone, step).click();
  await phone.getByRole('radio', { name: 'Treated' }).click();
  await button(phone.getByRole('dialog'), /^Resolve/).click();

  await expect(hq.getByRole('region', { name: '9 · Jonas Jung' })).toContainText(
    /accepted.*arrived.*Treated/,
  );
});
