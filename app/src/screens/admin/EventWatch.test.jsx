import { MINUTE_MS } from '@lanterne/shared/constants';
import { act, screen } from '@testing-library/react-native';
import { iso, SAMPLE_START } from '../../../../dev/standIns/records.js';
import { openWatching, sampleRider } from '../../../test/monitor.js';
import { press } from '../../../test/organizer.js';

describe('the alarm', () => {
  async function openSounding(section) {
    const hq = await openWatching(section);
    await hq.tellAlert({ kind: 'help' });
    return hq;
  }

  it('sounds in any section, and says for whom', async () => {
    const { phone } = await openSounding('Roster');

    expect(phone.log.alarm.title).toBe('(1) Help request: 101 · Min Lee');
  });

  it('falls silent when the alert is opened, even with no connection', async () => {
    const { phone } = await openSounding('Monitor');
    await act(() => phone.network.set('offline'));

    await press('Open alert');

    expect(phone.log.alarm).toBeNull();
  });

  it('tells the server which call was seen', async () => {
    const { backend } = await openSounding('Roster');

    await press('Open alert');

    expect(backend.bodiesOf('markAlertsSeen')).toMatchObject([
      { alerts: [{ soundedAt: iso(SAMPLE_START) }] },
    ]);
  });

  it('sounds again for an alert that is already on screen, until a person answers', async () => {
    const { phone, tellAlert } = await openSounding('Monitor');
    await press('Open alert');

    await tellAlert({ isSounding: true, soundedAt: iso(SAMPLE_START + MINUTE_MS) });
    expect(phone.log.alarm).not.toBeNull();

    await press('I have seen this');
    expect(phone.log.alarm).toBeNull();
  });

  it('leaves an unattended call for help in sight after it was seen', async () => {
    await openSounding('Monitor');
    await press('Open alert');

    await press('Roster');

    expect(screen.getByText('Help request')).toBeVisible();
  });
});

describe('a child whose tracking ends on the course', () => {
  const guardian = {
    decision: 'withdrawn',
    name: 'Hana Lee',
    phone: '010-5550-0199',
    relationship: 'Mother',
    basis: 'parental_consent',
    guardianBib: null,
    at: iso(SAMPLE_START),
  };
  const participants = [
    sampleRider({ state: 'registered', isMinor: true, untracked: 'consent_ended', guardian }),
  ];

  it('sounds the alarm', async () => {
    const { phone } = await openWatching('Roster', { participants });

    expect(phone.log.alarm.title).toBe('(1) Child no longer tracked: 101 · Min Lee');
  });

  it('stays listed once noticed, with a call to the guardian', async () => {
    const { phone } = await openWatching('Monitor', { participants });
    await press('Open');
    await press('Close');

    await press('Call guardian');

    expect([phone.log.alarm, phone.log.called]).toEqual([null, [guardian.phone]]);
  });
});

it('says that detection has stalled', async () => {
  const { tell } = await openWatching('Roster');

  await tell('heartbeat', { serverTime: iso(SAMPLE_START), isDetecting: false });

  expect(screen.getByText('Detection has stalled')).toBeVisible();
});

it('keeps the screen awake until HQ confirms that it is leaving', async () => {
  const { phone } = await openWatching('Monitor');

  await press('Events');
  expect(phone.log.isKeptAwake).toBe(true);

  await press('Stop watching');
  expect(phone.log.isKeptAwake).toBe(false);
});
