import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { Text } from '../../../components/Text.jsx';
import { joinFacts } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { sizes, space, tones } from '../../../theme/index.js';
import { StepNotices } from './StepNotices.jsx';

/** A state with nothing to find on a map: who is signed in, and one status in large type. */
export function PlainPage({ status, icon: Icon, color, title, text, footer, onMenu, children }) {
  const { event, responder } = status;

  return (
    <Screen tone="dark" maxWidth={sizes.formWidth} footer={footer} style={styles.page}>
      <View style={styles.bar}>
        <View style={styles.names}>
          <Text variant="label" color="muted" numberOfLines={1}>
            {event.name}
          </Text>
          <Text variant="heading" numberOfLines={1}>
            {joinFacts(responder.name, t(`common.responderRole.${responder.role}`))}
          </Text>
        </View>
        {onMenu && <Button isIconOnly icon={Ellipsis} label={t('common.more')} onPress={onMenu} />}
      </View>
      <View style={styles.status}>
        <Icon aria-hidden size={48} color={tones.dark[color]} />
        <Text role="heading" variant="status" maxFontSizeMultiplier={1}>
          {title}
        </Text>
        <Text color="muted">{text}</Text>
      </View>
      <StepNotices status={status} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { paddingTop: space.md, paddingBottom: space.sm },
  bar: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
  names: { flex: 1 },
  status: { flexGrow: 1, justifyContent: 'center', gap: space.sm },
});
