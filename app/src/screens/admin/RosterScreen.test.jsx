import { screen } from '@testing-library/react-native';
import { iso, SAMPLE_START } from '../../../../dev/standIns/records.js';
import { openSection, press, sampleEntrant } from '../../../test/organizer.js';
import { refusal } from '../../../test/rides.js';
import { type } from '../../../test/touches.js';

const now = iso(SAMPLE_START);
const ana = sampleEntrant({
  bib: '7',
  name: 'Ana Ruíz',
  state: 'tracking',
  signedInAt: now,
  consentAt: now,
  lastFixAt: now,
});
const yuna = sampleEntrant({ bib: '8', name: 'Yuna Cho', group: 'Juniors', isMinor: true });
const file = { name: 'entries.csv', size: 10, read: async () => new ArrayBuffer(10) };

const openRoster = options =>
  openSection('Roster', { participants: [ana, yuna], fileToPick: file, ...options });
const listed = () => screen.queryAllByText(/^\d+ · /).map(title => title.props.children);

describe('the list', () => {
  it('welcomes an organizer who has no roster yet', async () => {
    await openRoster({ participants: [] });

    expect(await screen.findByText('Who is taking part?')).toBeVisible();
  });

  it('finds a name without its accent', async () => {
    await openRoster();

    await type('Bib or name', 'ruiz');

    expect(listed()).toEqual(['7 · Ana Ruíz']);
  });

  it('counts and shows the minors lacking consent', async () => {
    await openRoster();

    await press('Minors lacking consent: 1', 'radio');

    expect(listed()).toEqual(['8 · Yuna Cho']);
  });

  it('offers the consent records when no minor lacks consent', async () => {
    await openRoster({ participants: [ana] });

    await press('Minors lacking consent: 0', 'radio');

    expect(screen.getByRole('button', { name: 'Export consent records' })).toBeVisible();
  });
});

describe('an import', () => {
  it('shows a faulty row ahead of hundreds who were already there', async () => {
    const { backend } = await openRoster();
    const present = Array.from({ length: 300 }, (_, index) => ({
      row: index + 2,
      bib: String(index),
      reason: 'Already on the roster',
    }));
    backend.answer('importRoster', () => ({
      added: 0,
      skipped: [...present, { row: 302, bib: '900', reason: 'The name is missing' }],
    }));

    await press('Import CSV');

    expect(await screen.findByText('The name is missing')).toBeVisible();
    expect(screen.getAllByText(/^Line/)[0]).toHaveTextContent('Line 302 · Bib 900');
  });

  it('says why a file was refused', async () => {
    const { backend } = await openRoster();
    backend.answer(
      'importRoster',
      refusal(409, 'ROSTER_FULL', { message: 'This would make 2,001.' }),
    );

    await press('Import CSV');

    expect(await screen.findByText('This would make 2,001.')).toBeVisible();
  });

  it('goes no further when the question of age is cancelled', async () => {
    const { backend } = await openRoster();
    backend.answer('importRoster', refusal(422, 'MINORS_UNKNOWN', { message: 'Who is a minor?' }));

    await press('Import CSV');
    await press('Cancel');

    expect(screen.queryByText('Is everyone an adult?')).toBeNull();
    expect(backend.bodiesOf('importRoster')).toHaveLength(1);
  });
});

describe('adding someone', () => {
  async function startAdding() {
    const standIns = await openRoster();
    await press('Add participant');
    await type('Bib', '7');
    await type('Name', 'Eli Stone');
    return standIns;
  }

  it('does not take them for an adult unasked', async () => {
    const { backend } = await startAdding();

    await press('Add to the roster');

    expect(await screen.findByText('Say whether they are a minor')).toBeVisible();
    expect(backend.bodiesOf('addParticipant')).toEqual([]);
  });

  it('keeps what was typed when the bib is taken', async () => {
    const { backend } = await startAdding();
    backend.answer(
      'addParticipant',
      refusal(409, 'BIB_TAKEN', { message: 'Taken', fields: { bib: 'Taken' } }),
    );

    await press('Adult', 'radio');
    await press('Add to the roster');

    expect(await screen.findByText('Taken')).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Eli Stone');
  });
});

describe("a participant's sheet", () => {
  async function openAna(task) {
    const standIns = await openRoster();
    await press(/Ana Ruíz/);
    await press(task);
    return standIns;
  }

  it('saves only what was changed', async () => {
    const { backend } = await openAna('Edit details');
    backend.answer('updateParticipant', changes => ({ ...ana, ...changes, version: 2 }));

    await type('Group', 'Elite');
    await press('Save');

    expect(backend.bodiesOf('updateParticipant')).toEqual([{ group: 'Elite' }]);
  });

  it('warns that making a tracked adult a minor stops their tracking', async () => {
    await openAna('Edit details');

    await press('Under 18', 'radio');

    expect(screen.getByText(/Their tracking stops at once/)).toBeVisible();
  });

  it('releases the bib from its phone', async () => {
    const { backend } = await openAna('Release bib');
    backend.answer('releaseBib', () => ({
      ...ana,
      version: 2,
      state: 'registered',
      signedInAt: null,
      untracked: 'phone_released',
    }));

    await press('Release and sign out');

    expect(await screen.findByText('Not tracked')).toBeVisible();
  });

  it('takes them off the roster', async () => {
    const { backend } = await openAna('Remove from the roster');
    backend.answer(
      'removeParticipant',
      () => void backend.answer('listParticipants', () => [yuna]),
    );

    await press('Remove');

    expect(await screen.findByRole('radio', { name: 'Everyone: 1' })).toBeVisible();
  });
});
