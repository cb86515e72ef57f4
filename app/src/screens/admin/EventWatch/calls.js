// What calls for attention at HQ: alerts, and children whose tracking ended on the course.
import { ALERT_KINDS, DONE_STATES } from '@lanterne/shared/constants';
import { isAccountedFor } from '@lanterne/shared/rules';
import { formatPerson, joinFacts } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { AWAY } from './alertRows.js';

export const isUntrackedChild = person =>
  person.isMinor &&
  person.untracked === 'consent_ended' &&
  !DONE_STATES.includes(person.state) &&
  !isAccountedFor(person);

/** Names one call of an alert or a child, so that answering it does not answer their next. */
export const callKeyOf = ({ id, soundedAt, lastFixAt }) => `${id} ${soundedAt ?? lastFixAt}`;

const seriousnessOf = row => ALERT_KINDS.indexOf(row.alerts[0].kind);

export const mostSeriousOf = rows =>
  [...rows].sort((a, b) => seriousnessOf(b) - seriousnessOf(a))[0];

/** What is wrong, and with whom. */
export function describeRow({ key, alerts }) {
  const [{ kind, participant }] = alerts;
  const what = t(`common.alertKind.${kind}`);
  if (alerts.length === 1) return { what, who: formatPerson(participant) };
  const count = alerts.length;
  return key === AWAY
    ? { what: t('alert.crowd.away'), who: t('alert.crowd.people', { count }) }
    : { what, who: t('alert.crowd.inOnePlace', { count }) };
}

export const describeGuardian = guardian =>
  guardian
    ? joinFacts(t('alert.guardian.named', guardian), guardian.phone)
    : t('alert.guardian.none');
