import LocateOff from 'lucide-react-native/icons/locate-off';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { Figure } from '../../../components/Figure.jsx';
import { Heading } from '../../../components/Heading.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { Text } from '../../../components/Text.jsx';
import { useNow, useRuntime } from '../../../data/runtimeHooks.js';
import { formatAgo, joinFacts } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { space, stateColors } from '../../../theme/index.js';
import { CallHq } from './CallHq.jsx';
import { MapPage } from './MapPage.jsx';
import { PhoneProblems, problemsOf } from './PhoneProblems.jsx';
import { StepNotices } from './StepNotices.jsx';

function Since({ label, moment }) {
  const value = formatAgo(moment, useNow());
  return <Figure variant="title" label={label} value={value} style={styles.half} />;
}

export function Waiting({ status, onMenu }) {
  const { duty } = useRuntime();
  const { responder, event, hasGps, isOffline, isLocationAllowed, lastContactAt } = status;
  const canBeWoken = !isOffline && problemsOf(status).length === 0;
  const dot = canBeWoken && hasGps ? stateColors.tracking : stateColors.signalLost;

  const footer = (
    <View style={styles.pair}>
      <CallHq event={event} style={styles.button} />
      <Button label={t('inbox.goOffDuty')} onPress={duty.goOffDuty} style={styles.button} />
    </View>
  );
  return (
    <MapPage
      status={status}
      chip={{ dot, label: t('inbox.on.title') }}
      footer={footer}
      onMenu={onMenu}
    >
      <Heading
        label={joinFacts(responder.name, t(`common.responderRole.${responder.role}`))}
        title={t('inbox.on.headline')}
      />
      <StepNotices status={status} />
      <PhoneProblems status={status} />
      {!hasGps && isLocationAllowed && (
        <Notice color="signal" icon={LocateOff} text={t('inbox.on.noGps')} />
      )}
      {canBeWoken && <Text color="muted">{t('inbox.on.text')}</Text>}
      <View style={styles.pair}>
        <Since label={t('inbox.on.positionSent')} moment={responder.lastFixAt} />
        <Since label={t('inbox.on.lastContact')} moment={lastContactAt} />
      </View>
    </MapPage>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  half: { flex: 1 },
  button: { flexGrow: 1 },
});
