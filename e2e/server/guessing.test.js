import { routes } from '@lanterne/shared/api';
import { countBy, range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { ADMIN_LOGIN } from '../../dev/logins.js';
import { riderScene } from '../../server/test/scenes.js';
import { useTestServer } from '../../server/test/testServer.js';

let lastHost = 0;
const newAddress = () => `192.0.2.${(lastHost += 1)}`;

/** Sign-ins that a reverse proxy says come from one new address. Each gives its status. */
async function venueScene(server) {
  const { event, rider } = await riderScene(server);
  const { staffCode } = await event.addResponder();
  const venue = newAddress();
  const signInAt =
    ({ path }, login) =>
    async (changes, from = venue) => {
      const response = await fetch(server.url + path, {
        method: 'POST',
        headers: { 'X-Forwarded-For': from },
        body: JSON.stringify({ eventCode: event.code, ...login, ...changes }),
      });
      await response.text();
      return response.status;
    };
  return {
    venue,
    admin: signInAt(routes.signInAdmin, ADMIN_LOGIN),
    staff: signInAt(routes.signInStaff, { staffCode }),
    participant: signInAt(routes.signInParticipant, { ...rider, deviceId: 'first phone' }),
    nearMiss: { password: 'wrong', name: 'Max Lee', staffCode: `${staffCode.slice(0, -1)}0` },
  };
}

const tally = async (count, attempt) =>
  countBy(await Promise.all(range(count).map(index => attempt(index))), String);

describe('behind a reverse proxy', () => {
  const server = useTestServer({ settings: { TRUSTED_PROXIES: '1' } });

  describe.each([
    { role: 'admin', wrong: 401, perAddress: 20 },
    { role: 'staff', wrong: 404, perAddress: 20 },
    { role: 'participant', wrong: 404, perAddress: 1000 },
  ])('$role sign-in', ({ role, wrong, perAddress }) => {
    const wildGuess = index => ({
      email: `${index}@x.org`,
      bib: `X${index}`,
      staffCode: `${index}`,
    });

    async function flood(signIn) {
      for (let sent = 0; sent < perAddress; sent += 20)
        await tally(20, index => signIn(wildGuess(sent + index)));
    }

    test('checks only ten guesses at one account, even if they all come at once', async () => {
      const scene = await venueScene(server);
      expect(await tally(15, () => scene[role](scene.nearMiss))).toEqual({ [wrong]: 10, 429: 5 });
    });

    test('then shuts that account to the guesser, but not to its owner elsewhere', async () => {
      const scene = await venueScene(server);
      await tally(10, () => scene[role](scene.nearMiss));
      expect([await scene[role](), await scene[role]({}, newAddress())]).toEqual([429, 200]);
    });

    test('never counts successes, however many come at once', async () => {
      const scene = await venueScene(server);
      expect(await tally(25, () => scene[role]())).toEqual({ 200: 25 });
    });

    test('throttles a flood of guesses at different accounts', async () => {
      const scene = await venueScene(server);
      await flood(scene[role]);
      expect(await scene[role](wildGuess(perAddress))).toBe(429);
    });

    test('still lets everyone at the venue in after that flood', async () => {
      const scene = await venueScene(server);
      await flood(scene[role]);
      const statuses = await Promise.all([scene.admin(), scene.staff(), scene.participant()]);
      expect(statuses).toEqual([200, 200, 200]);
    });
  });

  test('an address that the guesser adds to the header changes nothing', async () => {
    const { participant, nearMiss, venue } = await venueScene(server);
    const statuses = await tally(11, () => participant(nearMiss, `${newAddress()}, ${venue}`));
    expect(statuses).toEqual({ 404: 10, 429: 1 });
  });
});

describe('with no proxy', () => {
  const server = useTestServer();

  test('the header is not believed at all', async () => {
    const { participant, nearMiss } = await venueScene(server);
    expect(await tally(11, () => participant(nearMiss, newAddress()))).toEqual({ 404: 10, 429: 1 });
  });
});
