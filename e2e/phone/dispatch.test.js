import { MINUTE_MS, SECOND_MS } from '@lanterne/shared/constants';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../app/test/renderApp.jsx';
import { pressOnTop, resolveAs } from '../../app/test/responderTouches.js';
import { press } from '../../app/test/touches.js';
import { createRecordingPushGateway } from '../../dev/standIns/pushGateway.js';
import { createTestEvent, pointAt } from '../../dev/testEvent.js';
import { withRealServer } from './realServer.js';

const server = withRealServer();
const POST = pointAt(800);

/** A rider has fallen at 2 km, and a medic at 800 m has signed in and gone on duty. */
async function startWithOpenAlert(devices) {
  const event = await createTestEvent(server);
  await (await event.addRider()).fallAt(2000);
  const [{ id }] = await event.alerts();
  const medic = await event.call('addResponder', { name: 'Moto 1', role: 'medic' });
  const atHq = (route, args) => event.call(route, { id, ...args });

  const phone = server.createPhone();
  await renderApp(phone, devices);
  fireEvent.press(await screen.findByRole('radio', { name: 'Staff' }));
  fireEvent.changeText(screen.getByTestId('field-eventCode'), event.code);
  fireEvent.changeText(screen.getByTestId('field-staffCode'), medic.staffCode);
  await press('Sign in');
  await press('Go on duty');
  await screen.findByText('No assignment');

  const stand = ms => act(() => server.pass(ms).then(() => phone.gps.moveTo(POST)));
  const expectNearest = () =>
    waitFor(async () => expect((await atHq('getAlert')).nearest).toMatchObject([{ id: medic.id }]));
  await stand(SECOND_MS);
  await expectNearest();

  return {
    phone,
    medic,
    atHq,
    stand,
    expectNearest,
    dispatch: () => act(() => atHq('dispatchAlert', { responderId: medic.id })),
    setNetwork: condition => act(() => phone.network.set(condition)),
    expectAlert: fields =>
      waitFor(async () => expect(await atHq('getAlert')).toMatchObject(fields)),
  };
}

async function resolveWithNoConnection() {
  const scene = await startWithOpenAlert();
  await scene.dispatch();
  await screen.findByText('101 · Min Lee');
  await scene.setNetwork('offline');
  await pressOnTop('Accept');
  await pressOnTop('Arrived');
  await resolveAs('Treated', 'Grazed knee');
  await screen.findByText('Not sent yet: Accept, Arrived, Resolve (Treated)');
  return scene;
}

test('acceptance 8: Accept, Arrived and Resolve take an alert to resolved, with its outcome', async () => {
  const { dispatch, expectAlert } = await startWithOpenAlert();
  await dispatch();
  await pressOnTop('Accept');
  await expectAlert({ status: 'dispatched', acceptedAt: expect.any(String) });
  await pressOnTop('Arrived');
  await expectAlert({ status: 'on_scene' });
  await resolveAs('OK');
  await expectAlert({ status: 'resolved', outcome: 'ok' });
  expect(await screen.findByText('Resolved: OK')).toBeOnTheScreen();
});

test('steps taken offline reach HQ in order, after a restart', async () => {
  const { phone, atHq, expectAlert, setNetwork } = await resolveWithNoConnection();
  await renderApp(phone);
  await setNetwork('online');
  await expectAlert({ status: 'resolved', outcome: 'treated', note: 'Grazed knee' });
  const steps = (await atHq('getAlert')).timeline.filter(({ actor }) => actor === 'Moto 1');
  expect(steps.map(({ type }) => type)).toEqual(['accepted', 'arrived', 'resolved']);
});

test('steps taken offline never touch a later dispatch, and their note stays on the phone', async () => {
  const { atHq, dispatch, expectAlert, setNetwork, stand } = await resolveWithNoConnection();
  await atHq('standDownAlert');
  await stand(MINUTE_MS);
  await dispatch();
  await setNetwork('online');
  expect(await screen.findByText('HQ did not confirm: Resolve (Treated)')).toBeOnTheScreen();
  expect(screen.getByText('Your note: Grazed knee')).toBeOnTheScreen();
  await expectAlert({ status: 'dispatched', acceptedAt: null });
});

test('an assignment wakes a pocketed phone with the socket down', async () => {
  const { phone, dispatch, setNetwork, stand } = await startWithOpenAlert();
  await setNetwork('no_socket');
  screen.unmount();
  phone.settings.isInSight = false;
  await dispatch();
  await stand(10 * SECOND_MS);
  await waitFor(() =>
    expect(phone.log.spoken.at(-1)).toEqual({
      text: 'New assignment. Stopped, bib 101, 1.2 kilometres to the east. Open Lanterne to answer.',
      isUrgent: true,
    }),
  );
});

test("the server's push alone brings an assignment", async () => {
  const push = createRecordingPushGateway();
  const { medic, dispatch, setNetwork } = await startWithOpenAlert({ push });
  await setNetwork('offline');
  await dispatch();
  const { payload } = (await server.pushes()).findLast(({ userId }) => userId === medic.id);
  await act(() => push.deliver(payload));
  expect(screen.getByText('101 · Min Lee')).toBeOnTheScreen();
});

test('a responder who stands still for ten minutes is still the nearest', async () => {
  const { expectNearest, stand } = await startWithOpenAlert();
  for (let minute = 0; minute < 10; minute += 1) await stand(MINUTE_MS);
  await expectNearest();
});

test('a replaced code stops GPS at once, and the screen says why', async () => {
  const { phone, medic, atHq } = await startWithOpenAlert();
  await act(() => atHq('replaceStaffCode', { id: medic.id }));
  expect(await screen.findByText(/Your staff code was replaced/)).toBeOnTheScreen();
  expect(phone.gps.isOn()).toBe(false);
});
