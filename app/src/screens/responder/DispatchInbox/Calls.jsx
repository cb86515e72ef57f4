import { StyleSheet } from 'react-native';
import { ButtonRow } from '../../../components/ButtonRow.jsx';
import { CallButton } from '../../../components/CallButton.jsx';
import { CallParticipantButton } from '../../../components/CallParticipantButton.jsx';
import { Row } from '../../../components/Row.jsx';
import { t } from '../../../i18n/index.js';
import { space } from '../../../theme/index.js';
import { CallHq } from './CallHq.jsx';

function Guardian({ guardian }) {
  if (!guardian) return <Row title={t('alert.guardian.none')} />;
  const { name, phone } = guardian;
  return (
    <Row title={t('alert.guardian.named', { name })} detail={phone}>
      <CallButton isIconOnly phone={phone} label={t('alert.guardian.call')} />
    </Row>
  );
}

export function Calls({ participant: { phone, isMinor, guardian }, event }) {
  return (
    <>
      <ButtonRow>
        <CallParticipantButton
          phone={phone}

          style={styles.call}
        />
        <CallHq event={event} style={styles.call} />
      </ButtonRow>
      {isMinor && <Guardian guardian={guardian} />}
    </>
  );
}

const styles = StyleSheet.create({
  call: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: space.lg },
});
