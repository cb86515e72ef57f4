import { StyleSheet } from 'react-native';
import { Checkbox } from '../../../../components/form/Checkbox.jsx';
import { useTicks } from '../../../../components/form/useTicks.js';
import { alertLooks } from '../../../../components/looks.js';
import { Row } from '../../../../components/Row.jsx';
import { Text } from '../../../../components/Text.jsx';
import { formatAgo, formatPerson, joinFacts } from '../../../../i18n/format.js';
import { t } from '../../../../i18n/index.js';
import { describePlace } from '../../../../i18n/phrases.js';
import { space } from '../../../../theme/index.js';
import { AWAY } from '../../EventWatch/alertRows.js';
import { describeRow } from '../../EventWatch/calls.js';
import { useOpen } from '../../EventWatch/useOpen.js';
import { Panel, PanelList } from '../detail/Panel.jsx';
import { useScene } from '../SceneProvider.jsx';
import { NonStartersButton } from './NonStartersButton.jsx';
import { SilenceButton } from './SilenceButton.jsx';

/** The alerts that share a row. Each can be opened, and those away from the course closed together. */
export function CrowdDetail({ row }) {
  const { now } = useScene();
  const open = useOpen();
  const { alerts } = row;
  // Whoever joins after it was opened has not been looked at, so starts unticked.
  const ticks = useTicks(alerts.map(({ id }) => id));

  const isAway = row.key === AWAY;
  const { what, who } = describeRow(row);

  function drawAlert({ item: alert }) {
    const { id, participant, isSounding } = alert;
    const fact = isAway
      ? describePlace(alert)
      : t('monitor.people.lastFix', { ago: formatAgo(alert.fixAt, now) });
    return (
      <Row
        lines={1}
        title={formatPerson(participant)}
        detail={joinFacts(
          isSounding && t('monitor.alerts.new'),
          participant.isMinor && t('common.minor'),
          participant.group,
          fact,
        )}
        onPress={() => open.alert(alert)}
        style={styles.row}
      >
        {isAway && (
          <Checkbox
            isLabelHidden
            label={t('alert.crowd.choose', { name: participant.name })}
            value={ticks.has(id)}
            onChange={isTicked => ticks.set([id], isTicked)}
          />
        )}
      </Row>
    );
  }

  const footer = (isAway || alerts.some(alert => alert.isSounding)) && (
    <>
      <SilenceButton alerts={alerts} />
      {isAway && (
        <NonStartersButton kind="strong" alerts={alerts.filter(({ id }) => ticks.has(id))} />
      )}
    </>
  );
  const introduction = (
    <>
      {!isAway && <Text variant="strong">{describePlace(alerts[0])}</Text>}
      <Text variant="small" color="muted">
        {t(isAway ? 'alert.crowd.awayText' : 'alert.crowd.deadZoneText')}
      </Text>
    </>
  );
  return (
    <Panel look={alertLooks[alerts[0].kind]} label={what} title={who} footer={footer}>
      <PanelList
        data={alerts}
        renderItem={drawAlert}
        ListHeaderComponent={introduction}
        ListHeaderComponentStyle={styles.introduction}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 2, paddingHorizontal: space.sm, paddingBottom: space.sm },
  row: { marginTop: 6, marginHorizontal: space.sm },
});
