import EyeOff from 'lucide-react-native/icons/eye-off';
import { StyleSheet, View } from 'react-native';
import { DarkCard } from '../../../components/DarkCard.jsx';
import { Heading } from '../../../components/Heading.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { Text } from '../../../components/Text.jsx';
import { formatPerson } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { sizes, space, stateColors } from '../../../theme/index.js';
import { HelpPanel } from './HelpPanel.jsx';

/** A state that Consent cannot get past. Children are the ways forward. Help still works. */
export function NotTracked({ participant, title, text, children }) {
  return (
    <Screen maxWidth={sizes.formWidth}>
      <Heading label={formatPerson(participant)} title={title} />
      <DarkCard style={styles.card}>
        <EyeOff size={32} color={stateColors.signalLost} />
        <Text role="alert" variant="heading">
          {t('consent.notTracked')}
        </Text>
        <Text color="muted">{text}</Text>
      </DarkCard>
      <View style={styles.actions}>{children}</View>
      <HelpPanel />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  actions: { flexGrow: 1, gap: space.sm },
});
