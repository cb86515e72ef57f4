import BellRing from 'lucide-react-native/icons/bell-ring';
import MapPin from 'lucide-react-native/icons/map-pin';
import Moon from 'lucide-react-native/icons/moon';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { Row } from '../../../components/Row.jsx';
import { Text } from '../../../components/Text.jsx';
import { t } from '../../../i18n/index.js';
import { space } from '../../../theme/index.js';
import { PlainPage } from './PlainPage.jsx';
import { useGoingOnDuty } from './useGoingOnDuty.jsx';

const NEEDS = { location: MapPin, notices: BellRing };

/** Says what going on duty asks for and why, before the system asks. */
export function OffDuty({ status, onMenu }) {
  const { button, obstacle } = useGoingOnDuty(status);

  return (
    <PlainPage
      status={status}
      icon={Moon}
      color="muted"
      title={t('inbox.off.title')}
      text={t('inbox.off.text')}
      footer={<Button isLarge kind="action" {...button} />}
      onMenu={onMenu}
    >
      {obstacle ?? (
        <View style={styles.needs}>
          <Text variant="label" color="muted">
            {t('inbox.off.needs')}
          </Text>
          {Object.entries(NEEDS).map(([name, icon]) => (
            <Row
              key={name}
              icon={icon}
              title={t(`inbox.off.${name}.title`)}
              detail={t(`inbox.off.${name}.text`)}
            />
          ))}
        </View>
      )}
    </PlainPage>
  );
}

const styles = StyleSheet.create({
  needs: { gap: space.sm },
});
