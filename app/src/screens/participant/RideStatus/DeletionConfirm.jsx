import { Confirm } from '../../../components/Confirm.jsx';
import { t } from '../../../i18n/index.js';
import { useRide } from './useRide.js';

export function DeletionConfirm({ onClose }) {
  const { ride, status } = useRide();
  return (
    <Confirm
      title={t('ride.deletion.title')}
      text={t('ride.deletion.text', { count: status.event.keepPositionsDays })}
      confirmLabel={t('ride.deletion.confirm')}
      onConfirm={ride.deletePositions}
      onClose={onClose}
    />
  );
}
