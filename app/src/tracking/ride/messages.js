// What there is to say about a ride, by topic, as the announcer takes it.
import { SECOND_MS } from '@lanterne/shared/constants';
import { isBatteryLow } from '@lanterne/shared/rules';
import { formatDay, formatTime } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';

const RECHARGED_LEVEL = 0.25;
/** The stop check's words, by the time left. */
const ROUNDS = [
  // By now a phone with a connection has heard of the alert.
  { underMs: -20 * SECOND_MS, words: 'checkOverdue' },
  { underMs: 15 * SECOND_MS, words: 'checkLast' },
  { underMs: 30 * SECOND_MS, words: 'checkAgain' },
  { underMs: Infinity, words: 'check' },
];

const message = (words, { about = '', values, ...options } = {}) => ({
  key: `${words} ${about}`,
  title: t(`voice.${words}.title`, values),
  text: t(`voice.${words}.text`, values),
  ...options,
});
const urgent = (words, options) => message(words, { ...options, isUrgent: true });

function aboutOpening({ event }, now) {
  const [time, day] = [formatTime(event.opensAt, event), formatDay(event.opensAt, event)];
  const words = day === formatDay(now, event) ? 'waiting' : 'waitingDays';
  return { ...message(words, { values: { time, day } }), key: `waiting ${event.opensAt}` };
}

function aboutConsent({ hasConsented, ride: { consent } }) {
  const isNews = hasConsented && consent !== 'declined';
  return isNews ? urgent('consentEnded', { about: consent, values: { context: consent } }) : null;
}

function aboutTracking(status, now) {
  const { phase, signedOutBy, signal } = status;
  if (signal.isCheckingWindow && (phase === 'open' || phase === 'ended')) return null;
  if (phase === 'waiting') return aboutOpening(status, now);
  if (phase === 'signed_out') return urgent('signedOut', { values: { context: signedOutBy } });
  if (phase === 'no_consent') return aboutConsent(status);
  if (phase !== 'open') return message(phase);
  if (signal.isLocationAllowed === false) return urgent('permissionLost');
  if (signal.isLocationAllowed === undefined || signal.hasGpsStarted === null) return null;
  return signal.hasGpsStarted ? message('tracking') : urgent('notStarted');
}

function aboutCheck({ check, ride, phase, unsentAnswer }, now, lastKey) {
  if (check) {
    const leftMs = Date.parse(check.deadlineAt) - now;
    const { words } = ROUNDS.find(({ underMs }) => leftMs <= underMs);
    return urgent(words, { about: check.id, action: 'ok', data: { promptId: String(check.id) } });
  }
  if (!lastKey?.startsWith('check')) return null;
  const hasMovedOn = phase === 'open' && ride.state === 'tracking' && !unsentAnswer;
  return hasMovedOn ? message('checkCleared') : { key: 'over' };
}

function aboutAnswer({ unsentAnswer, isOutboxFailing, receipt, check, alert }) {
  if (check) return null;
  if (unsentAnswer) {
    return isOutboxFailing ? urgent('answerUnsent', { about: unsentAnswer.id }) : null;
  }
  if (!receipt) return null;
  if (receipt.route === 'retractHelp') {
    return urgent(alert ? 'mistakeReceived' : 'helpCancelled', { key: receipt.id });
  }
  return urgent(alert ? 'okReceivedLate' : 'okReceived', { key: receipt.id });
}

function aboutUnsentHelp({ alert, isOutboxFailing, isTracking }) {
  // With GPS off, the system soon stops running an app that is out of sight.
  const words = isTracking ? 'helpUnsent' : 'helpUnsentUntracked';
  return isOutboxFailing ? urgent(words, { about: alert.id }) : null;
}

function aboutAlert(status, _now, lastKey) {
  const { alert, event, phase, unsentAnswer } = status;
  if (phase === 'signed_out') return alert && urgent('helpCutOff', { about: alert.id });
  if (!alert) return lastKey?.startsWith('alert') ? message('alertClosed') : null;

  const { id, kind, stage, promptId, responderName, isPressing } = alert;
  if (stage === 'unsent') return aboutUnsentHelp(status);
  if (stage === 'refused') {
    const number = event.emergencyPhone || t('voice.emergencyServices');
    return urgent('helpRefused', { about: id, values: { number } });
  }
  if (!isPressing || (unsentAnswer && stage === 'sent')) return null;
  return urgent(`alert.${stage}`, {
    about: [id, promptId, responderName].join(' '),
    values: { context: kind, name: responderName ?? t('ride.aResponder') },
  });
}

function aboutConnection({ phase, signal }, _now, lastKey) {
  if (phase !== 'open') return { key: 'idle' };
  const lost = message('connectionLost');
  if (signal.connection === 'lost') return lost;
  if (lastKey !== lost.key)
    return lastKey?.startsWith('connection') ? message('connectionBack') : null;
  // It counts as back only once it has held for a while, so a flapping connection says nothing.
  return signal.connection === 'steady' ? message('connectionBack') : lost;
}

function aboutBattery({ phase, signal: { battery } }) {
  if (phase === 'open' && isBatteryLow(battery)) return message('batteryLow');
  return battery >= RECHARGED_LEVEL ? { key: 'charged' } : null;
}

const TOPICS = {
  check: aboutCheck,
  answer: aboutAnswer,
  alert: aboutAlert,
  tracking: aboutTracking,
  connection: aboutConnection,
  battery: aboutBattery,
};

/** `lastKey(topic)` is the key of what was last said on it. */
export const messagesFor = (status, now, lastKey) =>
  Object.fromEntries(
    Object.entries(TOPICS).map(([topic, about]) => [topic, about(status, now, lastKey(topic))]),
  );
