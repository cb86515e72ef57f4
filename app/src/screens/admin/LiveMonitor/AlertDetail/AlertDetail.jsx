import { SECOND_MS } from '@lanterne/shared/constants';
import { isUnclosed } from '@lanterne/shared/rules';
import { useState } from 'react';
import { Button } from '../../../../components/Button.jsx';
import { ButtonRow } from '../../../../components/ButtonRow.jsx';
import { CallParticipantButton } from '../../../../components/CallParticipantButton.jsx';
import { Loaded } from '../../../../components/Loaded.jsx';
import { alertLooks } from '../../../../components/looks.js';
import { Notice } from '../../../../components/Notice.jsx';
import { useIsWide } from '../../../../components/useIsWide.js';
import { useAlertDetail } from '../../../../data/alertsApi.js';
import { formatPerson, joinFacts } from '../../../../i18n/format.js';
import { t } from '../../../../i18n/index.js';
import { isAwayFromCourse } from '../../EventWatch/alertRows.js';
import { useOpen } from '../../EventWatch/useOpen.js';
import { GuardianRow } from '../detail/GuardianRow.jsx';
import { actionStyle, Panel, PanelBody } from '../detail/Panel.jsx';
import { useScene } from '../SceneProvider.jsx';
import { AlertFacts } from './AlertFacts.jsx';
import { Assignment } from './Assignment.jsx';
import { Helpers } from './Helpers.jsx';
import { NonStartersButton } from './NonStartersButton.jsx';
import { ReassignSheet } from './ReassignSheet.jsx';
import { SilenceButton } from './SilenceButton.jsx';
import { StepSheet } from './StepSheet.jsx';
import { Timeline } from './Timeline.jsx';
import { useDispatchAlert } from './useDispatchAlert.js';

// Responders move without the alert changing.
const RANK_AGAIN_MS = 5 * SECOND_MS;

export function AlertDetail({ alert }) {
  const { people } = useScene();
  const open = useOpen();
  const isWide = useIsWide();
  const query = useAlertDetail(alert, { pollingInterval: isUnclosed(alert) ? RANK_AGAIN_MS : 0 });
  const dispatch = useDispatchAlert(alert);
  // A sheet acts on the alert as it was when the sheet opened, and outlives any change to it.
  const [sheet, setSheet] = useState(null);

  const { participant, dangerZone, status } = alert;
  const detail = query.currentData;
  const person = people.find(({ id }) => id === alert.participantId);
  const begin = step => setSheet({ step, alert });
  const closeSheet = () => setSheet(null);

  const actions = (
    <ButtonRow>
      <CallParticipantButton
        kind="strong"
        phone={participant.phone}

        style={actionStyle}
      />
      {status === 'open' && (
        <Button
          label={t('alert.steps.markFalseAlarm.action')}
          onPress={() => begin('markFalseAlarm')}
          style={actionStyle}
        />
      )}
    </ButtonRow>
  );
  const footer = (isWide || alert.isSounding) && (
    <>
      <SilenceButton alerts={[alert]} />
      {isWide && actions}
    </>
  );
  return (
    <Panel
      look={alertLooks[alert.kind]}
      label={joinFacts(
        t(`common.alertKind.${alert.kind}`),
        participant.isMinor && t('common.minor'),
      )}
      title={formatPerson(participant)}
      problem={dispatch.problem}
      footer={footer}
    >
      <PanelBody>
        <AlertFacts alert={alert} person={person} />
        {status === 'open' && (
          <Loaded queries={[query]}>{() => <Helpers detail={detail} dispatch={dispatch} />}</Loaded>
        )}
        {isUnclosed(alert) && status !== 'open' && <Assignment alert={alert} onBegin={begin} />}
        {!isWide && actions}
        {participant.isMinor && (
          <GuardianRow guardian={participant.guardian} leader={detail?.leadingGuardian} />
        )}
        {dangerZone && (
          <Notice
            color="warning"
            title={dangerZone.note && dangerZone.label}
            text={dangerZone.note || dangerZone.label}
          />
        )}
        {isAwayFromCourse(alert) && <NonStartersButton alerts={[alert]} />}
        {detail && <Timeline entries={detail.timeline} />}
        {person && (
          <Button label={t('alert.showParticipant')} onPress={() => open.participant(person)} />
        )}
      </PanelBody>
      {sheet?.step === 'reassign' && (
        <ReassignSheet alert={sheet.alert} query={query} onClose={closeSheet} />
      )}
      {sheet && sheet.step !== 'reassign' && <StepSheet {...sheet} onClose={closeSheet} />}
    </Panel>
  );
}
