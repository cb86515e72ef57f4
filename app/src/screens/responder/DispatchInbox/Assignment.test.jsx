import { MINUTE_MS } from '@lanterne/shared/constants';
import { act, screen } from '@testing-library/react-native';
import { iso, SAMPLE_START, sampleAlert } from '../../../../../dev/standIns/records.js';
import { renderApp } from '../../../../test/renderApp.jsx';
import { POST, responderOnDuty, signedInResponder } from '../../../../test/responderPhone.js';
import { pressOnTop, resolveAs, typeNote } from '../../../../test/responderTouches.js';
import { refusal } from '../../../../test/rides.js';
import { press } from '../../../../test/touches.js';

const ON_THE_WAY = { acceptedAt: iso(SAMPLE_START) };
const ON_SCENE = { ...ON_THE_WAY, status: 'on_scene', arrivedAt: iso(SAMPLE_START) };
const MINOR = {
  ...sampleAlert(0).participant,
  isMinor: true,
  guardian: { name: 'Hana Lee', phone: '010-5550-7712' },
};
const COURSE = {
  lengthM: 2200,
  points: [
    [37.51, 127.64, null, 0],
    [37.53, 127.64, null, 2200],
  ],
  pieces: [],
  waypoints: [],
};

async function showAssignment(changes) {
  const responder = await responderOnDuty({ launch: renderApp, act });
  await responder.dispatch(changes);
  return responder;
}

const expectTexts = (...texts) =>
  texts.forEach(text => expect(screen.getByText(text)).toBeOnTheScreen());

describe('the facts', () => {
  test('who, why and where', async () => {
    await showAssignment();
    expectTexts('101 · Min Lee', 'Stopped', '300 m from Sawmill aid', 'Last fix 0 s ago');
  });

  test('distance, direction, course kilometre and minutes still', async () => {
    await showAssignment();
    expect(screen.root).toHaveTextContent(/Away, km1\.2DirectionNECourse, km58\.4Still, min6/);
  });

  test('a dashed line joins the responder to the participant', async () => {
    await showAssignment();
    expect(screen.getByTestId('map-link').props.points).toEqual([
      [POST.lat, POST.lon],
      [37.52, 127.64],
    ]);
  });

  test('the coordinates can be copied', async () => {
    const { phone } = await showAssignment();
    await press('Copy coordinates');
    expect(phone.log.copied).toEqual(['37.52000, 127.64000']);
  });

  test('a minor is marked, with their guardian', async () => {
    await showAssignment({ participant: MINOR });
    expectTexts('Minor', 'Guardian Hana Lee');
  });

  test('the participant, their guardian and HQ can be called', async () => {
    const { phone } = await showAssignment({ participant: MINOR });
    for (const name of ['Call participant', 'Call guardian', 'Call HQ']) await press(name);
    expect(phone.log.called).toEqual(['010-5550-0101', '010-5550-7712', '010-5550-0100']);
  });

  test('they, the danger note and the course are there after a restart with no connection', async () => {
    const dangerZone = { label: 'Gorge', note: 'Come from above.' };
    const { backend, after, restart, setNetwork } = await showAssignment({ dangerZone });
    backend.records.layout.course = COURSE;
    await after(() => backend.tell('changed', { what: ['layout'] }));
    await setNetwork('offline');
    await restart();
    expectTexts('101 · Min Lee', '37.52000, 127.64000', 'Danger zone: Gorge', 'Come from above.');
    expect(screen.getByTestId('map-course').props.points).toHaveLength(2);
  });

  test('an alert with no position says so, and draws no line', async () => {
    await showAssignment({ kind: 'help', lat: null, lon: null, fixAt: null });
    expectTexts('No position');
    expect(screen.queryByTestId('map-link')).toBeNull();
  });

  test('a distance from an old position of their own says so', async () => {
    const { clock, wait } = await showAssignment(ON_THE_WAY);
    clock.advance(3 * MINUTE_MS);
    await wait(1, { accuracyM: null });
    expectTexts(/from where you were 3 min ago/);
  });

  test('someone who is sent while off duty can go on duty from there', async () => {
    const { phone, dispatch } = await signedInResponder({ launch: renderApp, act });
    await dispatch();
    expect(phone.gps.isOn()).toBe(false);
    await press('Go on duty');
    expect(phone.gps.isOn()).toBe(true);
  });
});

describe('the steps', () => {
  test('a double tap on Accept does not report Arrived', async () => {
    const { backend } = await showAssignment();
    jest.useFakeTimers();
    await press('Accept');
    await press('Arrived');
    jest.useRealTimers();
    expect(backend.records.assignment).toMatchObject({
      acceptedAt: expect.any(String),
      arrivedAt: null,
    });
  });

  test.each([
    ["Can't go", 'declineAlert', 'Handed back to HQ'],
    ['Not found', 'markNotFound', 'Reported as not found'],
  ])('%s hands the alert back, with a note', async (label, route, receipt) => {
    const { backend } = await showAssignment(ON_THE_WAY);
    await press(label);
    typeNote('Road closed');
    await pressOnTop(label);
    expect(await screen.findByText(receipt)).toBeOnTheScreen();
    expect(backend.bodiesOf(route)).toMatchObject([{ note: 'Road closed' }]);
  });

  test('Resolve needs an outcome', async () => {
    const { backend } = await showAssignment(ON_SCENE);
    await press('Resolve');
    await pressOnTop('Resolve');
    expect(await screen.findByText('Choose an outcome')).toBeOnTheScreen();
    expect(backend.bodiesOf('resolveAlert')).toEqual([]);
  });

  test('a Resolve with no connection is shown as unsent, never as done', async () => {
    const { setNetwork } = await showAssignment(ON_SCENE);
    await setNetwork('offline');
    await resolveAs('Evacuated');
    expect(await screen.findByText('Not sent yet: Resolve (Evacuated)')).toBeOnTheScreen();
    expect(screen.queryByText(/Resolved/)).toBeNull();
  });

  test('a note that was being typed when HQ stood them down can still be copied', async () => {
    const { backend, phone, standDown } = await showAssignment(ON_THE_WAY);
    await press('Not found');
    typeNote('Checked both ditches');
    await standDown();
    backend.answer('markNotFound', refusal(404, 'NOT_FOUND'));
    await pressOnTop('Not found');
    await press('Copy note');
    expectTexts(/101 · Min Lee is no longer assigned to you/);
    expect(phone.log.copied).toEqual(['Checked both ditches']);
  });
});
