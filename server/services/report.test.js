import { MINUTE_MS, SECOND_MS } from '@lanterne/shared/constants';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { createTestEvent } from '../../dev/testEvent.js';
import { alertScene, riderScene } from '../test/scenes.js';
import { useTestServer } from '../test/testServer.js';

const server = useTestServer();

const onlyAlertOf = async event => (await event.call('getReport')).alerts[0];
const csvRowsOf = async event =>
  Papa.parse(await event.call('getReportCsv'), { header: true, skipEmptyLines: true }).data;
const byLabel = figures => Object.fromEntries(figures.map(({ label, value }) => [label, value]));

/** Takes each `[seconds later, route, fields]` in turn on the alert. */
async function play(id, steps) {
  for (const [seconds, route, fields] of steps) {
    await server.pass(seconds * SECOND_MS);
    await server.admin.call(route, { id, ...fields });
  }
}

async function eventWithHelpFrom(person, eventFields) {
  const event = await createTestEvent(server, eventFields);
  await (await event.addRider(person)).call('requestHelp');
  return event;
}

describe('an alert in the report', () => {
  it('has its outcome and its waits from the opening', async () => {
    const { event, responder, id } = await alertScene(server);
    await play(id, [
      [40, 'dispatchAlert', { responderId: responder.id }],
      [205, 'markArrived'],
      [600, 'resolveAlert', { outcome: 'treated', note: 'Grazed knee' }],
    ]);

    expect(await onlyAlertOf(event)).toMatchObject({
      bib: '101',
      what: 'Help request',
      place: 'km 1.0',
      responder: 'Moto 1',
      toDispatch: { seconds: 40, words: '40 s' },
      toArrival: { seconds: 245, words: '4 min 5 s' },
      outcome: 'Treated',
      note: 'Grazed knee',
    });
  });

  it('keeps the first dispatch after a decline and a second one', async () => {
    const { event, responder, id } = await alertScene(server);
    const second = await event.addResponder({ name: 'Moto 2' });
    await play(id, [
      [10, 'dispatchAlert', { responderId: responder.id }],
      [20, 'declineAlert'],
      [30, 'dispatchAlert', { responderId: second.id }],
    ]);

    expect(await onlyAlertOf(event)).toMatchObject({
      responder: 'Moto 1, Moto 2',
      toDispatch: { seconds: 10 },
    });
  });

  it('does not count an arrival that found nobody', async () => {
    const { event, responder, id } = await alertScene(server);
    await play(id, [
      [10, 'dispatchAlert', { responderId: responder.id }],
      [100, 'markArrived'],
      [100, 'markNotFound'],
      [10, 'dispatchAlert', { responderId: responder.id }],
      [80, 'markArrived'],
    ]);

    expect((await onlyAlertOf(event)).toArrival.seconds).toBe(300);
  });

  it('has no waits while nobody has been sent', async () => {
    expect(await onlyAlertOf(await eventWithHelpFrom())).toMatchObject({
      outcome: 'Still open',
      toDispatch: null,
      toArrival: null,
    });
  });

  it('tells when it began as something less serious', async () => {
    const { event, rider } = await riderScene(server);
    await event.call('raiseAlert', { id: rider.id, kind: 'stopped' });
    await server.pass(90 * SECOND_MS);
    await rider.call('requestHelp');

    expect(await onlyAlertOf(event)).toMatchObject({
      what: 'Help request',
      note: 'Opened as "Stopped", raised after 1 min 30 s',
    });
  });

  it('says so when a lost signal came back by itself', async () => {
    const { event, rider } = await riderScene(server);
    await rider.rideTo(1000);
    await server.pass(10 * MINUTE_MS);
    await rider.rideTo(2000);

    expect(await onlyAlertOf(event)).toMatchObject({
      what: 'Signal lost',
      outcome: 'False alarm',
      note: 'Signal returned',
    });
  });
});

describe('the summary', () => {
  it('takes its waits from the alerts that have one', async () => {
    const event = await eventWithHelpFrom();
    const { id: responderId } = await event.addResponder();
    for (const seconds of [10, 20, 90]) {
      const { id } = await (await event.addRider()).call('requestHelp');
      await play(id, [
        [seconds, 'dispatchAlert', { responderId }],
        [seconds, 'markArrived'],
        [0, 'resolveAlert', { outcome: 'ok' }],
      ]);
    }

    const { figures, tallies } = await event.call('getReport');
    expect(byLabel([...figures, ...tallies])).toEqual({
      Alerts: '4',
      'Not closed': '1',
      'Median to dispatch': '20 s',
      'Median to arrival': '40 s',
      'Longest to arrival': '3 min 0 s',
      Kinds: 'Help request 4',
      Outcomes: 'OK 3 · Still open 1',
    });
  });

  it("holds no other event's alerts", async () => {
    await eventWithHelpFrom();
    const quiet = await createTestEvent(server);

    expect((await quiet.call('getReport')).alerts).toEqual([]);
  });
});

describe('the CSV file', () => {
  it("gives times on the event's clock", async () => {
    const event = await eventWithHelpFrom({}, { timeZone: 'Asia/Kathmandu' });
    const inKathmandu = new Date(server.now() + 345 * MINUTE_MS).toISOString();

    const [row] = await csvRowsOf(event);
    expect(row.Opened).toBe(`${inKathmandu.slice(0, 10)} ${inKathmandu.slice(11, 19)}`);
  });

  it('keeps a name from running as a formula', async () => {
    const [row] = await csvRowsOf(await eventWithHelpFrom({ name: '=SUM(A1), "Min"' }));

    expect(row.Name).toBe(`'=SUM(A1), "Min"`);
  });
});

describe('the printed page', () => {
  it('shows names as text', async () => {
    const event = await eventWithHelpFrom({ name: '<i>Min</i>' }, { name: '<i>Ten</i>' });

    const page = await event.call('getReportPage');
    expect(page).toContain('&lt;i&gt;Min');
    expect(page).not.toContain('<i>');
  });

  it('says when there was no alert', async () => {
    const event = await createTestEvent(server);

    expect(await event.call('getReportPage')).toContain('No alert was raised.');
  });
});
