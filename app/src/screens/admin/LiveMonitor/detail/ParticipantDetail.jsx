import { Button } from '../../../../components/Button.jsx';
import { alertLooks, standingLooks } from '../../../../components/looks.js';
import { Notice } from '../../../../components/Notice.jsx';
import { Text } from '../../../../components/Text.jsx';
import { useTrail } from '../../../../data/fieldApi.js';
import { formatDistance, joinFacts, formatPerson } from '../../../../i18n/format.js';
import { t } from '../../../../i18n/index.js';
import { useOpen } from '../../EventWatch/useOpen.js';
import { GuardianRow } from './GuardianRow.jsx';
import { Panel, PanelBody } from './Panel.jsx';
import { ParticipantActions } from './ParticipantActions.jsx';
import { ParticipantNotices } from './ParticipantNotices.jsx';
import { Whereabouts } from './Whereabouts.jsx';

const KMH_PER_MPS = 3.6;

export function ParticipantDetail({ person }) {
  const open = useOpen();
  const { currentData: trail, error } = useTrail(person);
  const { standing, alert, speedMps } = person;
  const speed = speedMps === null ? t('common.none') : (speedMps * KMH_PER_MPS).toFixed(1);

  return (
    <Panel
      look={standingLooks[standing]}
      label={joinFacts(
        t(`common.standing.${standing}`),
        person.isMinor && t('common.minor'),
        person.group && t('monitor.person.group', { group: person.group }),
      )}
      title={formatPerson(person)}
    >
      <PanelBody>
        {person.lat === null ? (
          <Text color="muted">{t('alert.place.unknown')}</Text>
        ) : (
          <>
            <Whereabouts
              place={{ ...trail, ...person }}
              fixAt={person.lastFixAt}
              battery={person.battery}
              figure={{ label: t('monitor.person.speed'), value: speed }}
            />
            <Text variant="small" color="muted">
              {t('monitor.person.covered', { distance: formatDistance(person.distanceM) })}
            </Text>
          </>
        )}
        <Notice title={t('monitor.person.noTrail')} text={error?.message} />
        {alert && (
          <Button
            kind="danger"
            icon={alertLooks[alert.kind].icon}
            label={t('monitor.openAlert')}
            onPress={() => open.alert(alert)}
          />
        )}
        <ParticipantNotices person={person} />
        {person.isMinor && <GuardianRow guardian={person.guardian} />}
        <ParticipantActions person={person} />
      </PanelBody>
    </Panel>
  );
}
