import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { openSection, press } from '../../../test/organizer.js';
import { refusal } from '../../../test/rides.js';

const rescue = {
  id: randomUUID(),
  number: 1,
  kind: 'help',
  isClosed: true,
  day: '4 May',
  time: '09:38',
  bib: '7',
  name: 'Ana Ruiz',
  group: 'Elite',
  isMinor: false,
  what: 'Help request',
  place: 'km 58.4',
  responder: 'Moto 1',
  toDispatch: { seconds: 40, words: '40 s' },
  toArrival: { seconds: 245, words: '4 min 5 s' },
  outcome: 'Treated',
  note: 'Grazed knee',
};

async function openReport(alerts) {
  const standIns = await openSection('Roster');
  standIns.backend.answer('getReport', () => ({ basis: '', figures: [], tallies: [], alerts }));
  await press('Report');
  return standIns;
}

it('shows each alert with its waits and outcome', async () => {
  await openReport([rescue]);

  for (const words of ['7 · Ana Ruiz', '40 s', '4 min 5 s', 'Treated']) {
    expect(await screen.findByText(words)).toBeVisible();
  }
});

it('says when there has been no alert', async () => {
  await openReport([]);

  expect(await screen.findByText('No alerts so far')).toBeVisible();
});

it("prints the server's page under the event's name", async () => {
  const { backend, phone } = await openReport([rescue]);
  backend.answer('getReportPage', () => '<h1>Report</h1>');

  await press('Print');

  expect(phone.log.printed).toEqual([
    { name: 'Larch Valley Gran Fondo safety report', html: '<h1>Report</h1>' },
  ]);
});

it('offers another try when the CSV file does not come', async () => {
  const { backend, phone } = await openReport([rescue]);
  backend.answer('getReportCsv', refusal(429, 'BUSY', { message: 'Too busy.' }));
  await press('Download CSV');
  await screen.findByText('Too busy.');
  backend.answer('getReportCsv', () => 'Opened');

  await press('Try again');

  expect(phone.log.saved).toMatchObject([{ mimeType: 'text/csv', text: '\uFEFFOpened' }]);
});
