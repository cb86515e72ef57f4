import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Siren from 'lucide-react-native/icons/siren';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip.jsx';
import { Tappable } from '../../../components/Tappable.jsx';
import { Text } from '../../../components/Text.jsx';
import { Tone } from '../../../components/Tone.jsx';
import { useIsWide } from '../../../components/useIsWide.js';
import { formatCount, formatSpan, inEventZone, joinFacts } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { colors, corners, sizes, space } from '../../../theme/index.js';
import { StatusChip, statusColors } from '../shared/StatusChip.jsx';

export function EventRow({ event, onPress }) {
  const isWide = useIsWide();
  const { status, participantCount: count, unclosedAlertCount } = event;
  const start = inEventZone(event.startAt, event);
  const facts = [
    t(`events.sports.${event.sport}`),
    t('events.participants', { count, total: formatCount(count) }),
  ];

  return (
    <Tappable onPress={onPress} style={styles.row}>
      <View style={styles.date}>
        <Text
          variant="figure"
          color={status === 'ended' ? 'muted' : 'text'}
          maxFontSizeMultiplier={1}
        >
          {start.day}
        </Text>
        <Text variant="label" color="muted" maxFontSizeMultiplier={1.2}>
          {start.toFormat('LLL')}
        </Text>
      </View>
      <View style={styles.card}>
        <View style={[styles.bar, { backgroundColor: statusColors[status] }]} />
        <View style={[styles.content, isWide && styles.sideBySide]}>
          <View style={styles.words}>
            <Text variant={isWide ? 'heading' : 'strong'} numberOfLines={2}>
              {event.name}
            </Text>
            <Text variant="small" color="muted">
              {formatSpan(event)}
            </Text>
            <Text variant="small" color="muted">
              {isWide ? joinFacts(...facts) : facts.join('\n')}
            </Text>
          </View>
          <View style={styles.chips}>
            {unclosedAlertCount > 0 && (
              <Tone name="dark">
                <Chip
                  icon={Siren}
                  label={t('events.openAlerts', { count: unclosedAlertCount })}
                  style={styles.alerts}
                />
              </Tone>
            )}
            <StatusChip status={status} style={styles.status} />
          </View>
        </View>
        {isWide && <ChevronRight size={sizes.icon} color={colors.slate} />}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, borderRadius: corners.row },
  date: { width: sizes.touch, alignItems: 'center', paddingTop: space.sm },
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: corners.row,
    backgroundColor: colors.row,
  },
  bar: { width: 5, alignSelf: 'stretch', borderRadius: corners.round },
  content: { flex: 1, gap: space.sm },
  sideBySide: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  words: { flexShrink: 1, gap: 2 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  alerts: { backgroundColor: colors.help },
  status: { backgroundColor: colors.white },
});
