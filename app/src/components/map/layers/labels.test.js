import { fromPixel } from '../camera.js';
import { at, viewAt } from '../test/sampleMap.js';
import { arrangeLabels, frameOf } from './labels.js';
import { levelOf } from './symbols.js';

const view = viewAt(at(0), 14);
const marker = (symbol, label, x, y, kind) => ({
  ...fromPixel(view, { x, y }),
  look: { symbol, label, kind },
});
const arrange = (markers, course) =>
  arrangeLabels(markers, { marks: [], trace: [], ...course }, view);
const sideOf = (label, arranged) => arranged.find(({ look }) => look.label === label).look.side;
const crowd = [-40, 0, 40].flatMap(x =>
  [-35, 0, 35].map(y => marker('responder', 'Moto', 200 + x, 300 + y)),
);

test('neighbours put their labels on their free sides', () => {
  const arranged = arrange([marker('aid', 'West', 180, 300), marker('aid', 'East', 210, 300)]);

  expect([sideOf('West', arranged), sideOf('East', arranged)]).toEqual(['left', 'right']);
});

test('a label turns away from the edge of the map', () => {
  expect(sideOf('Mill Bridge', arrange([marker('aid', 'Mill Bridge', 370, 300)]))).toBe('left');
});

test('a label keeps off the course', () => {
  const trace = Array.from({ length: 39 }, (_, index) => ({ x: 10 * index, y: 300 }));

  expect(sideOf('Aid', arrange([marker('aid', 'Aid', 200, 300)], { trace }))).toBe('above');
});

test("a label keeps out from under the map's buttons", () => {
  const controls = [{ x: 250, y: 300, width: 60, height: 60 }];

  expect(sideOf('Aid', arrange([marker('aid', 'Aid', 200, 300)], { controls }))).toBe('left');
});

test('from afar a responder is drawn smaller, and an alert is not', () => {
  const shrinks = symbol => frameOf({ symbol, isDistant: true }).width < frameOf({ symbol }).width;

  expect(['responder', 'alert', 'stopped'].filter(shrinks)).toEqual(['responder']);
});

test('a place in a crowd stays, without its label', () => {
  expect(sideOf('Aid', arrange([...crowd, marker('aid', 'Aid', 200, 300)]))).toBeUndefined();
});

test('an alert in a crowd keeps its bib', () => {
  expect(sideOf('87', arrange([...crowd, marker('alert', '87', 200, 300, 'help')]))).toBe('right');
});

test('a kilometre mark gives way to a place', () => {
  const marks = [marker('kilometre', '5 km', 205, 300), marker('kilometre', '6 km', 205, 500)];

  const arranged = arrange([marker('aid', 'Aid', 200, 300)], { marks });

  expect(arranged.map(({ look }) => look.label)).toEqual(['Aid', '6 km']);
});

test('with its label on the left, a marker is still pinned by its symbol', () => {
  const { width, x, y } = frameOf({ symbol: 'aid', label: 'Mill Bridge', side: 'left' });

  expect([width - x, y]).toEqual([14, 14]);
});

test.each([
  [{ symbol: 'stopped' }, { symbol: 'responder' }],
  [
    { symbol: 'alert', kind: 'signal_lost' },
    { symbol: 'stopped', isSelected: true },
  ],
  [
    { symbol: 'alert', kind: 'help' },
    { symbol: 'alert', kind: 'signal_lost', isSelected: true },
  ],
])('%j is drawn over %j', (upper, lower) => {
  expect(levelOf(upper)).toBeGreaterThan(levelOf(lower));
});
