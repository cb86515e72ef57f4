import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { alertLooks } from '../../../../components/looks.js';
import { Tappable } from '../../../../components/Tappable.jsx';
import { Text } from '../../../../components/Text.jsx';
import { useNow } from '../../../../data/runtimeHooks.js';
import { formatTimer, joinFacts } from '../../../../i18n/format.js';
import { t } from '../../../../i18n/index.js';
import { describePlace } from '../../../../i18n/phrases.js';
import { colors, corners, faded, space, tabular, tones } from '../../../../theme/index.js';
import { AWAY, isAwayFromCourse, isUnattendedHelp } from '../../EventWatch/alertRows.js';
import { describeRow } from '../../EventWatch/calls.js';
import { useOpen } from '../../EventWatch/useOpen.js';
import { describeProgress, progressOf } from '../words.js';

const PROGRESS_COLORS = {
  open: 'text',
  sent: 'accent',
  unanswered: 'warning',
  accepted: 'accent',
  on_scene: 'good',
};

function describeWhere({ key, alerts }) {
  if (key === AWAY && alerts.length > 1) return null;
  return isAwayFromCourse(alerts[0]) ? t('alert.crowd.away') : describePlace(alerts[0]);
}

function describeMinors(alerts) {
  const minors = alerts.map(alert => alert.participant).filter(({ isMinor }) => isMinor);
  if (minors.length === 0) return null;
  if (alerts.length > 1) return t('alert.guardian.minors', { count: minors.length });
  const phone = minors[0].guardian?.phone;
  return joinFacts(t('common.minor'), phone && t('alert.guardian.phone', { phone }));
}

function describeNews(alerts) {
  const count = alerts.filter(alert => alert.isSounding).length;
  if (count === 0) return null;
  return count === alerts.length
    ? t('monitor.alerts.new')
    : t('monitor.alerts.newCount', { count });
}

export const AlertRow = memo(function AlertRow({ row, isSelected }) {
  const open = useOpen();
  const now = useNow();
  const [alert] = row.alerts;
  const { icon: Icon, color, textColor } = alertLooks[alert.kind];
  const { what, who } = describeRow(row);
  const where = describeWhere(row);
  const minors = describeMinors(row.alerts);
  const news = describeNews(row.alerts);
  const reassurance = row.alerts.length === 1 && alert.reassurance;

  return (
    <Tappable
      aria-current={isSelected}
      onPress={() => open.row(row)}
      style={[
        styles.row,
        (row.isSounding || isUnattendedHelp(alert)) && {
          backgroundColor: faded(color, 0.16),
          borderColor: color,
        },
        isSelected && styles.selected,
      ]}
    >
      <View style={[styles.bar, { backgroundColor: color }]} />
      <View style={styles.words}>
        <View style={styles.line}>
          <Icon size={16} color={tones.dark[textColor]} />
          <Text variant="label" color={textColor} numberOfLines={1} style={styles.kind}>
            {what}
          </Text>
          <Text variant="strong" style={tabular}>
            {formatTimer(now - Date.parse(alert.openedAt))}
          </Text>
        </View>
        <View style={styles.line}>
          <Text variant="strong" numberOfLines={1} style={styles.who}>
            {who}
          </Text>
          {news && (
            <View style={[styles.news, { backgroundColor: color }]}>
              <Text variant="label" color="inverse">
                {news}
              </Text>
            </View>
          )}
        </View>
        {where && (
          <Text variant="small" color="muted" numberOfLines={1}>
            {where}
          </Text>
        )}
        <Text
          variant="smallStrong"
          color={PROGRESS_COLORS[progressOf(alert, now)]}
          numberOfLines={2}
        >
          {describeProgress(alert, now)}
        </Text>
        {reassurance && (
          <Text variant="smallStrong" color="good">
            {t(`alert.reassurance.${reassurance.by}`)}
          </Text>
        )}
        {minors && (
          <Text variant="small" color="warning">
            {minors}
          </Text>
        )}
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.md - 2,
    paddingVertical: space.md - 2,
    borderWidth: 2,
    borderColor: colors.panel,
    borderRadius: corners.row,
    backgroundColor: colors.panel,
  },
  selected: { borderColor: colors.white, backgroundColor: colors.raised },
  bar: { width: 5, borderRadius: corners.round },
  words: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  kind: { flex: 1, letterSpacing: 0.5 },
  who: { flex: 1, fontSize: 18, lineHeight: 24 },
  news: { paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: corners.round },
});
