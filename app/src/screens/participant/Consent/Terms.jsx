import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eye from 'lucide-react-native/icons/eye';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/Row.jsx';
import { useTone } from '../../../components/Tone.jsx';
import { formatDay } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { space } from '../../../theme/index.js';

export function Terms({ participant: { isMinor, guardianConsent, guardian }, event }) {
  const tone = useTone();
  return (
    <View style={styles.terms}>
      {isMinor && guardianConsent && (
        <Row
          icon={ShieldCheck}
          title={t('consent.guardian.title')}
          detail={t('consent.guardian.detail', {
            name: guardian.name,
            day: formatDay(guardian.at, event),
          })}
        >
          <CircleCheck size={24} color={tone.good} />
        </Row>
      )}
      <Row
        icon={Eye}
        title={t('consent.who.title')}
        detail={t('consent.who.detail', { count: event.keepPositionsDays })}
      />
      <Row
        icon={MapPin}
        title={t('consent.location.title')}
        detail={t('consent.location.detail')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  terms: { gap: space.sm },
});
