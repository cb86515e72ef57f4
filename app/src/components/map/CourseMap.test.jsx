import { distanceM } from '@lanterne/shared/geo';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { ListMap } from '../../../../dev/standIns/ListMap.jsx';
import { at, straightCourse, dotAt, layoutOf, pair, PHONE } from './test/sampleMap.js';
import { showMap } from './test/showMap.jsx';

const show = props => showMap(ListMap, { layout: layoutOf(), ...props });
const map = () => screen.getByLabelText('Course map');
const camera = () => map().props.camera;
const metresFromCentre = position => Math.round(distanceM(camera(), position));
const press = label => fireEvent.press(screen.getByLabelText(label));
const tap = position => fireEvent(map(), 'tap', position);
const panTo = position => fireEvent(map(), 'cameraChange', { ...position, zoom: 15 });
const drop = (label, position) =>
  act(async () => fireEvent(screen.getByLabelText(label), 'drop', position));
const help = { id: 'alert', kind: 'help', bib: '87', ...at(4000) };

describe('where the map looks', () => {
  test('it fits a layout that arrives late', () => {
    const change = show({ layout: undefined });

    change({ layout: layoutOf({ dangerZones: [] }) });

    expect(metresFromCentre(at(5000))).toBe(0);
  });

  test('with no course or places, it fits the people', () => {
    show({ layout: layoutOf({ course: null, checkpoints: [], dangerZones: [] }), alerts: [help] });

    expect(metresFromCentre(help)).toBe(0);
  });

  test('live data and a refetched layout never move it', () => {
    const change = show({ fitTo: [at(0)] });
    const before = camera();

    change({ layout: layoutOf(), fitTo: [at(900)], alerts: [help], dots: [dotAt(1, at(90_000))] });

    expect(camera()).toBe(before);
  });

  test('a new fitKey moves it, also after the user has panned', () => {
    const change = show();
    panTo(at(0));

    change({ fitTo: [help], fitKey: help.id });

    expect(metresFromCentre(help)).toBe(0);
  });

  test('a resize keeps the course in sight', () => {
    show();
    const before = camera();

    fireEvent(map(), 'resize', { width: 250, height: 700 });

    expect(camera().zoom).toBeLessThan(before.zoom);
  });

  test('a resize leaves it where the user put it', () => {
    show();
    const before = camera();
    panTo(at(0));

    fireEvent(map(), 'resize', { width: 250, height: 700 });

    expect(camera()).toBe(before);
  });

  test('being hidden and shown again changes nothing', () => {
    show();
    const before = camera();

    fireEvent(map(), 'resize', { width: 0, height: 0 });
    fireEvent(map(), 'resize', PHONE);

    expect(camera()).toBe(before);
  });

  test('zooming starts from where the user panned to', () => {
    show();
    panTo(at(800));

    press('Zoom in');

    expect([metresFromCentre(at(800)), camera().zoom]).toEqual([0, 16]);
  });

  test('a map with whole zooms is fitted at the next one out', () => {
    const TiledMap = props => <ListMap {...props} />;
    TiledMap.hasWholeZooms = true;

    showMap(TiledMap, { layout: layoutOf() });

    expect(camera().zoom).toBe(11);
  });

  test('the fit button brings in an alert far from the course', () => {
    show({ alerts: [{ ...help, ...at(30_000) }] });

    press('Fit map');

    expect(metresFromCentre(at(15_000))).toBe(0);
  });
});

describe('taps', () => {
  test('a tap beside two dots picks the nearer', () => {
    const onDotPress = jest.fn();
    show({ dots: [dotAt(1, at(1000)), dotAt(2, at(1200))], onDotPress });

    tap(at(1150, 300));

    expect(onDotPress.mock.calls).toEqual([['rider-2']]);
  });

  test('a tap more than a finger from everything is a tap on the map', () => {
    const onPress = jest.fn();
    show({ dots: [dotAt(1, at(1000))], onDotPress: jest.fn(), onPress });

    tap(at(1000, 2000));

    expect(onPress.mock.calls).toEqual([[at(1000, 2000)]]);
  });

  test.each([
    ['onAlertPress', 'Help request, bib 87', 'alert'],
    ['onPlacePress', 'Mill Bridge', { kind: 'checkpoint', id: 'aid' }],
    ['onZonePress', 'Quarry', 'zone'],
  ])('%s hears of a press on %s', (callback, label, expected) => {
    const listener = jest.fn();
    show({ alerts: [help], [callback]: listener });

    press(label);

    expect(listener.mock.calls).toEqual([[expected]]);
  });

  test('a responder is named with their role, and as busy', () => {
    show({ responders: [{ id: 'medic', name: 'Joon', role: 'medic', isBusy: true, ...at(500) }] });

    expect(screen.getByLabelText('Joon, Medic · busy')).toBeOnTheScreen();
  });

  test('a tap anywhere inside a zone picks it', () => {
    const onZonePress = jest.fn();
    show({ onZonePress });

    tap(at(7000, 1400));

    expect(onZonePress).toHaveBeenCalledWith('zone');
  });

  test('a zone that the screen does not listen for lets the tap through', () => {
    const onPress = jest.fn();
    show({ onPress });

    tap(at(7000));

    expect(onPress).toHaveBeenCalledWith(at(7000));
  });

  test('another piece of the file can be picked between its points', () => {
    const onPiecePress = jest.fn();
    const pieces = [{ index: 0, isChosen: false, points: [at(0, 3000), at(9000, 3000)].map(pair) }];
    show({ layout: layoutOf({ course: { ...straightCourse(10_000), pieces } }), onPiecePress });

    tap(at(4500, 3200));

    expect(onPiecePress).toHaveBeenCalledWith(0);
  });

  test('the centre button acts on the middle of the uncovered part', () => {
    const onPress = jest.fn();
    show({ fitTo: [at(800)], padding: { bottom: 300 }, centreLabel: 'Add here', onPress });

    press('Add here');

    expect(distanceM(onPress.mock.calls[0][0], at(800))).toBeCloseTo(0);
  });
});

describe('drags', () => {
  test('a dropped place is reported with its new position', async () => {
    const onPlaceMove = jest.fn();
    show({ onPlaceMove });

    await drop('Mill Bridge', at(3500));

    expect(onPlaceMove).toHaveBeenCalledWith({ kind: 'checkpoint', id: 'aid' }, at(3500));
  });

  const circle = { ...at(0), radiusM: 50 };
  test.each([
    ['New place', { point: at(0) }, { point: at(200) }],
    ['Corner 2', { polygon: [at(0), at(90)].map(pair) }, { polygon: [at(0), at(200)].map(pair) }],
    ['Centre of the zone', { circle }, { circle: { ...at(200), radiusM: 50 } }],
    ['Edge of the zone', { circle }, { circle: { ...at(0), radiusM: 200 } }],
  ])('dropping "%s" changes the draft', async (label, draft, expected) => {
    const onDraftChange = jest.fn();
    show({ draft, onDraftChange });

    await drop(label, at(200));

    expect(onDraftChange).toHaveBeenCalledWith(expected);
  });
});

test("an aid station's circle is 100 m from it", () => {
  show({ showsAidRadius: true });

  const [[lat, lon]] = screen.getByTestId('map-aid-radius-aid').props.points;
  expect(distanceM({ lat, lon }, at(3000))).toBeCloseTo(100);
});

test('no line is drawn to a position that is not known yet', () => {
  show({ link: [null, help], me: null });

  expect(screen.queryByTestId('map-link')).toBeNull();
});

test('a map without zoom buttons keeps its fit button', () => {
  show({ hasZoomButtons: false });

  expect(screen.getByRole('button')).toHaveAccessibleName('Fit map');
});
