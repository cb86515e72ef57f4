import { SECOND_MS } from '@lanterne/shared/constants';
import { act } from '@testing-library/react-native';
import { iso, SAMPLE_START, sampleAlert, sampleRecords } from '../../dev/standIns/records.js';
import { openSection, sampleEntrant } from './organizer.js';

export const sampleRider = changes =>
  sampleEntrant({
    state: 'tracking',
    lat: 37.5,
    lon: 127.6,
    signedInAt: iso(SAMPLE_START),
    lastFixAt: iso(SAMPLE_START),
    ...changes,
  });

export const MOTO = {
  ...sampleRecords().responder,
  type: 'responder',
  available: true,
  distanceM: 1200,
};

/**
 * Opens a section with the sample alert's calls answered. `tellAlert(changes)` opens that alert or
 * changes it, and `detail` adds to what Alert Detail is told of it.
 */
export async function openWatching(section, { detail, ...options } = {}) {
  const standIns = await openSection(section, options);
  const { backend } = standIns;
  let alert = sampleAlert(SAMPLE_START);

  function change(changes) {
    alert = { ...alert, ...changes, version: alert.version + 1 };
    backend.answer('listAlerts', () => [alert]);
    return alert;
  }

  backend.answer('getAlert', () => ({
    ...alert,
    nearest: [MOTO],
    others: [],
    timeline: [],
    leadingGuardian: null,
    ...detail,
  }));
  backend.answer('markAlertsSeen', () => [change({ isSounding: false, seenAt: alert.soundedAt })]);
  backend.answer('getTrail', () => ({
    polyline: '_p~iF~ps|U_ulLnnqC',
    placeName: 'Post 2',
    placeDistanceM: 640,
  }));

  async function tell(type, data) {
    // An alert that came right after another would wait for the feed's next batch.
    await act(() => jest.advanceTimersByTimeAsync(SECOND_MS));
    await act(async () => backend.tell(type, data));
  }

  return {
    ...standIns,
    change,
    tell,
    tellAlert: changes => tell('alert.updated', change(changes)),
  };
}
