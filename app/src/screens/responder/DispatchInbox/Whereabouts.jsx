import { MINUTE_MS } from '@lanterne/shared/constants';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import { StyleSheet, View } from 'react-native';
import { CopyButton } from '../../../components/CopyButton.jsx';
import { Figure } from '../../../components/Figure.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { Text } from '../../../components/Text.jsx';
import { useNow } from '../../../data/runtimeHooks.js';
import { formatAgo, formatCoordinates, formatKm, joinFacts } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { space, tabular, tones } from '../../../theme/index.js';
import { splitDistance } from '../../../tracking/duty/way.js';
import { describePlace } from '../../admin/LiveMonitor/words.js';

const OLD_FIX_MS = 2 * MINUTE_MS;

function Figures({ assignment: { way, courseM, stillSince, openedAt }, now }) {
  const away = way ? splitDistance(way.metres) : { value: t('common.none'), unit: 'km' };
  const minutes = Math.max(0, Math.floor((now - Date.parse(stillSince ?? openedAt)) / MINUTE_MS));

  return (
    <View style={styles.figures}>
      <Figure
        label={t('inbox.figures.away', { context: away.unit })}
        value={away.value}
        style={styles.fill}
      />
      <Figure label={t('inbox.figures.course')} value={formatKm(courseM)} style={styles.fill} />
      <Figure
        label={t(stillSince ? 'inbox.figures.still' : 'inbox.figures.open')}
        value={minutes}
        style={styles.fill}
      />
    </View>
  );
}

/** The arrow points as the map does, with north at the top. */
function Pointer({ way }) {
  const Icon = way?.point ? Navigation2 : MapPin;
  return (
    <View aria-hidden style={{ transform: [{ rotate: `${way?.point ? way.degrees : 0}deg` }] }}>
      <Icon size={24} color={tones.dark.accent} />
    </View>
  );
}

const describeWay = ({ point }) =>
  point
    ? t('inbox.where.direction', { direction: t(`inbox.compass.${point}`) })
    : t('inbox.where.beside');

/** All that is needed to find someone without the map. */
export function Whereabouts({ assignment }) {
  const now = useNow();
  const { lat, way, fixAt, placeName } = assignment;
  if (lat === null) {
    return (
      <Notice
        color="warning"
        icon={MapPinOff}
        title={t('alert.place.unknown')}
        text={t('alert.place.unknownText')}
      />
    );
  }

  const coordinates = formatCoordinates(assignment);
  // The kilometre is among the figures already.
  const place = (placeName || !way) && describePlace({ ...assignment, courseM: null });
  return (
    <>
      <Figures assignment={assignment} now={now} />
      <View style={styles.place}>
        <Pointer way={way} />
        <View style={styles.fill}>
          <Text variant="smallStrong">{joinFacts(way && describeWay(way), place)}</Text>
          <Text selectable variant="small" color="muted" style={tabular}>
            {coordinates}
          </Text>
          {fixAt && (
            <Text
              variant="small"
              color={now - Date.parse(fixAt) < OLD_FIX_MS ? 'muted' : 'warning'}
            >
              {t('inbox.where.fix', { ago: formatAgo(fixAt, now) })}
            </Text>
          )}
        </View>
        <CopyButton isIconOnly label={t('alert.place.copy')} text={coordinates} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', gap: space.sm },
  place: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  fill: { flex: 1 },
});
