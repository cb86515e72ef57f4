import { HOUR_MS } from '@lanterne/shared/constants';
import { describe, expect, test } from 'vitest';
import { minorScene } from '../test/minorScenes.js';
import { riderScene } from '../test/scenes.js';
import { useTestServer } from '../test/testServer.js';

const server = useTestServer();

describe('an adult', () => {
  test('who agrees twice is recorded once', async () => {
    const { event, rider } = await riderScene(server);
    await rider.consent();
    expect(await event.call('listConsentRecords', { id: rider.id })).toMatchObject([
      { type: 'agreed', method: 'app' },
    ]);
  });

  test('who declines on the course shows at HQ as no longer tracked', async () => {
    const { event, rider } = await riderScene(server);
    await rider.rideTo(500);
    await rider.call('declineConsent', { id: rider.id });
    expect(await event.find(rider)).toMatchObject({
      declinedAt: expect.any(String),
      consentAt: null,
      untracked: 'consent_ended',
    });
  });

  test('who declined can change their mind', async () => {
    const { rider } = await riderScene(server);
    await rider.call('declineConsent', { id: rider.id });
    expect((await rider.consent()).ride).toMatchObject({ consent: 'given', state: 'waiting' });
  });

  test('cannot consent after the end, which would list them as unaccounted for', async () => {
    const { event } = await riderScene(server);
    const latecomer = await event.signIn(await event.register());
    await server.pass(4 * HOUR_MS);
    await expect(latecomer.consent()).rejects.toMatchObject({ code: 'TRACKING_CLOSED' });
  });
});

describe('a minor', () => {
  test('cannot vouch for their own guardian', async () => {
    const { confirm } = await minorScene(server);
    expect(await confirm()).toMatchObject({
      status: 403,
      body: { code: 'GUARDIAN_CONSENT_REQUIRED' },
    });
  });

  test("must confirm their guardian's consent", async () => {
    const { minor, recordForm } = await minorScene(server);
    await recordForm();
    await expect(minor.consent()).rejects.toMatchObject({ code: 'CONFIRMATION_REQUIRED' });
  });

  test('has their confirmation recorded, with the wording they read', async () => {
    const { minor, recordForm, records } = await minorScene(server);
    await recordForm();
    await minor.consent({ guardianConfirmed: true, wordingVersion: 'v1' });
    expect((await records())[0]).toMatchObject({ type: 'confirmed', wordingVersion: 'v1' });
  });
});
