import { useState } from 'react';
import { Button } from '../../../components/Button.jsx';
import { Confirm } from '../../../components/Confirm.jsx';
import { Row } from '../../../components/Row.jsx';
import { useReleaseBibMutation } from '../../../data/fieldApi.js';
import { formatDayAndTime, formatPerson, joinFacts } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';

/** The phone that holds a participant's bib, and the way to free the bib for another. */
export function SignedInPhone({ participant, event }) {
  const [releaseBib] = useReleaseBibMutation();
  const [isAsking, setIsAsking] = useState(false);
  const { id, signedInAt, phoneChangedAt, isBibLocked } = participant;

  return (
    <>
      <Row
        title={t(phoneChangedAt ? 'roster.phone.changed' : 'roster.phone.signedIn')}
        detail={joinFacts(
          formatDayAndTime(phoneChangedAt ?? signedInAt, event),
          isBibLocked && t('roster.phone.locked'),
        )}
      >
        <Button label={t('roster.release.start')} onPress={() => setIsAsking(true)} />
      </Row>
      {isAsking && (
        <Confirm
          label={formatPerson(participant)}
          title={t('roster.release.title')}
          text={t('roster.release.text')}
          confirmLabel={t('roster.release.confirm')}
          onConfirm={() => releaseBib({ id }).unwrap()}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
