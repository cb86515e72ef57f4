import { ConfirmButton } from '../../../components/ConfirmButton.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { useDeletePositionsMutation } from '../../../data/consentApi.js';
import { t } from '../../../i18n/index.js';
import { useRide } from '../shared/useRide.js';

export function DeleteRouteButton() {
  const { participant } = useRide().status;
  const [deletePositions, { data: result }] = useDeletePositionsMutation();

  if (result)
    return (
      <Notice
        color="good"
        text={t(`consent.deleteRoute.${result.isHeldBack ? 'heldBack' : 'deleted'}`)}
      />
    );
  return (
    <ConfirmButton
      kind="plain"
      label={t('consent.deleteRoute.open')}
      question={{
        title: t('consent.deleteRoute.title'),
        text: t('consent.deleteRoute.text'),
        confirmLabel: t('consent.deleteRoute.confirm'),
      }}
      onConfirm={() => deletePositions({ id: participant.id }).unwrap()}
    />
  );
}
