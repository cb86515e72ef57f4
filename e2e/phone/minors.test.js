import { MINUTE_MS } from '@lanterne/shared/constants';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../app/test/renderApp.jsx';
import { holdHelp, press } from '../../app/test/touches.js';
import { createGuardianLink } from '../../dev/guardianLink.js';
import { createTestEvent } from '../../dev/testEvent.js';
import { withRealServer } from './realServer.js';
import { carry, signIn } from './riderSteps.js';

const server = withRealServer();

async function signInBlockedMinor() {
  const event = await createTestEvent(server);
  const minor = await event.register({ isMinor: true });
  const link = await createGuardianLink(server, minor);
  const phone = server.createPhone();
  const runtime = await renderApp(phone);
  await signIn(event, minor);
  await screen.findByText('A guardian must agree first');
  return {
    event,
    phone,
    ...carry(server, phone, runtime),
    guardianAnswers: answer => act(() => link.send(answer)),
    atHq: () => event.find(minor),
    fixes: () => event.call('listFixes', { id: minor.id }),
  };
}

async function confirm() {
  fireEvent.press(await screen.findByRole('checkbox', { name: 'My guardian agreed, and so do I' }));
  await press('Agree and allow location');
  await screen.findByTestId('ok-button');
}

async function trackMinor() {
  const child = await signInBlockedMinor();
  await child.guardianAnswers('agree');
  await screen.findByText('Given by Hana Lee on 4 May');
  await confirm();
  await child.rideTo(500);
  return child;
}

test("a blocked minor is unlocked by the guardian's consent, confirms, and is tracked", async () => {
  const { atHq } = await trackMinor();
  expect(screen.getByText('Tracking on')).toBeOnTheScreen();
  expect(await atHq()).toMatchObject({ state: 'tracking', distanceM: 500 });
});

describe('when the guardian withdraws', () => {
  async function withdrawOnTheCourse() {
    const child = await trackMinor();
    await child.guardianAnswers('withdraw');
    await screen.findByText(/Contact the organizer/);
    return child;
  }

  test('the phone stops tracking and says so aloud', async () => {
    const { phone } = await withdrawOnTheCourse();
    await waitFor(() => expect(phone.gps.isOn()).toBe(false));
    expect(phone.log.spoken.at(-1).text).toMatch(/Tracking is off.*guardian/);
  });

  test('the help button still reaches HQ, without a position', async () => {
    const { event } = await withdrawOnTheCourse();
    await holdHelp();
    await screen.findByText('Help request sent');
    expect(await event.alerts()).toMatchObject([
      { kind: 'help', lat: null, participant: { guardian: { name: 'Hana Lee' } } },
    ]);
  });

  test('what a phone out of coverage recorded meanwhile is never stored, even after a new consent', async () => {
    const child = await trackMinor();
    const withdrawnAt = server.now();
    await child.setNetwork('offline');
    await child.guardianAnswers('withdraw');
    await child.rideTo(1000);
    const agreedAgainAt = server.now();
    await child.guardianAnswers('agree');
    await child.setNetwork('online');
    await confirm();
    await child.stand(MINUTE_MS);

    const later = (await child.fixes()).map(({ t }) => Date.parse(t)).filter(t => t > withdrawnAt);
    expect(later[0]).toBeGreaterThanOrEqual(agreedAgainAt);
  });
});
