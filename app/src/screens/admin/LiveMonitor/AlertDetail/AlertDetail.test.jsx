import { ApiError } from '@lanterne/shared/api';
import { MINUTE_MS } from '@lanterne/shared/constants';
import { fireEvent, screen } from '@testing-library/react-native';
import { iso, SAMPLE_START, sampleAlert } from '../../../../../../dev/standIns/records.js';
import { MOTO, openWatching } from '../../../../../test/monitor.js';
import { press } from '../../../../../test/organizer.js';

const now = iso(SAMPLE_START);
const sent = {
  status: 'dispatched',
  responderId: MOTO.id,
  assigneeName: MOTO.name,
  dispatchedAt: now,
};

async function openAlert(changes, detail) {
  const hq = await openWatching('Monitor', { detail });
  await hq.tellAlert(changes);
  await press('Open alert');
  return hq;
}

it('sends the nearest responder with the second tap', async () => {
  const { backend, change } = await openAlert();
  backend.answer('dispatchAlert', () => change(sent));

  await press('Dispatch Moto 1');

  expect(backend.bodiesOf('dispatchAlert')).toEqual([{ responderId: MOTO.id, dispatchedAt: null }]);
  expect(await screen.findByText('Waiting for Moto 1 to accept')).toBeVisible();
});

it.each([
  [
    'no Accept came in a minute',
    { ...sent, dispatchedAt: iso(SAMPLE_START - MINUTE_MS) },
    'Moto 1 has not accepted',
  ],
  ['the rider is moving again', { reassurance: { by: 'moving', at: now } }, 'Moving again · 07:00'],
  ['there is no position', { lat: null, lon: null }, 'Call to ask where they are.'],
  [
    'a danger zone has a note',
    { dangerZone: { label: 'Gorge', note: 'Come from above.' } },
    'Come from above.',
  ],
])('says so when %s', async (_name, changes, words) => {
  await openAlert(changes);

  expect(await screen.findByText(words)).toBeVisible();
});

it("gives a minor's guardian's phone and distance", async () => {
  const guardian = { name: 'Hana Lee', phone: '010-5550-0199' };
  await openAlert(
    { participant: { ...sampleAlert(SAMPLE_START).participant, isMinor: true, guardian } },
    { leadingGuardian: { bib: '55', name: 'Hana Lee', distanceM: 800, lastFixAt: now } },
  );

  expect(await screen.findByText(/010-5550-0199\sLed by 55 · Hana Lee, 800 m away/)).toBeVisible();
});

it('copies the coordinates', async () => {
  const { phone } = await openAlert();

  await press('Copy coordinates');

  expect(phone.log.copied).toEqual(['37.52000, 127.64000']);
});

it('offers someone off duty on request, but nobody who is on another alert', async () => {
  const others = [
    { ...MOTO, available: false },
    { ...MOTO, id: MOTO.eventId, name: 'Moto 2', alertId: MOTO.id },
  ];
  await openAlert({}, { nearest: [], others });

  await press('Send someone else');

  expect(screen.getByLabelText('Dispatch Moto 1')).toBeEnabled();
  expect(screen.getByLabelText('Dispatch Moto 2')).toBeDisabled();
});

it('does not resolve without an outcome', async () => {
  await openAlert({ ...sent, status: 'on_scene' });

  await press('Resolve');
  await press('Resolve');

  expect(await screen.findByText('Choose an outcome')).toBeVisible();
});

describe('a false alarm that the alert overtakes', () => {
  async function markWhileItSoundsAgain() {
    const hq = await openAlert();
    hq.backend.answer('markFalseAlarm', () =>
      Promise.reject(new ApiError(409, 'ALERT_CHANGED', 'It sounded again.')),
    );
    await press('Mark false alarm');
    fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Flat tyre');
    await hq.tellAlert({ kind: 'help', soundedAt: iso(SAMPLE_START + MINUTE_MS) });
    await press('Mark false alarm');
    return hq;
  }

  it('names the alert as it was when HQ decided', async () => {
    const { backend } = await markWhileItSoundsAgain();

    expect(backend.bodiesOf('markFalseAlarm')).toEqual([
      { note: 'Flat tyre', soundedAt: now, dispatchedAt: null },
    ]);
  });

  it('shows the refusal and keeps the note', async () => {
    await markWhileItSoundsAgain();

    expect(await screen.findByText('It sounded again.')).toBeVisible();
    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Flat tyre');
  });
});
