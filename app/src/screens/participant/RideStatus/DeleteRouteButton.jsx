import { useState } from 'react';
import { Button } from '../../../components/Button.jsx';
import { Confirm } from '../../../components/Confirm.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { useDeletePositionsMutation } from '../../../data/consentApi.js';
import { useRuntime, useSubscribed } from '../../../data/runtimeHooks.js';
import { t } from '../../../i18n/index.js';

export function DeleteRouteButton() {
  const { participant } = useSubscribed(useRuntime().ride);
  const [deletePositions, { data: result }] = useDeletePositionsMutation();
  const [isAsking, setIsAsking] = useState(false);

  if (result)
    return (
      <Notice
        color="good"
        text={t(`consent.deleteRoute.${result.isHeldBack ? 'heldBack' : 'deleted'}`)}
      />
    );
  return (
    <>
      <Button
        kind="plain"
        label={t('consent.deleteRoute.open')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Confirm
          title={t('consent.deleteRoute.title')}
          text={t('consent.deleteRoute.text')}
          confirmLabel={t('consent.deleteRoute.confirm')}
          onConfirm={() => deletePositions({ id: participant.id }).unwrap()}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
