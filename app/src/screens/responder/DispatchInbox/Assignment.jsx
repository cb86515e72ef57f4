import LocateOff from 'lucide-react-native/icons/locate-off';
import Moon from 'lucide-react-native/icons/moon';
import { Button } from '../../../components/Button.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { useNow } from '../../../data/runtimeHooks.js';
import { formatAgo, formatTime, joinFacts } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { stateColors } from '../../../theme/index.js';
import { Calls } from './Calls.jsx';
import { Figures } from './Figures.jsx';
import { MapPage } from './MapPage.jsx';
import { Person } from './Person.jsx';
import { PhoneProblems } from './PhoneProblems.jsx';
import { StepButtons } from './StepButtons.jsx';
import { StepNotices } from './StepNotices.jsx';
import { useGoingOnDuty } from './useGoingOnDuty.jsx';
import { Whereabouts } from './Whereabouts.jsx';

const STAGE_COLORS = {
  new: stateColors.alerting,
  on_the_way: stateColors.stopped,
  on_scene: stateColors.tracking,
};

function mapOf({ assignment: { id, lat, lon, kind, participant, way }, position }) {
  const alert = { id, lat, lon, kind, bib: participant.bib };
  const ends = way ? [position, alert] : [alert];
  return {
    alerts: [alert],
    link: way ? ends : undefined,
    fitTo: ends,
    homeTo: ends,
    // The map fits again once it learns where either of them is.
    fitKey: [lat !== null, way !== null].join(),
  };
}

function Cautions({ assignment: { dangerZone, reassurance }, event }) {
  return (
    <>
      {dangerZone && (
        <Notice
          color="warning"
          title={t('inbox.dangerZone', { label: dangerZone.label })}
          text={dangerZone.note || t('inbox.takeCare')}
        />
      )}
      {reassurance && (
        <Notice
          color="good"
          title={joinFacts(
            t(`alert.reassurance.${reassurance.by}`),
            formatTime(reassurance.at, event),
          )}
          text={t('inbox.carryOn')}
        />
      )}
    </>
  );
}

/** HQ can send someone who is off duty, whose position stays private until they say otherwise. */
function OffDutyNotice({ status }) {
  const { button, obstacle } = useGoingOnDuty(status);
  return (
    obstacle ?? (
      <Notice color="signal" icon={Moon} text={t('inbox.where.offDuty')}>
        <Button kind="strong" {...button} />
      </Notice>
    )
  );
}

function OldPositionNotice({ position }) {
  const ago = formatAgo(position.at, useNow());
  return <Notice color="signal" icon={LocateOff} text={t('inbox.where.ownFixOld', { ago })} />;
}

export function Assignment({ status, onMenu, onStep }) {
  const { assignment, event, isOnDuty, position, hasGps } = status;
  const { key, stage, participant } = assignment;

  return (
    <MapPage
      key={key}
      status={status}
      chip={{ dot: STAGE_COLORS[stage], label: t(`inbox.stage.${stage}`) }}
      map={mapOf(status)}
      footer={<StepButtons assignment={assignment} onStep={onStep} />}
      onMenu={onMenu}
    >
      <Person assignment={assignment} />
      {assignment.lat !== null && <Figures assignment={assignment} />}
      <Cautions assignment={assignment} event={event} />
      <StepNotices status={status}>
        <Whereabouts assignment={assignment} />
        {assignment.way && !hasGps && <OldPositionNotice position={position} />}
        <Calls participant={participant} event={event} />
        {isOnDuty ? <PhoneProblems status={status} /> : <OffDutyNotice status={status} />}
      </StepNotices>
    </MapPage>
  );
}
