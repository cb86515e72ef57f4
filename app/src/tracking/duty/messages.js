// What a responder's phone says. A locked screen shows it too, so it gives bibs and never names.
import { MINUTE_MS, SECOND_MS } from '@lanterne/shared/constants';
import { t } from '../../i18n/index.js';
import { splitDistance } from './way.js';

export const CALL_EVERY_MS = 15 * SECOND_MS;
const LOST_AFTER_MS = 2 * MINUTE_MS;

const SILENCE = { key: 'silence' };

const message = (name, key, values) => ({
  key,
  title: t(`inbox.voice.${name}.title`, values),
  text: t(`inbox.voice.${name}.text`, values),
});
const urgent = (...args) => ({ ...message(...args), isUrgent: true });

const wordsFor = ({ kind, participant }) => ({
  bib: participant.bib,
  kind: t(`common.alertKind.${kind}`),
});

function wordsForWay(way) {
  if (!way?.point) return {};
  const { value, unit } = splitDistance(way.metres);
  const distance = t(`inbox.voice.${unit}`, { value });
  return { context: 'way', distance, direction: t(`inbox.compass.${way.point}.spoken`) };
}

/** A new key for each round, so that it is said again until it is answered. */
function callMessage({ assignment, calledAt }, now) {
  if (assignment?.stage !== 'new') return SILENCE;
  const round = Math.trunc((now - calledAt) / CALL_EVERY_MS);
  const words = { ...wordsFor(assignment), ...wordsForWay(assignment.way) };
  return urgent('call', `${assignment.key} ${round}`, words);
}

function changeMessage({ assignment }, lastKey) {
  if (!assignment) return SILENCE;
  const { kind, reassurance } = assignment;
  const key = `${assignment.key} ${kind} ${reassurance?.by}`;
  if (!lastKey?.startsWith(assignment.key)) return { key };
  return reassurance
    ? message('reassured', key, { ...wordsFor(assignment), context: reassurance.by })
    : urgent('worse', key, wordsFor(assignment));
}

const endingMessage = ({ ending }) =>
  ending && !ending.route ? urgent('stoodDown', ending.id, ending.participant) : SILENCE;

const wordsForStep = ({ route, participant }) => ({
  bib: participant.bib,
  step: t(`inbox.steps.${route}.label`),
});

function unsentMessage({ unsentSteps, isOffline, signedOutBy }) {
  const step = unsentSteps.at(-1);
  return step && isOffline && !signedOutBy ? message('unsent', step.id, wordsForStep(step)) : null;
}

function refusalMessage({ refusals }) {
  const step = refusals.at(-1);
  // Steps that waited together are refused together, which is worth saying once.
  return step ? message('refused', step.key, wordsForStep(step)) : null;
}

function dutyMessage({ signedOutBy, isOnDuty, isLocationAllowed, dutyEndedBy }) {
  if (signedOutBy) return urgent('signedOut', 'signedOut', { context: signedOutBy });
  if (dutyEndedBy === 'event') return message('over', 'over');
  if (dutyEndedBy === 'server') return urgent('takenOff', 'takenOff');
  if (!isOnDuty) return SILENCE;
  if (isLocationAllowed === undefined) return null;
  return isLocationAllowed ? message('on', 'on') : urgent('noLocation', 'noLocation');
}

function connectionMessage({ isOnDuty, isOffline, lastContactAt }, now, lastKey) {
  if (!isOnDuty) return SILENCE;
  const isLongSilent = now - lastContactAt >= LOST_AFTER_MS;
  if (isLongSilent && (isOffline || lastKey === 'lost')) return message('lost', 'lost');
  return ['lost', 'back'].includes(lastKey) ? message('back', 'back') : SILENCE;
}

/** What is true now, by topic, as the announcer takes it. */
export const messagesFor = (status, now, lastKey) => ({
  duty: dutyMessage(status),
  ending: endingMessage(status),
  call: callMessage(status, now),
  change: changeMessage(status, lastKey('change')),
  unsent: unsentMessage(status),
  refusal: refusalMessage(status),
  connection: connectionMessage(status, now, lastKey('connection')),
});
