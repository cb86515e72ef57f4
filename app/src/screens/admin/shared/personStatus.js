import { isUnclosed, standingOf } from '@lanterne/shared/rules';
import { standingLooks } from '../../../components/looks.js';
import { t } from '../../../i18n/index.js';
import { colors } from '../../../theme/index.js';

export const lacksGuardianConsent = ({ isMinor, guardianConsent }) => isMinor && !guardianConsent;

/** Where a minor's guardian consent stands: `missing`, `asked`, `given`, `refused` or `withdrawn`. */
export const guardianStandingOf = ({ guardian, guardianAskedAt }) =>
  guardian?.decision ?? (guardianAskedAt ? 'asked' : 'missing');

export const describeGuardianStanding = minor => t(`roster.guardian.${guardianStandingOf(minor)}`);

/** How far someone who is not yet tracked has come in the app. */
export function signInStepOf(participant) {
  if (participant.consentAt) return 'consented';
  if (!participant.signedInAt) return 'not_signed_in';
  if (participant.declinedAt) return 'declined';
  return lacksGuardianConsent(participant) ? 'guardian_needed' : 'signed_in';
}

/** Gives a function from a participant to their `{ standing, label, color, textColor }`. */
export function statusFinder(alerts, now) {
  const unclosed = new Map(alerts.filter(isUnclosed).map(alert => [alert.participantId, alert]));

  return participant => {
    const standing = standingOf(participant, unclosed.get(participant.id), now);
    const status = {
      ...standingLooks[standing],
      standing,
      label: t(`common.standing.${standing}`),
    };
    if (standing !== 'not_started') return status;

    const step = signInStepOf(participant);
    const color = step === 'consented' ? colors.action : colors.mist;
    return { ...status, color, label: t(`roster.step.${step}`) };
  };
}
