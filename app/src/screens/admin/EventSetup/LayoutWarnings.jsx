import { AID_RADIUS_M } from '@lanterne/shared/constants';
import { Notice } from '../../../components/Notice.jsx';
import { t } from '../../../i18n/index.js';

export function LayoutWarnings({ layout }) {
  return layout.warnings.map(({ kind, checkpointName, zoneLabel }, index) => (
    <Notice
      key={index}
      color="warning"
      title={t(`setup.warnings.${kind}.title`, { checkpointName, zoneLabel })}
      text={t(`setup.warnings.${kind}.text`, { radius: AID_RADIUS_M })}
    />
  ));
}
