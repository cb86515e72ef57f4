import { StyleSheet, View } from 'react-native';
import { DarkCard } from '../../../components/DarkCard.jsx';
import { Figure } from '../../../components/Figure.jsx';
import { Text } from '../../../components/Text.jsx';
import { formatDate, formatTime } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { colors, corners, space, stateColors } from '../../../theme/index.js';

/** The tracking window, with the time before the start drawn to scale beside the race. */
export function WindowCard({ event }) {
  const [opensAt, startAt, endAt] = [event.opensAt, event.startAt, event.endAt].map(Date.parse);
  const [firstDay, lastDay] = [opensAt, endAt].map(moment => formatDate(moment, event));

  return (
    <DarkCard style={styles.card}>
      <View style={styles.ends}>
        <Figure label={t('consent.window.from')} value={formatTime(opensAt, event)} />
        <Figure
          label={t('consent.window.until')}
          value={formatTime(endAt, event)}
          style={styles.last}
        />
      </View>
      <View style={styles.bar}>
        <View style={[styles.span, styles.lead, { flexGrow: startAt - opensAt }]} />
        <View style={[styles.span, { flexGrow: endAt - startAt }]} />
      </View>
      <View style={styles.ends}>
        <Text variant="smallStrong">{firstDay}</Text>
        {lastDay !== firstDay && <Text variant="smallStrong">{lastDay}</Text>}
      </View>
      <Text variant="small" color="muted">
        {t('consent.window.summary', { minutes: event.trackingLeadMin })}
      </Text>
    </DarkCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  ends: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  last: { alignItems: 'flex-end' },
  bar: { flexDirection: 'row', gap: space.xs, marginTop: space.sm, marginBottom: space.md },
  span: {
    minWidth: space.sm,
    height: space.sm,
    borderRadius: corners.round,
    backgroundColor: colors.action,
  },
  lead: { backgroundColor: stateColors.finished },
});
