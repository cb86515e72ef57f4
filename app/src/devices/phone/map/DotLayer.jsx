import { t } from '../../../i18n/index.js';
import { FaceMarker } from './FaceMarker.jsx';

export function DotLayer({ dots, onTap }) {
  return dots.map(({ id, lat, lon, bib, color, isOld }) => (
    <FaceMarker
      key={id}
      lat={lat}
      lon={lon}
      name={t('common.bib', { bib })}
      look={{ symbol: 'dot', color, isOld }}
      onPress={() => onTap({ lat, lon, dotId: id })}
    />
  ));
}
