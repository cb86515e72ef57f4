import { MINUTE_MS, SECOND_MS } from '@lanterne/shared/constants';
import { createRecordingPushGateway } from '../../../../dev/standIns/pushGateway.js';
import { iso, sampleAlert } from '../../../../dev/standIns/records.js';
import { responderOnDuty, responderOnTheWay } from '../../../test/responderPhone.js';

jest.useFakeTimers();

const CALL =
  'New assignment. Stopped, bib 101, 1.2 kilometres to the north-east. Open Lanterne to answer.';
const STAND_DOWN = 'Stand down. HQ no longer needs you for bib 101.';
const OTHER_ID = '00000000-0000-4000-8000-000000000099';

const urgentNotices = ({ notices }) =>
  [...notices.shown.values()].filter(({ level }) => level === 'urgent');

describe('an assignment wakes a pocketed phone', () => {
  test('by socket, with voice and an urgent notice', async () => {
    const { phone, dispatch } = await responderOnDuty();
    await dispatch();
    expect(phone.log.spoken).toEqual([{ text: CALL, isUrgent: true }]);
    expect(urgentNotices(phone)).toMatchObject([{ title: 'New assignment: bib 101', body: CALL }]);
  });

  test('by the reply to a position alone', async () => {
    const { dispatch, heard, setNetwork, wait } = await responderOnDuty();
    await setNetwork('no_socket');
    await dispatch();
    await wait(10 * SECOND_MS);
    expect(heard()).toEqual([CALL]);
  });

  test('with no socket and no usable GPS', async () => {
    const { dispatch, heard, setNetwork, wait } = await responderOnDuty();
    await setNetwork('no_socket');
    await wait(MINUTE_MS, { accuracyM: null });
    await dispatch();
    await wait(10 * SECOND_MS, { accuracyM: null });
    expect(heard()).toEqual([CALL]);
  });

  test.each([
    ['by push alone', {}, [CALL]],
    ["but not by someone else's push", { id: OTHER_ID }, []],
  ])('%s', async (_name, addressee, expected) => {
    const push = createRecordingPushGateway();
    const responder = await responderOnDuty({ devices: { push } });
    await responder.setNetwork('offline');
    Object.assign(responder.backend.records.responder, addressee);
    await responder.dispatch();
    await push.deliver({ type: 'duty', data: responder.backend.duty() });
    expect(responder.heard()).toEqual(expected);
  });

  test('with no distance for an alert that has no position', async () => {
    const { dispatch, heard } = await responderOnDuty();
    await dispatch({ kind: 'help', lat: null, lon: null });
    expect(heard()).toEqual(['New assignment. Help request, bib 101. Open Lanterne to answer.']);
  });
});

describe('the call', () => {
  test('comes again every 15 s', async () => {
    const { dispatch, heard, wait } = await responderOnDuty();
    await dispatch();
    await wait(MINUTE_MS);
    expect(heard()).toEqual(Array(5).fill(CALL));
  });

  test('is repeated by the system when the app has been killed', async () => {
    const { clock, phone, dispatch } = await responderOnDuty();
    await dispatch();
    phone.kill();
    clock.advance(30 * SECOND_MS);
    await phone.catchUp();
    expect(urgentNotices(phone)).toMatchObject([{ body: CALL }, { body: CALL }]);
  });

  test.each(['acceptAlert', 'declineAlert'])('stops at %s, sent or not', async route => {
    const { phone, dispatch, heard, setNetwork, take, wait } = await responderOnDuty();
    await dispatch();
    await setNetwork('offline');
    await take(route);
    heard();
    await wait(MINUTE_MS);
    await phone.catchUp();
    expect([heard(), urgentNotices(phone)]).toEqual([[], []]);
  });

  test('stops when HQ records an Accept from the radio', async () => {
    const { clock, phone, changeAlert, dispatch } = await responderOnDuty();
    await dispatch();
    await changeAlert({ acceptedAt: iso(clock.now()) });
    expect(urgentNotices(phone)).toEqual([]);
  });
});

describe('on the way', () => {
  test('being stood down is said once', async () => {
    const { heard, restart, standDown, wait } = await responderOnTheWay();
    await standDown();
    await restart();
    await wait(MINUTE_MS);
    expect(heard()).toEqual([STAND_DOWN]);
  });

  test('being sent to someone else says both', async () => {
    const { dispatch, heard } = await responderOnTheWay();
    await dispatch({ id: OTHER_ID, participant: { ...sampleAlert(0).participant, bib: '7' } });
    expect(heard()).toEqual([STAND_DOWN, CALL.replace('101', '7')]);
  });

  test('a worse kind is urgent', async () => {
    const { phone, changeAlert } = await responderOnTheWay();
    await changeAlert({ kind: 'help' });
    expect(phone.log.spoken).toEqual([
      { text: 'Bib 101 is now more urgent. Help request.', isUrgent: true },
    ]);
  });

  test('a reassurance is said, and so is its end', async () => {
    const { clock, changeAlert, heard } = await responderOnTheWay();
    await changeAlert({ reassurance: { by: 'moving', at: iso(clock.now()) } });
    await changeAlert({ reassurance: null });
    expect(heard()).toEqual([
      'Bib 101 is moving again. Carry on unless HQ stands you down.',
      'Bib 101 is now more urgent. Stopped.',
    ]);
  });

  test('a new fix of the participant says nothing', async () => {
    const { changeAlert, heard } = await responderOnTheWay();
    await changeAlert({ lat: 37.521 });
    expect(heard()).toEqual([]);
  });
});
