import ShieldUser from 'lucide-react-native/icons/shield-user';
import { CallButton } from '../../../../components/CallButton.jsx';
import { Row } from '../../../../components/Row.jsx';
import { formatAgo, formatDistance, formatPerson } from '../../../../i18n/format.js';
import { t } from '../../../../i18n/index.js';
import { useScene } from '../SceneProvider.jsx';

function describeLeader(leader, now) {
  const person = formatPerson(leader);
  if (leader.distanceM === null) return t('alert.guardian.leadingUnplaced', { person });
  const distance = formatDistance(leader.distanceM);
  const ago = formatAgo(leader.lastFixAt, now);
  return t('alert.guardian.leading', { person, distance, ago });
}

/** A minor's guardian, and the `leader` who takes part with them, if there is one. */
export function GuardianRow({ guardian, leader }) {
  const { now } = useScene();
  if (!guardian) return <Row icon={ShieldUser} title={t('alert.guardian.none')} />;

  const lines = [guardian.phone, leader && describeLeader(leader, now)].filter(Boolean);
  return (
    <Row title={t('alert.guardian.named', { name: guardian.name })} detail={lines.join('\n')}>
      <CallButton
        isIconOnly
        kind="strong"
        phone={guardian.phone}
        label={t('alert.guardian.call')}
      />
    </Row>
  );
}
