import { Notice } from '../../../components/Notice.jsx';
import { formatPerson } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';

/** Neither going off duty nor signing out hands an assignment back. */
export function StillAssigned({ assignment }) {
  if (!assignment) return null;
  const person = formatPerson(assignment.participant);
  return <Notice color="warning" text={t('inbox.signOut.assigned', { person })} />;
}
