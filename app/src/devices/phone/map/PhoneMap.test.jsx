// These run the library's own JavaScript, with a stand-in for its native module only.
import { readFileSync } from 'node:fs';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';
import MapView, { Marker, Polygon, Polyline } from 'react-native-maps';
import {
  at,
  straightCourse,
  dotAt,
  fieldOf,
  layoutOf,
  PHONE,
} from '../../../components/map/test/sampleMap.js';
import { showMap } from '../../../components/map/test/showMap.jsx';
import { PhoneMap } from './PhoneMap.jsx';
import { toCoordinate } from './regions.js';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

const help = { id: 'alert', kind: 'help', bib: '87', ...at(4000) };
const mapView = () => screen.UNSAFE_getByType(MapView);
const markers = () => screen.UNSAFE_getAllByType(Marker);
const markerNamed = name => markers().find(({ props }) => props.accessibilityLabel?.match(name));
const layOut = () =>
  fireEvent(screen.UNSAFE_getByType(PhoneMap).children[0], 'layout', {
    nativeEvent: { layout: PHONE },
  });
const fromNative = (event, nativeEvent) =>
  fireEvent(screen.getByLabelText('Course map'), event, { nativeEvent });

function show(props) {
  const change = showMap(PhoneMap, { layout: layoutOf(), ...props });
  layOut();
  fromNative('mapReady');
  return change;
}

let animateToRegion;
let redraw;
beforeEach(() => {
  jest.useFakeTimers();
  animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion').mockImplementation();
  redraw = jest.spyOn(Marker.prototype, 'redraw').mockImplementation();
});
afterEach(() => {
  animateToRegion.mockRestore();
  redraw.mockRestore();
  Platform.OS = 'ios';
});

test.each([
  ['MapView', MapView],
  ['MapMarker', Marker],
  ['MapPolyline', Polyline],
  ['MapPolygon', Polygon],
])('every prop given to %s is one that the library declares', (file, Component) => {
  const source = readFileSync(require.resolve(`react-native-maps/src/${file}.tsx`), 'utf8');
  const declared = [
    ...source.match(/(?<=^ {2})\w+(?=\??:)/gm),
    'accessibilityLabel',
    'children',
    'style',
  ];
  show();

  const given = screen.UNSAFE_getAllByType(Component).flatMap(({ props }) => Object.keys(props));

  expect(given.filter(name => !declared.includes(name))).toEqual([]);
});

test('the map is not moved before it is ready', () => {
  showMap(PhoneMap, { layout: layoutOf() });
  layOut();
  expect(animateToRegion).not.toHaveBeenCalled();

  fromNative('mapReady');

  expect(animateToRegion.mock.lastCall[0].longitude).toBeCloseTo(at(5000).lon, 5);
});

describe('under a sheet', () => {
  const covered = { layout: undefined, alerts: [help], padding: { bottom: 300 } };

  test("the map maker's logo is moved clear of it", () => {
    show(covered);

    expect(mapView().props.mapPadding).toEqual({ top: 0, right: 0, bottom: 300, left: 0 });
  });

  test('the region is that of the uncovered part, as a padded map takes it', () => {
    show(covered);

    expect(animateToRegion.mock.lastCall[0].latitude).toBeCloseTo(help.lat, 5);
  });

  test('some room is always left, without which Android cannot move the map', () => {
    show({ ...covered, padding: { bottom: 2 * PHONE.height } });

    expect(mapView().props.mapPadding.bottom).toBeLessThan(PHONE.height);
  });
});

test('a full field makes few markers, with the alert above them all', () => {
  show({ dots: fieldOf(2000), alerts: [help] });

  const [top] = markers().sort((a, b) => b.props.zIndex - a.props.zIndex);
  expect(markers().length).toBeLessThan(200);
  expect(top.props.accessibilityLabel).toBe('Help request, bib 87');
});

test('a tap on a cluster zooms in on it', () => {
  show({ dots: fieldOf(2000) });
  const cluster = markerNamed(/participants/);
  const { longitude } = cluster.props.coordinate;

  fireEvent.press(cluster);

  expect(animateToRegion.mock.lastCall[0]).toMatchObject({
    longitude: expect.closeTo(longitude, 5),
    longitudeDelta: expect.closeTo(mapView().props.initialRegion.longitudeDelta / 4, 5),
  });
});

test('a tap on a dot picks that rider, even where another stands', () => {
  const onDotPress = jest.fn();
  show({ dots: [dotAt(1, at(900)), dotAt(2, at(900))], onDotPress });

  fireEvent.press(markerNamed('Bib 2'));

  expect(onDotPress.mock.calls).toEqual([['rider-2']]);
});

test.each([
  [350, 0],
  [900, 1],
])('a map tap %d ms after a marker tap counts %d times', (delayMs, count) => {
  const onPress = jest.fn();
  show({ alerts: [help], onAlertPress: jest.fn(), onPress });
  fireEvent.press(markerNamed('bib 87'));

  act(() => jest.advanceTimersByTime(delayMs));
  fromNative('press', { coordinate: toCoordinate(at(4000, 3000)) });

  expect(onPress).toHaveBeenCalledTimes(count);
});

test('both platforms pin a labelled marker by its symbol', () => {
  show({ layout: undefined, alerts: [help] });

  const { anchor, centerOffset } = markerNamed('bib 87').props;

  expect(anchor).toEqual({ x: 22 / 80, y: 0.5 });
  expect(centerOffset).toEqual({ x: 40 - 22, y: 0 });
});

test('a place whose move was not saved is drawn afresh where it was', async () => {
  show({ onPlaceMove: jest.fn() });
  const dragged = markerNamed('Mill Bridge').instance;

  await act(() =>
    dragged.props.onDragEnd({ nativeEvent: { coordinate: toCoordinate(at(0, 900)) } }),
  );

  expect(markerNamed('Mill Bridge').instance === dragged).toBe(false);
  expect(markerNamed('Mill Bridge').props.coordinate).toEqual(toCoordinate(at(3000)));
});

test('a course across the antimeridian is two lines that meet there', () => {
  const course = straightCourse(10_000, { origin: { lat: -17, lon: 179.95 } });
  show({ layout: layoutOf({ course, checkpoints: [], dangerZones: [] }) });

  const [west, east] = screen.UNSAFE_getAllByType(Polyline).map(({ props }) => props.coordinates);

  expect(west.at(-1)).toEqual({ latitude: -17, longitude: 180 });
  expect(east[0]).toEqual({ latitude: -17, longitude: -180 });
});

describe('on Android', () => {
  beforeEach(() => {
    Platform.OS = 'android';
  });

  test.each([
    ['only moves', at(950), 0],
    ['grows old', { isOld: true }, 1],
  ])('a dot that %s (%j) gets %d new pictures', (_what, details, count) => {
    const change = show({ dots: [dotAt(1, at(900))] });
    act(() => jest.runOnlyPendingTimers());
    redraw.mockClear();

    change({ dots: [dotAt(1, at(900), details)] });
    act(() => jest.runOnlyPendingTimers());

    expect(redraw).toHaveBeenCalledTimes(count);
  });

  test("a zone's dashes are square and in the screen's pixels", () => {
    show({ layout: layoutOf({ course: null }) });

    expect(screen.UNSAFE_getByType(Polyline).props).toMatchObject({
      lineCap: 'butt',
      lineDashPattern: [6 * PixelRatio.get(), 6 * PixelRatio.get()],
    });
  });
});
