// One participant's day as a few calls. Places are metres east and north of the start, and times
// are seconds from the gun.
import { circleToPolygon, fromMetres } from '../../geo/index.js';
import { advanceWatch, coveredM, createPlan, NEW_WATCH } from '../index.js';

const FIX_EVERY_S = 10;

export const at = (x, y = 0) => fromMetres({ lat: 45, lon: 6 }, { x, y });

const STRAIGHT = [
  [0, 0],
  [10_000, 0],
];
export const LOOP = [
  [0, 0],
  [1000, 0],
  [1000, 1000],
  [0, 1000],
  [0, 0],
];
export const OUT_AND_BACK = [
  [0, 0],
  [5000, 0],
  [0, 0],
];

export const aidAt = x => ({ checkpoints: [{ name: 'Aid', kind: 'aid', ...at(x) }] });
export const dangerAt = x => ({
  dangerZones: [{ polygon: circleToPolygon({ ...at(x), radiusM: 200 }) }],
});

export function startTimeline({
  course = STRAIGHT,
  fromS = 0,
  from = [0, 0],
  endS = 36_000,
  ...event
} = {}) {
  const points = course?.map(corner => Object.values(at(...corner)));
  const plan = createPlan({
    startAt: 0,
    endAt: endS * 1000,
    stopThresholdSec: 300,
    points,
    ...event,
  });
  let place = from;
  let buffer = null;

  const day = {
    plan,
    seconds: fromS,
    hasConsent: true,
    listeningSince: -Infinity,
    watch: NEW_WATCH,
    alert: null,
    dueAt: null,
    /** Each happening as [name, seconds]. An alarm is named by its cause. */
    log: [],
    names: () => day.log.map(([name]) => name),
    covered: () => coveredM(plan, day.watch.progress),

    tell(type, fields) {
      Object.assign(day, advanceWatch({ ...day, now: day.seconds * 1000 }, { type, ...fields }));
      day.log.push(...day.happenings.map(each => [each.cause ?? each.type, day.seconds]));
      return day;
    },

    /** Time passes with nothing heard. As on the server, only stored deadlines wake the rules. */
    wait(seconds) {
      const until = day.seconds + seconds;
      while (day.dueAt !== null && day.dueAt <= until * 1000) {
        day.seconds = Math.max(day.seconds, day.dueAt / 1000);
        day.tell('time');
      }
      day.seconds = until;
      return day;
    },

    fix(fields) {
      const fix = { t: day.seconds * 1000, ...at(...place), accuracyM: 5, speedMps: 0, ...fields };
      buffer?.push(fix);
      return buffer ? day : day.tell('fixes', { fixes: [fix] });
    },

    /** `fieldsOf(index)` changes what each fix says. */
    stand(seconds, fieldsOf = () => ({})) {
      for (let index = 0; index < seconds / FIX_EVERY_S; index += 1)
        day.wait(FIX_EVERY_S).fix(fieldsOf(index));
      return day;
    },

    rideTo(x, y = 0, { mps = 10, ...fields } = {}) {
      const [fromX, fromY] = place;
      const steps = Math.round(Math.hypot(x - fromX, y - fromY) / mps / FIX_EVERY_S);
      for (let step = 1; step <= steps; step += 1) {
        place = [fromX + ((x - fromX) * step) / steps, fromY + ((y - fromY) * step) / steps];
        day.wait(FIX_EVERY_S).fix({ speedMps: mps, ...fields });
      }
      return day;
    },

    rideAlong(corners) {
      corners.forEach(corner => day.rideTo(...corner));
      return day;
    },

    /** They are somewhere else, and the phone took no fix on the way. */
    reappearAt(...next) {
      place = next;
      return day.fix();
    },

    goOffline() {
      buffer = [];
      return day;
    },

    /** Uploads the buffer, or only its oldest `count` fixes. */
    upload(count = buffer.length) {
      const fixes = buffer.splice(0, count);
      if (buffer.length === 0) buffer = null;
      return day.tell('fixes', { fixes, hasMore: buffer !== null });
    },
  };
  return day;
}

/** Someone who rode 2 km in 200 s and has just come to a halt. */
export const haltAt2km = event => startTimeline(event).rideTo(2000);
