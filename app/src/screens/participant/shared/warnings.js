import { t } from '../../../i18n/index.js';

function aboutSignal({ phase, signal, alert, check }) {
  const isTracking = phase === 'open' && signal.isLocationAllowed !== false;
  // With GPS off, the system soon stops running an app that is out of sight.
  if (!isTracking && alert?.stage === 'unsent') return t('ride.warning.keepOpen');
  // The headline says so itself, unless something more pressing has taken its place.
  if (!isTracking) return (check || alert?.isPressing) && t('ride.warning.trackingOff');
  if (signal.connection === 'failing' || signal.connection === 'lost') {
    return t('ride.warning.offline', { count: signal.waitingFixes });
  }
  return !signal.hasGps && t('ride.warning.noGps');
}

function aboutAlert({ alert, check, unsentAnswer }) {
  if (unsentAnswer) return t('ride.warning.answerUnsent');
  if (!alert || check) return null;
  if (alert.isReassured) return t('ride.warning.reassured');
  return !alert.isPressing && t('ride.warning.signalLost');
}

/** What the headline alone would leave a rider wrong about, or an empty text. */
export function warningOf(status) {
  if (status.signedOutBy) return status.alert ? t('ride.warning.helpCutOff') : '';
  const aboutLeaving = status.isLeaveUnsent && t('ride.warning.leaveUnsent');
  return [aboutLeaving, aboutAlert(status), aboutSignal(status)].filter(Boolean).join(' ');
}
