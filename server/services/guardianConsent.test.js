import { MINUTE_MS } from '@lanterne/shared/constants';
import { describe, expect, test } from 'vitest';
import { openFeed } from '../../dev/openFeed.js';
import { createTestEvent, pointAt } from '../../dev/testEvent.js';
import { minorScene, trackedMinorScene } from '../test/minorScenes.js';
import { useTestServer } from '../test/testServer.js';

const server = useTestServer();

describe('a signed form', () => {
  test("gives the minor's phone the guardian's name, and not their number", async () => {
    const { minor, recordForm } = await minorScene(server);
    await recordForm();
    expect((await minor.call('getRide')).participant.guardian).toEqual({
      decision: 'given',
      name: 'Hana Lee',
      at: expect.any(String),
    });
  });

  test('is refused for an adult', async () => {
    const { recordForm } = await minorScene(server, { isMinor: false });
    expect((await recordForm()).body.code).toBe('NOT_A_MINOR');
  });

  test('can name the adult who leads the minor', async () => {
    const { event, recordForm } = await minorScene(server);
    const { bib } = await event.register({ name: 'Hana Lee' });
    const { body } = await recordForm({ basis: 'led_by_guardian', guardianBib: bib });
    expect(body.guardian).toMatchObject({ basis: 'led_by_guardian', guardianBib: bib });
  });

  test.each([
    ['nobody', '999'],
    ['the minor', '101'],
  ])('cannot name %s as the leading guardian', async (_who, guardianBib) => {
    const { recordForm } = await minorScene(server);
    const { body } = await recordForm({ basis: 'led_by_guardian', guardianBib });
    expect(body.fields).toEqual({ guardianBib: 'No adult in this event has this bib' });
  });

  test("does not overrule the guardian's withdrawal", async () => {
    const { link, recordForm } = await trackedMinorScene(server);
    await link.send('withdraw');
    expect((await recordForm()).body.code).toBe('GUARDIAN_SAID_NO');
  });

  test('counts when it was signed after the withdrawal', async () => {
    const { link, recordForm } = await trackedMinorScene(server);
    await link.send('withdraw');
    expect((await recordForm({ isSignedSince: true })).body.guardianConsent).toBe(true);
  });

  test("puts the guardian's number on an alert that is already open", async () => {
    const { event, minor, recordForm } = await minorScene(server);
    await minor.call('requestHelp');
    const feed = await openFeed(server.url, { token: server.admin.token, eventId: event.id });
    await recordForm();
    await expect
      .poll(() => feed.dataOf('alert.updated').at(-1)?.participant.guardian)
      .toEqual({ name: 'Hana Lee', phone: '06 55 50 02 02' });
  });
});

describe.each([
  ['the guardian', ({ link }) => link.send('withdraw')],
  ['the organizer', ({ hq }) => hq('withdrawGuardianConsent')],
])('after %s withdraws', (_who, withdraw) => {
  async function withdrawnScene() {
    const scene = await trackedMinorScene(server);
    await withdraw(scene);
    return scene;
  }

  test('fixes are refused, and the phone is told why', async () => {
    const { minor } = await withdrawnScene();
    await expect(minor.upload()).rejects.toMatchObject({
      status: 403,
      details: { ride: { consent: 'guardian_needed' } },
    });
  });

  test('HQ sees a child on the course who is no longer tracked', async () => {
    const { atHq } = await withdrawnScene();
    expect(await atHq()).toMatchObject({
      untracked: 'consent_ended',
      guardian: { decision: 'withdrawn' },
    });
  });

  test('help still works, without a position', async () => {
    const { minor } = await withdrawnScene();
    expect(await minor.call('requestHelp', pointAt(1200))).toMatchObject({
      status: 'open',
      lat: null,
      placeName: null,
    });
  });

  test('a fix taken meanwhile is not stored under a later consent', async () => {
    const { minor, recordForm, confirm, hq } = await withdrawnScene();
    await server.pass(MINUTE_MS);
    const unconsented = minor.fix();
    await server.pass(MINUTE_MS);
    await recordForm({ isSignedSince: true });
    await confirm();
    await minor.upload([unconsented, minor.fix()]);
    const newest = (await hq('listFixes')).body.slice(-2).map(({ seq }) => seq);
    expect(newest).toEqual([unconsented.seq - 1, unconsented.seq + 1]);
  });

  test('a new consent needs a new confirmation from the minor', async () => {
    const { minor, recordForm } = await withdrawnScene();
    await recordForm({ isSignedSince: true });
    await expect(minor.upload()).rejects.toMatchObject({
      details: { ride: { consent: 'needed' } },
    });
  });
});

describe('marking someone as a minor', () => {
  test('ends their tracking', async () => {
    const { minor: adult, hq } = await minorScene(server, { isMinor: false });
    await adult.consent();
    await adult.rideTo(500);
    expect((await hq('updateParticipant', { isMinor: true })).body).toMatchObject({
      consentAt: null,
      untracked: 'consent_ended',
    });
  });

  test('ends it even when a guardian once agreed', async () => {
    const { hq } = await trackedMinorScene(server);
    await hq('updateParticipant', { isMinor: false });
    expect((await hq('updateParticipant', { isMinor: true })).body.consentAt).toBeNull();
  });

  test('changes nothing when they already are one', async () => {
    const { hq } = await trackedMinorScene(server);
    expect((await hq('updateParticipant', { isMinor: true })).body.state).toBe('tracking');
  });
});

test('marking a minor as an adult is recorded, with who did it', async () => {
  const { hq, records } = await minorScene(server);
  await hq('updateParticipant', { isMinor: false });
  expect(await records()).toMatchObject([{ type: 'marked_adult', recordedBy: server.admin.email }]);
});

describe('a consent that came in a roster file and was withdrawn', () => {
  const rosterWith = child => ({
    bytes: `bib,name,minor,guardian consent,guardian name,guardian phone,guardian relationship\n${child},yes,yes,Hana Lee,0655500202,Mother`,
  });

  async function withdrawnImport() {
    const event = await createTestEvent(server);
    await event.call('importRoster', rosterWith('7,Min Lee'));
    const [{ id }] = await event.call('listParticipants');
    await event.call('withdrawGuardianConsent', { id });
    return { event, id };
  }

  async function decisionAfterImporting(event, child) {
    await event.call('importRoster', rosterWith(child));
    return (await event.call('listParticipants')).at(-1).guardian.decision;
  }

  test('is not revived by importing again', async () => {
    const { event } = await withdrawnImport();
    expect(await decisionAfterImporting(event, '7,Min Lee')).toBe('withdrawn');
  });

  test.each(['7,Min Lee', '8,LEE Min', '7,Minh Lee'])(
    'is not revived by removing the child and importing "%s"',
    async child => {
      const { event, id } = await withdrawnImport();
      await event.call('removeParticipant', { id });
      expect(await decisionAfterImporting(event, child)).toBe('withdrawn');
    },
  );

  test('says nothing about a sibling', async () => {
    const { event, id } = await withdrawnImport();
    await event.call('removeParticipant', { id });
    expect(await decisionAfterImporting(event, '8,Jun Lee')).toBe('given');
  });
});
