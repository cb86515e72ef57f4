import { useState } from 'react';
import { Button } from '../../../../components/Button.jsx';
import { Confirm } from '../../../../components/Confirm.jsx';
import { useMarkNonStartersMutation } from '../../../../data/fieldApi.js';
import { t } from '../../../../i18n/index.js';
import { useEventId } from '../../../../navigation/eventId.js';

export function NonStartersButton({ alerts, kind }) {
  const eventId = useEventId();
  const [markNonStarters] = useMarkNonStartersMutation();
  const [participantIds, setParticipantIds] = useState(null);

  return (
    <>
      <Button
        kind={kind}
        label={t('alert.nonStarters.action', { count: alerts.length })}
        disabled={alerts.length === 0}
        onPress={() => setParticipantIds(alerts.map(alert => alert.participantId))}
      />
      {participantIds && (
        <Confirm
          title={t('alert.nonStarters.action', { count: participantIds.length })}
          text={t('alert.nonStarters.text')}
          confirmLabel={t('alert.nonStarters.confirm')}
          onConfirm={() => markNonStarters({ id: eventId, participantIds }).unwrap()}
          onClose={() => setParticipantIds(null)}
        />
      )}
    </>
  );
}
