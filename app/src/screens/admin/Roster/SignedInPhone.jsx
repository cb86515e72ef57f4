import { ConfirmButton } from '../../../components/ConfirmButton.jsx';
import { Row } from '../../../components/Row.jsx';
import { useReleaseBibMutation } from '../../../data/fieldApi.js';
import { formatDayAndTime, formatPerson, joinFacts } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';

/** The phone that holds a participant's bib, and the way to free the bib for another. */
export function SignedInPhone({ participant, event }) {
  const [releaseBib] = useReleaseBibMutation();
  const { id, signedInAt, phoneChangedAt, isBibLocked } = participant;

  return (
    <Row
      title={t(phoneChangedAt ? 'roster.phone.changed' : 'roster.phone.signedIn')}
      detail={joinFacts(
        formatDayAndTime(phoneChangedAt ?? signedInAt, event),
        isBibLocked && t('roster.phone.locked'),
      )}
    >
      <ConfirmButton
        label={t('roster.release.start')}
        question={{
          label: formatPerson(participant),
          title: t('roster.release.title'),
          text: t('roster.release.text'),
          confirmLabel: t('roster.release.confirm'),
        }}
        onConfirm={() => releaseBib({ id }).unwrap()}
      />
    </Row>
  );
}
