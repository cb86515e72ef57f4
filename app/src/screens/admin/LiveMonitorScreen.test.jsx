import { HOUR_MS, MINUTE_MS } from '@lanterne/shared/constants';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { iso, SAMPLE_START } from '../../../../dev/standIns/records.js';
import { openWatching, sampleRider } from '../../../test/monitor.js';
import { press } from '../../../test/organizer.js';

const ana = sampleRider({
  bib: '7',
  name: 'Ana Ruiz',
  group: 'Women',
  speedMps: 7.5,
  battery: 0.61,
  courseM: 58_400,
});
const eli = sampleRider({ bib: '8', name: 'Eli Stone' });
const openMonitor = options => openWatching('Monitor', { participants: [ana, eli], ...options });

describe('the map', () => {
  it('shows one group, and still every alert', async () => {
    const { tellAlert } = await openMonitor();
    await tellAlert();

    await press('Search or filter');
    await press('Group: All groups');
    await press('Women', 'radio');

    const shown = screen.getAllByLabelText(/bib \d/i).map(dot => dot.props.accessibilityLabel);
    expect(shown).toEqual(['Bib 7', 'Stopped, bib 101']);
  });

  it('opens the first result of a search', async () => {
    await openMonitor();
    await press('Search or filter');

    fireEvent.changeText(screen.getByLabelText('Bib or name'), 'stone');
    fireEvent(screen.getByLabelText('Bib or name'), 'submitEditing');

    expect(await screen.findByRole('heading', { name: '8 · Eli Stone' })).toBeVisible();
  });

  it('leads to Setup while there is no course', async () => {
    await openMonitor({ participants: [] });

    expect(screen.getByRole('button', { name: 'Set up the course' })).toBeVisible();
  });
});

describe('a participant', () => {
  async function openAna(changes) {
    const hq = await openMonitor({ participants: [{ ...ana, ...changes }] });
    await press('Bib 7');
    return hq;
  }

  it('opens from their dot, with place, speed, fix age and battery', async () => {
    await openAna();

    for (const fact of ['km 58.4 · 640 m from Post 2', '27.0', '0 s ago', '61%']) {
      expect(await screen.findByText(fact)).toBeVisible();
    }
  });

  it('has their trail drawn', async () => {
    await openAna();

    expect((await screen.findByTestId('map-trail')).props.points).toEqual([
      [38.5, -120.2],
      [40.7, -120.95],
    ]);
  });

  it.each([
    ['phoneChangedAt', 'Another phone took over this bib at 06:40.'],
    ['declinedAt', 'They declined to be tracked at 06:40.'],
  ])('shows %s in words', async (field, words) => {
    await openAna({ [field]: iso(SAMPLE_START - 20 * MINUTE_MS) });

    expect(screen.getByText(words)).toBeVisible();
  });

  it('is counted as withdrawn as soon as the server agrees', async () => {
    const { backend } = await openAna();
    backend.answer('markParticipant', body => ({ ...ana, version: 2, state: body.as }));

    await press('Mark withdrawn');
    await press('Mark withdrawn');
    await press('Close');

    expect(screen.getByLabelText('Withdrawn: 1')).toBeVisible();
  });

  it('can be called from the list of those not tracked', async () => {
    const { phone } = await openMonitor({
      participants: [{ ...ana, state: 'waiting', untracked: 'reopened' }],
    });

    await press('Call Ana Ruiz');

    expect(phone.log.called).toEqual([ana.phone]);
  });
});

describe('the sheet', () => {
  it('can be dragged to the top', async () => {
    await openMonitor();
    fireEvent(screen.getByTestId('monitor-stage'), 'layout', {
      nativeEvent: { layout: { height: 600 } },
    });

    await act(async () =>
      fireGestureHandler(getByGestureTestId('sheet-drag'), [{ translationY: -450 }]),
    );

    expect(await screen.findByLabelText('Collapse sheet')).toBeVisible();
  });

  it("closes what is open on Android's back button", async () => {
    await openMonitor();
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    await press('Bib 7');

    await act(async () => listen.mock.lastCall[1]());

    expect(screen.getByText('Open alerts · 0')).toBeVisible();
  });
});

it.each([
  ['before the window', -HOUR_MS, 'Tracking from 06:30'],
  ['30 minutes before the end', 7.5 * HOUR_MS, '2 still out'],
  ['after the end', 8 * HOUR_MS, '2 unaccounted for'],
])('says what matters %s', async (_name, sinceStartMs, words) => {
  await openMonitor({ now: SAMPLE_START + sinceStartMs });

  expect(screen.getByText(words)).toBeVisible();
});

it('does not say that everyone is accounted for while an alert is open', async () => {
  const participants = [{ ...ana, state: 'finished' }];
  const { tellAlert } = await openMonitor({ participants, now: SAMPLE_START + 8 * HOUR_MS });
  expect(screen.getByText('Everyone is accounted for')).toBeVisible();

  await tellAlert();

  expect(screen.queryByText('Everyone is accounted for')).toBeNull();
});
