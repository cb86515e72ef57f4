import Maximize from 'lucide-react-native/icons/maximize';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/index.js';
import { space } from '../../theme/index.js';
import { Button } from '../Button.jsx';
import { buttonAreaOf } from './buttonArea.js';
import { openingOf } from './camera.js';
import { ScaleBar } from './ScaleBar.jsx';

// On a lower map the scale would lie across the course.
const LOWEST_WITH_SCALE = 220;

/** The scale and the zoom buttons, at the foot of the part of the map that is not covered. */
export function MapControls({ view, padding, hasZoomButtons, onZoom, onFit }) {
  const { right = 0, bottom = 0, left = 0 } = padding;
  const area = buttonAreaOf(view, padding, hasZoomButtons);
  if (!area) return null;
  const hasScale = openingOf(view, padding).height >= LOWEST_WITH_SCALE;

  return (
    <View style={[styles.foot, { right, bottom, left }]}>
      {hasScale && <ScaleBar view={view} />}
      <View style={[styles.buttons, area.isRow && styles.inRow]}>
        {hasZoomButtons && (
          <>
            <Button isIconOnly icon={Plus} label={t('map.zoomIn')} onPress={() => onZoom(1)} />
            <Button isIconOnly icon={Minus} label={t('map.zoomOut')} onPress={() => onZoom(-1)} />
          </>
        )}
        <Button isIconOnly icon={Maximize} label={t('map.fit')} onPress={onFit} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  foot: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: space.md,
    pointerEvents: 'box-none',
  },
  buttons: { marginLeft: 'auto', gap: space.sm, pointerEvents: 'box-none' },
  inRow: { flexDirection: 'row' },
});
