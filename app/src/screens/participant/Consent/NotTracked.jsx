import EyeOff from 'lucide-react-native/icons/eye-off';
import { StyleSheet, View } from 'react-native';
import { Heading } from '../../../components/Heading.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { formatPerson } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { sizes, space } from '../../../theme/index.js';
import { HelpPanel } from '../RideStatus/HelpPanel.jsx';

/** A state that Consent cannot get past. Children are the ways forward. Help still works. */
export function NotTracked({ participant, title, text, children }) {
  return (
    <Screen maxWidth={sizes.formWidth}>
      <Heading label={formatPerson(participant)} title={title} />
      <Notice color="signal" icon={EyeOff} title={t('consent.notTracked')} text={text} />
      <View style={styles.actions}>{children}</View>
      <HelpPanel />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexGrow: 1, gap: space.sm },
});
