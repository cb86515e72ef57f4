import { FIX_EVERY_MS, MINUTE_MS, TRAIL_MS } from '@lanterne/shared/constants';
import { fromMetres } from '@lanterne/shared/geo';
import { createApiCaller } from '../apiCaller.js';
import { iso } from '../standIns/records.js';
import { chance } from './people.js';

const OLD_FIX_EVERY_MS = 2 * MINUTE_MS;
const GPS_NOISE_M = 6;
const NO_GPS_MS = 8 * MINUTE_MS;
const DETOUR_MS = 30 * MINUTE_MS;
const DETOUR_M = 900;

/** How far a detour has led from the course after `ms`. It comes back in the end. */
const detourM = ms =>
  ms > 0 && ms < DETOUR_MS ? DETOUR_M * Math.sin((Math.PI * ms) / DETOUR_MS) : 0;

/**
 * A participant's phone that uses the real API. `story` says how their day goes: `speedMps`, and
 * any of `stopsAt`, `silentFrom`, `noGpsFrom`, `straysFrom`, `helpAt` and `battery`. Someone who
 * has stopped rides on once their alert is closed.
 */
export async function createSimulatedRider(server, event, { bib, name, isMinor }, story) {
  const login = { eventCode: event.code, bib, name, deviceId: `simulated ${bib}` };
  const { token, participant } = await createApiCaller(server.url).call('signInParticipant', login);
  const phone = createApiCaller(server.url, token);
  await phone.call('giveConsent', { id: participant.id, guardianConfirmed: isMinor });

  let { helpAt } = story;
  let hadAlert = false;
  let ridesOnAt = Infinity;
  let nextFixAt = event.startAt;
  let seq = 0;
  let isOver = false;

  function fixAt(t) {
    const isStopped = t >= story.stopsAt && t < ridesOnAt;
    const stoodMs = t >= story.stopsAt ? Math.min(t, ridesOnAt) - story.stopsAt : 0;
    const alongM = (story.speedMps * (t - stoodMs - event.startAt)) / 1000;
    const strayedM = detourM(t - story.straysFrom);
    const noise = salt => strayedM + GPS_NOISE_M * (chance(seq, salt + Number(bib)) - 0.5);
    return {
      seq: (seq += 1),
      t: iso(t),
      ...fromMetres(event.course.at(alongM), { x: noise(0), y: noise(0.5) }),
      accuracyM: 6,
      speedMps: isStopped ? 0 : story.speedMps,
      battery: story.battery ?? Math.round(45 + 50 * chance(Number(bib), 2)) / 100,
    };
  }

  function fixesUntil(now) {
    const fixes = [];
    while (nextFixAt <= Math.min(now, story.silentFrom ?? now)) {
      const lacksGps = nextFixAt > story.noGpsFrom && nextFixAt < story.noGpsFrom + NO_GPS_MS;
      if (!lacksGps) fixes.push(fixAt(nextFixAt));
      nextFixAt += now - nextFixAt > TRAIL_MS ? OLD_FIX_EVERY_MS : FIX_EVERY_MS;
    }
    return fixes;
  }

  /** Sends everything that has happened since the last report. */
  return async function report() {
    const now = server.now();
    const fixes = isOver ? [] : fixesUntil(now);
    if (isOver || (story.silentFrom && fixes.length === 0)) return;
    const { status, body } = await phone.send('uploadFixes', { fixes });
    isOver = status >= 400 && status < 500;
    if (hadAlert && body.state === 'tracking') ridesOnAt = Math.min(ridesOnAt, now);
    hadAlert ||= body.state === 'alerting';
    if (now >= helpAt) {
      helpAt = undefined;
      await phone.send('requestHelp');
    }
  };
}
