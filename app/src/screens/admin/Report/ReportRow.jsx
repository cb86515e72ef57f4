import { StyleSheet, View } from 'react-native';
import { Figure } from '../../../components/Figure.jsx';
import { Row } from '../../../components/Row.jsx';
import { Text } from '../../../components/Text.jsx';
import { formatPerson, joinFacts } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { colors, corners, space } from '../../../theme/index.js';

const WAITS = ['toDispatch', 'toArrival'];

/** One alert of the report, on a phone. */
export function ReportRow({ alert, bar, onPress }) {
  const { day, time, what, place, responder, outcome, isClosed, note } = alert;
  const remarks = joinFacts(responder, note);

  return (
    <View style={styles.card}>
      <Row
        bar={bar}
        title={formatPerson(alert)}
        detail={joinFacts(what, t('report.opened', { day, time }), place)}
        onPress={onPress}
      />
      <View style={styles.ending}>
        {alert.toDispatch && (
          <View style={styles.waits}>
            {WAITS.map(wait => (
              <Figure
                key={wait}
                variant="strong"
                label={t(`report.columns.${wait}`)}
                value={alert[wait]?.words ?? t('common.none')}
                style={styles.half}
              />
            ))}
          </View>
        )}
        <Text variant="smallStrong" color={isClosed ? 'text' : 'danger'}>
          {outcome}
        </Text>
        {Boolean(remarks) && (
          <Text variant="small" color="muted">
            {remarks}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: corners.row, backgroundColor: colors.row },
  ending: {
    marginHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
  waits: { flexDirection: 'row', marginBottom: space.sm },
  half: { flex: 1 },
});
