import { StyleSheet, View } from 'react-native';
import { Text } from '../../../../components/Text.jsx';
import { useTone } from '../../../../components/Tone.jsx';
import { useIsWide } from '../../../../components/useIsWide.js';
import { formatTime, joinFacts } from '../../../../i18n/format.js';
import { t } from '../../../../i18n/index.js';
import { corners, space } from '../../../../theme/index.js';
import { useWatch } from '../../EventWatch/watchHooks.js';
import { useScene } from '../SceneProvider.jsx';
import { formatMoment } from '../words.js';

function describeSchedule(scene) {
  const { event, now } = scene;
  if (event.status === 'ended') return formatMoment(event.endAt, scene);
  return now < Date.parse(event.startAt)
    ? t('monitor.header.starts', { time: formatMoment(event.startAt, scene) })
    : t('monitor.header.ends', { time: formatMoment(event.endAt, scene) });
}

export function EventTitle() {
  const scene = useScene();
  const { event, now } = scene;
  const tone = useTone();
  const isWide = useIsWide();
  const { health } = useWatch();
  const color = event.status === 'live' && health === 'live' ? 'good' : 'muted';
  const time = isWide && event.status !== 'ended' && formatTime(now, event);

  return (
    <View style={styles.title}>
      <View style={styles.status}>
        <View style={[styles.lamp, { backgroundColor: tone[color] }]} />
        <Text variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {joinFacts(t(`common.eventStatus.${event.status}`), time, describeSchedule(scene))}
        </Text>
      </View>
      <Text
        role="heading"
        variant={isWide ? 'title' : 'heading'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {event.name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, minWidth: 200, gap: 2 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  lamp: { width: space.sm, height: space.sm, borderRadius: corners.round },
});
