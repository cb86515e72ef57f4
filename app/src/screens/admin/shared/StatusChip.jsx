import { Chip } from '../../../components/Chip.jsx';
import { t } from '../../../i18n/index.js';
import { colors, stateColors } from '../../../theme/index.js';

export const statusColors = {
  draft: colors.mist,
  armed: colors.action,
  live: stateColors.tracking,
  ended: stateColors.notStarted,
};

export function StatusChip({ status, style }) {
  return (
    <Chip dot={statusColors[status]} label={t(`common.eventStatus.${status}`)} style={style} />
  );
}
