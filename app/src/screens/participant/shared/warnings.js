import { t } from '../../../i18n/index.js';

/** With GPS off, the system soon stops running an app that is out of sight. */
function aboutBeingUntracked({ alert, check }) {
  if (alert?.stage === 'unsent') return t('ride.warning.keepOpen');
  if (alert?.isPressing && alert.stage !== 'refused') return t('ride.warning.keepOpenForNews');
  // The headline says so itself, unless something more pressing has taken its place.
  return (check || alert?.isPressing) && t('ride.warning.trackingOff');
}

function aboutSignal({ signal }) {
  if (signal.hasGpsStarted === false) return t('ride.warning.notStarted');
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
  const aboutTracking = status.isTracking ? aboutSignal(status) : aboutBeingUntracked(status);
  return [aboutLeaving, aboutAlert(status), aboutTracking].filter(Boolean).join(' ');
}
