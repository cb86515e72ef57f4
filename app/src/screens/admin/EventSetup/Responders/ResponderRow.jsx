import Cross from 'lucide-react-native/icons/cross';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet } from 'react-native';
import { CopyButton } from '../../../../components/CopyButton.jsx';
import { Figure } from '../../../../components/Figure.jsx';
import { Row } from '../../../../components/Row.jsx';
import { useIsWide } from '../../../../components/useIsWide.js';
import { joinFacts } from '../../../../i18n/format.js';
import { t } from '../../../../i18n/index.js';
import { staffInvitation } from './staffInvitation.js';

const ICONS = { medic: Cross, staff: UserRound };

export function ResponderRow({ event, responder, onPress }) {
  const isWide = useIsWide();
  const { name, role, phone, staffCode, available } = responder;
  const detail = joinFacts(
    t(`common.responderRole.${role}`),
    isWide ? phone : staffCode,
    available && t('setup.responders.onDuty'),
  );

  return (
    <Row icon={ICONS[role]} title={name} detail={detail} lines={2} onPress={onPress}>
      {isWide && (
        <Figure
          variant="heading"
          label={t('setup.responders.staffCode')}
          value={staffCode}
          style={styles.code}
        />
      )}
      <CopyButton
        isIconOnly
        label={t('setup.responders.copyFor', { name })}
        text={staffInvitation(event, responder)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  code: { minWidth: 150 },
});
