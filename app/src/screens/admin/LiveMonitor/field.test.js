import { HOUR_MS, MINUTE_MS, PARTICIPANT_STATES } from '@lanterne/shared/constants';
import {
  iso,
  SAMPLE_START,
  sampleAlert,
  sampleWindow,
} from '../../../../../dev/standIns/records.js';
import { sampleEntrant } from '../../../../test/organizer.js';
import { alertRowsOf } from '../EventWatch/alertRows.js';
import { CONCERNS_LIST, countsOf, peopleIn, peopleOf } from './field.js';
import { dotsOf, pinsOf } from './map/mapContent.js';
import { describeConcerns } from './words.js';

const now = SAMPLE_START + HOUR_MS;
const ago = minutes => iso(now - minutes * MINUTE_MS);
const rider = changes =>
  sampleEntrant({
    state: 'tracking',
    lat: 45,
    lon: 6,
    lastFixAt: ago(0),
    lastContactAt: ago(0),
    ...changes,
  });
const sort = (participants, { alerts = [], event = sampleWindow() } = {}) =>
  peopleOf({ participants, alerts, event }, now);

describe('keep an eye on', () => {
  const listed = (...given) =>
    peopleIn(sort(...given), CONCERNS_LIST).map(person => describeConcerns(person, now));

  it.each([
    ['420 m off course', { offCourseM: 420 }],
    ['24 min at Sawmill aid', { aidStay: { name: 'Sawmill aid', since: ago(24) } }],
    ['Battery 9%', { battery: 0.09 }],
    ['Online, no GPS', { lastFixAt: ago(2) }],
    ['Silent for 14 min', { lastFixAt: ago(14), lastContactAt: ago(14) }],
  ])('lists "%s"', (words, changes) => {
    expect(listed([rider(changes)])).toEqual([words]);
  });

  it.each([
    ['200 m from the course', { offCourseM: 200 }],
    ['20 minutes at an aid station', { aidStay: { name: 'Sawmill aid', since: ago(20) } }],
    ['an unknown battery', { battery: null }],
    ['a short silence', { lastFixAt: ago(4), lastContactAt: ago(4) }],
    ['a finisher with a low battery', { state: 'finished', battery: 0.05 }],
  ])('leaves out %s', (_name, changes) => {
    expect(listed([rider(changes)])).toEqual([]);
  });

  it('leaves out someone on their way to the start', () => {
    expect(listed([rider({ offCourseM: 3000 })], { event: sampleWindow(now + MINUTE_MS) })).toEqual(
      [],
    );
  });

  it('puts the most worrying first', () => {
    expect(listed([rider({ battery: 0.09 }), rider({ offCourseM: 420 })])).toEqual([
      '420 m off course',
      'Battery 9%',
    ]);
  });
});

it('counts everyone on the roster once', () => {
  const field = [
    ...PARTICIPANT_STATES.map(state => rider({ state })),
    rider({ state: 'waiting', untracked: 'reopened' }),
    rider({ lastFixAt: ago(11) }),
  ];

  const total = countsOf(sort(field)).reduce((sum, { count }) => sum + count, 0);

  expect(total).toBe(field.length);
});

describe('dots', () => {
  it('look old once their fix is', () => {
    const people = sort([rider({ lastFixAt: ago(1) }), rider({ lastFixAt: ago(2) })]);

    expect(dotsOf(people, { matches: people, pins: [], now }).map(dot => dot.isOld)).toEqual([
      false,
      true,
    ]);
  });

  it('show someone who has stopped, whatever the filter', () => {
    const people = sort([rider({ bib: '1' }), rider({ bib: '2', state: 'stopped' })]);

    expect(dotsOf(people, { matches: [], pins: [], now }).map(dot => dot.bib)).toEqual(['2']);
  });

  it('show the last position of someone whose alert has none', () => {
    const child = rider({ state: 'alerting' });
    const alerts = [sampleAlert(now, { participantId: child.id, lat: null, lon: null })];

    expect(dotsOf(sort([child], { alerts }), { matches: [], pins: [], now })).toHaveLength(1);
  });
});

describe('a dead zone on the map', () => {
  const field = ['1', '2', '3'].map(bib => rider({ bib, state: 'alerting' }));
  const alerts = field.map(participant =>
    sampleAlert(now, {
      id: participant.bib,
      kind: 'signal_lost',
      participantId: participant.id,
      participant,
    }),
  );

  function drawn(selectedId) {
    const pins = pinsOf(alertRowsOf(alerts), selectedId);
    const dots = dotsOf(sort(field, { alerts }), { matches: [], pins, now });
    return { pins: pins.map(({ bib }) => bib), dots: dots.map(({ bib }) => bib) };
  }

  it('has one pin, and a dot for everyone else', () => {
    expect(drawn()).toEqual({ pins: ['1 +2'], dots: ['2', '3'] });
  });

  it('gives the pin to whoever is selected', () => {
    expect(drawn('3')).toEqual({ pins: ['3'], dots: ['1', '2'] });
  });
});
