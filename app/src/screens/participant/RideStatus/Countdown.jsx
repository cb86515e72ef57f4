import { SECOND_MS } from '@lanterne/shared/constants';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text.jsx';
import { useNow } from '../../../data/runtimeHooks.js';
import { formatDuration, formatTimer } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { space, tabular } from '../../../theme/index.js';

function TimeLeft({ name, until, isSmall, ...words }) {
  const leftMs = Math.ceil((Date.parse(until) - useNow()) / SECOND_MS) * SECOND_MS;
  const isOverdue = name === 'check' && leftMs <= 0;

  return (
    <View accessible role="timer" style={styles.line}>
      <Text variant={isSmall ? 'title' : 'figure'} maxFontSizeMultiplier={1.2} style={tabular}>
        {name === 'check' ? formatTimer(leftMs) : formatDuration(leftMs)}
      </Text>
      <Text color="muted" style={styles.words} {...words}>
        {t(`ride.countdown.${isOverdue ? 'overdue' : name}`)}
      </Text>
    </View>
  );
}

/** The time to the window's opening or a stop check's deadline. Other headlines have none. */
export function Countdown({ status, ...props }) {
  const until = { waiting: status.event.opensAt, check: status.check?.deadlineAt }[props.name];
  return until ? <TimeLeft until={until} {...props} /> : null;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  words: { flex: 1 },
});
