import { expect, test } from 'vitest';
import { createGuardianLink, SAMPLE_GUARDIAN } from '../../dev/guardianLink.js';
import { ADMIN_LOGIN } from '../../dev/logins.js';
import { alertScene } from '../../server/test/scenes.js';
import { deploy } from './deployment.js';

async function busyScene() {
  const server = await deploy({ LOG_LEVEL: 'debug' });
  const { event, rider, responder, dispatch } = await alertScene(server);
  await dispatch();
  await server.openHq(event);
  const link = await createGuardianLink(server, await event.register({ isMinor: true }));
  await link.send('agree');
  const tokens = [server.admin.token, rider.token, responder.token, link.url.split('/').at(-1)];
  return { server, event, rider, responder, link, secrets: [...tokens, ADMIN_LOGIN.password] };
}

const foundIn = (text, values) => values.filter(value => text.includes(value));

test('the database holds no password or token', async () => {
  const { server, rider, secrets } = await busyScene();
  const { rows } = await server.pool.query(
    "SELECT schema_to_xml('public', true, false, '') AS all",
  );
  expect(foundIn(rows[0].all, [rider.name, ...secrets])).toEqual([rider.name]);
});

test('the log holds no name, phone number, position, code or token, even of failures', async () => {
  const { server, event, rider, responder, link, secrets } = await busyScene();
  const fix = rider.fix({ lat: 45.000123, lon: 6.012789 });
  await event.anyone.send('signInStaff', { eventCode: event.code, staffCode: rider.name });
  await fetch(`${link.url}/unknown?name=${rider.name}`);
  await fetch(`${server.url}/auth/participant`, { method: 'POST', body: `{${rider.name}` });
  // PostgreSQL quotes the whole row that breaks a constraint.
  await server.pool.query('ALTER TABLE participants ADD CHECK (false) NOT VALID');
  await rider.send('uploadFixes', { fixes: [fix] });
  await link.send('withdraw');
  await server.stop();

  const personal = [
    rider.name,
    rider.phone,
    responder.name,
    ADMIN_LOGIN.email,
    '45.0001',
    '6.0127',
  ];
  const guardian = [SAMPLE_GUARDIAN.name, SAMPLE_GUARDIAN.phone];
  const codes = [event.code, responder.staffCode];
  expect(server.output()).toContain('"code":"23514"');
  expect(foundIn(server.output(), [...personal, ...guardian, ...codes, ...secrets])).toEqual([]);
});

test.each(['throwWith', 'rejectWith'])('a crash (%s) is logged without its words', async how => {
  const server = await deploy();
  server.child.send({ [how]: 'Min Lee\n    at 45.000123' });

  expect(await server.exited).toBe(1);
  expect(foundIn(server.output(), ['has crashed', 'Min Lee', '45.0001'])).toEqual(['has crashed']);
});
