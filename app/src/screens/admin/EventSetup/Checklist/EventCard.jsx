import { StyleSheet, View } from 'react-native';
import { Figure } from '../../../../components/Figure.jsx';
import { CourseMap } from '../../../../components/map/CourseMap.jsx';
import { Text } from '../../../../components/Text.jsx';
import { Tone } from '../../../../components/Tone.jsx';
import { useIsWide } from '../../../../components/useIsWide.js';
import { formatKm, formatSpan, formatTime } from '../../../../i18n/format.js';
import { t } from '../../../../i18n/index.js';
import { colors, corners, space } from '../../../../theme/index.js';
import { CourseDrawing } from '../../shared/CourseDrawing.jsx';
import { StatusChip } from '../../shared/StatusChip.jsx';

function Overview({ layout }) {
  if (layout.course) return <CourseMap layout={layout} />;
  return (
    <View style={styles.noCourse}>
      <CourseDrawing style={styles.drawing} />
      <Text color="muted">{t('setup.checklist.noCourse')}</Text>
    </View>
  );
}

/** The event at a glance. A phone's card scrolls with the page, so it holds no map. */
export function EventCard({ event, layout, style, children }) {
  const isWide = useIsWide();
  const variant = isWide ? 'figure' : 'title';
  const raceM = layout.course && layout.course.lengthM * event.laps;

  return (
    <Tone name="dark">
      <View style={[styles.card, style]}>
        {isWide && <Overview layout={layout} />}
        <View style={styles.panel}>
          <View style={styles.line}>
            <Text variant="smallStrong" color="muted" style={styles.span}>
              {formatSpan(event)}
            </Text>
            <StatusChip status={event.status} />
          </View>
          <View style={styles.line}>
            <Figure variant={variant} label={t('setup.eventCode')} value={event.code} />
            <Figure
              variant={variant}
              label={t('setup.checklist.trackingFrom')}
              value={formatTime(event.opensAt, event)}
            />
            {isWide && <Figure label={t('setup.course.distance')} value={formatKm(raceM)} />}
          </View>
          {children}
        </View>
      </View>
    </Tone>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: corners.map, backgroundColor: colors.panel },
  panel: { gap: space.lg, padding: space.xl },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
  },
  span: { flex: 1 },
  noCourse: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    backgroundColor: colors.map,
  },
  drawing: { width: '70%', height: '55%', opacity: 0.3 },
});
