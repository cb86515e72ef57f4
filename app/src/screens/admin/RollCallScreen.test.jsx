import { HOUR_MS, MINUTE_MS } from '@lanterne/shared/constants';
import { fireEvent, screen } from '@testing-library/react-native';
import { iso, SAMPLE_START, sampleAlert } from '../../../../dev/standIns/records.js';
import { openSection, press, sampleEntrant } from '../../../test/organizer.js';

const BEFORE_THE_GUN = SAMPLE_START - 10 * MINUTE_MS;
const END = SAMPLE_START + 8 * HOUR_MS;
const earlier = iso(SAMPLE_START - HOUR_MS);

const consented = changes =>
  sampleEntrant({
    state: 'waiting',
    signedInAt: earlier,
    consentAt: earlier,
    hasEverConsented: true,
    ...changes,
  });
const ana = consented({
  bib: '7',
  name: 'Ana Ruiz',
  state: 'tracking',
  lat: 37.52,
  lon: 127.64,
  courseM: 58_400,
  hasSetOff: true,
  lastFixAt: iso(END - 3 * MINUTE_MS),
});
const yuna = consented({
  bib: '8',
  name: 'Yuna Cho',
  group: 'Juniors',
  phone: '010-5550-0108',
  isMinor: true,
  guardianConsent: true,
  guardian: {
    decision: 'given',
    name: 'Hana Cho',
    phone: '010-5550-0999',
    relationship: 'Mother',
    basis: 'parental_consent',
    guardianBib: null,
    at: earlier,
  },
});
const noted = person => ({
  ...person,
  version: 2,
  accountedFor: { note: 'Safe at home', by: 'director@example.org', at: iso(END) },
});

const openAt = (now, participants, alerts) =>
  openSection('Roll call', { now, participants, alerts });
const heading = name => screen.findByRole('heading', { name });
const rowOf = ({ bib, name }) =>
  screen.getByRole('button', { name: new RegExp(`^${bib} · ${name}`) });

describe('the start board', () => {
  it('says who will not be covered, and why', async () => {
    const declined = sampleEntrant({ signedInAt: earlier, declinedAt: earlier });
    await openAt(BEFORE_THE_GUN, [declined, yuna]);

    expect(await heading('2 will not be covered')).toBeVisible();
    expect(rowOf(declined)).toHaveTextContent(/Declined tracking/);
    expect(rowOf(yuna)).toHaveTextContent(/Phone never reported/);
  });

  it("names what a phone's readiness check found", async () => {
    await openAt(SAMPLE_START - HOUR_MS, [{ ...yuna, phoneProblems: ['notifications'] }]);

    expect(await heading('1 phone needs attention')).toBeVisible();
    expect(rowOf(yuna)).toHaveTextContent(/Notifications off/);
  });

  it('does not count a phone without location as covered', async () => {
    await openAt(SAMPLE_START - HOUR_MS, [{ ...yuna, phoneProblems: ['location'] }]);

    expect(await heading('1 will not be covered')).toBeVisible();
  });

  it('counts one group at a time', async () => {
    await openAt(BEFORE_THE_GUN, [consented(), yuna]);

    await press('Group: All groups');
    await press('Juniors', 'radio');

    expect(screen.getByRole('radio', { name: 'Silent: 1' })).toBeVisible();
  });

  it('calls the guardian of a minor who has no number', async () => {
    const { phone } = await openAt(BEFORE_THE_GUN, [{ ...yuna, phone: '' }]);

    await press('Call Hana Cho');

    expect(phone.log.called).toEqual(['010-5550-0999']);
  });

  it('can still be opened after the gun', async () => {
    await openAt(SAMPLE_START + HOUR_MS, [yuna]);

    await press('Start board', 'radio');

    expect(await heading('1 is not covered')).toBeVisible();
  });
});

describe('extending', () => {
  it('counts from now once the end has passed', async () => {
    await openAt(END + HOUR_MS, [ana]);

    await press('Extend the event');

    expect(screen.getByRole('button', { name: 'Track until 16:30' })).toBeVisible();
  });

  it('is not offered the next day', async () => {
    await openAt(END + 20 * HOUR_MS, [ana]);

    await heading('1 unaccounted for');
    expect(screen.queryByRole('button', { name: 'Extend the event' })).toBeNull();
  });
});

describe('after the end', () => {
  it('lists the last position of someone unaccounted for, with its age', async () => {
    await openAt(END, [ana]);

    expect(rowOf(ana)).toHaveTextContent(/km 58\.4 · Last fix 3 min ago/);
  });

  it('gathers people across searches under one note', async () => {
    const { backend } = await openAt(END, [ana, yuna, consented()]);
    backend.answer('accountFor', () => [ana, yuna].map(noted));

    for (const bib of ['7', '8']) {
      fireEvent.changeText(screen.getByLabelText('Bib or name'), bib);
      await press('Select the 1 unaccounted for', 'checkbox');
    }
    await press('Account for 2');
    await press('Picked up by the sweep');
    await press('Mark as accounted for');

    expect(backend.bodiesOf('accountFor')).toEqual([
      { participantIds: [ana.id, yuna.id], note: 'Picked up by the sweep' },
    ]);
  });

  it('sends every one of a large selection', async () => {
    const field = Array.from({ length: 450 }, () => consented());
    const { backend } = await openAt(END, field);
    backend.answer('accountFor', () => []);

    await press('Select the 450 unaccounted for', 'checkbox');
    await press('Account for 450');
    await press('Seen at the finish');
    await press('Mark as accounted for');

    const sent = backend.bodiesOf('accountFor').flatMap(body => body.participantIds);
    expect(sent).toEqual(field.map(({ id }) => id));
  });

  it('clears nobody without a note', async () => {
    const { backend } = await openAt(END, [ana]);

    await press(/^7 · Ana Ruiz/);
    await press('Note what became of them');
    await press('Mark as accounted for');

    expect(await screen.findByText('Fill this in')).toBeVisible();
    expect(backend.bodiesOf('accountFor')).toEqual([]);
  });

  it('puts someone back on the list', async () => {
    const { backend } = await openAt(END, [noted(ana)]);
    backend.answer('accountFor', ({ note }) => [{ ...ana, version: 3, accountedFor: note }]);

    await press(/^7 · Ana Ruiz/);
    await press('Put back on the list');
    await press('Put back');

    expect(await heading('1 unaccounted for')).toBeVisible();
  });

  it.each([
    ['an alert is unclosed', ana, [sampleAlert(END, { participantId: ana.id, isSounding: false })]],
    ['a stop check waits', { ...ana, state: 'stopped' }, []],
  ])('does not close while %s', async (_what, person, alerts) => {
    await openAt(END, [noted(person)], alerts);

    expect(await heading('The roll call cannot close yet')).toBeVisible();
  });

  it('says whom a closed roll call leaves out', async () => {
    await openAt(END, [noted(ana), sampleEntrant()]);

    expect(await heading('Everyone is accounted for')).toBeVisible();
    expect(screen.getByText(/leaves out 1 who never consented/)).toBeVisible();
  });
});
